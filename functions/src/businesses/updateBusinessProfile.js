import { FieldValue } from 'firebase-admin/firestore';
import { readModel, requireOwnedBusiness } from '../core/access.js';
import { deriveLocationFields } from './location.js';

/** Saves a profile whose location fields must be derived again: a new address, or a change to or from mobile. */
export async function updateBusinessProfile({ firestore }, { input: { businessId, profile }, userId }) {
  const { location, ...profileFields } = profile;
  await firestore.runTransaction(async (transaction) => {
    const business = await requireOwnedBusiness(firestore, { businessId, userId }, transaction);
    const city = await readModel(firestore.doc(`cities/${business.cityId}`));
    transaction.update(firestore.doc(`businesses/${businessId}`), {
      ...profileFields,
      // Only a mobile profile can omit `location`, and it then stays in its neighborhood.
      ...deriveLocationFields(city, { category: profile.category, location: location ?? business }),
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
  return {};
}
