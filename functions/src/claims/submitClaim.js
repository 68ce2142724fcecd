import { FieldValue } from 'firebase-admin/firestore';
import { buildBusinessDocument } from '../../shared/businesses.js';
import { toModel } from '../../shared/documents.js';
import { isAwaitingApproval } from '../../shared/moderation.js';
import { deriveLocationFields } from '../businesses/location.js';
import { readModel, requireAccount } from '../core/access.js';
import { createRefusal } from '../core/refusal.js';
import { encodeImage } from '../photos/imageEncoding.js';

async function buildListingDocument({ firestore, clock }, listing) {
  const city = await readModel(firestore.doc(`cities/${listing.cityId}`));
  if (!city) throw createRefusal('not-found', 'Flambeau doesn’t cover that city.');
  const fields = {
    name: listing.name,
    category: listing.category,
    cityId: city.id,
    timezone: city.timezone,
    ...deriveLocationFields(city, listing),
    hidden: true,
    updatedAt: FieldValue.serverTimestamp(),
  };
  return buildBusinessDocument(fields, clock.getNowMs());
}

/** Throws unless the user, whose earlier claims on `business` are `ownClaims`, may claim it. */
function assertClaimable(business, { ownClaims, hasListing }) {
  const isOwnListing = business !== null && isAwaitingApproval(business) && ownClaims.length > 0;
  if (!business || (business.hidden && !isOwnListing)) {
    throw createRefusal('not-found', 'This listing is no longer available.');
  }
  if (business.claimed) {
    throw createRefusal('failed-precondition', 'This business has already been claimed. If that’s wrong, report it.');
  }
  if (ownClaims.some(({ status }) => status === 'pending')) {
    throw createRefusal('already-exists', 'You already have a claim waiting for this business.');
  }
  if (hasListing && !isOwnListing) {
    throw createRefusal('permission-denied', 'You can edit this listing once your claim is approved.');
  }
}

// The claimant cannot read a new listing while it is hidden, so the claim carries a copy.
function buildListingCopy({ cityId, category, address, neighborhood, lat, lng, hidden }) {
  return { cityId, category, address, neighborhood, lat, lng, isNew: hidden };
}

/** Stores a pending claim and its proof, with the hidden listing if it is new. A repeated `claimId` changes nothing. */
export async function submitClaim(dependencies, { input, userId }) {
  const { firestore } = dependencies;
  const { claimId, businessId = `listing-${claimId}`, listing, role, phone, proof } = input;
  const claimRef = firestore.doc(`claims/${claimId}`);
  const businessRef = firestore.doc(`businesses/${businessId}`);
  const proofRef = firestore.doc(`proofs/${claimId}`);
  const listingDocument = listing && (await buildListingDocument(dependencies, listing));
  const bytes = await encodeImage(Buffer.from(proof.base64, 'base64'));

  await firestore.runTransaction(async (transaction) => {
    await requireAccount(firestore, userId, transaction);
    const earlierClaim = await readModel(claimRef, transaction);
    if (earlierClaim?.userId === userId) return;
    if (earlierClaim) throw createRefusal('already-exists', 'That claim couldn’t be saved. Go back and start again.');

    const business = await readModel(businessRef, transaction);
    // A listing outlives its claim when the claimant's account is deleted, and must not be overwritten then.
    if (input.businessId || business) {
      const ownClaims = await transaction.get(
        firestore.collection('claims').where('businessId', '==', businessId).where('userId', '==', userId),
      );
      assertClaimable(business, { ownClaims: ownClaims.docs.map(toModel), hasListing: Boolean(listing) });
    }

    const claimedBusiness = listingDocument ?? business;
    if (listingDocument) transaction.set(businessRef, listingDocument);
    transaction.set(proofRef, { userId, bytes });
    transaction.create(claimRef, {
      businessId,
      businessName: claimedBusiness.name,
      listing: buildListingCopy(claimedBusiness),
      userId,
      role,
      phone,
      proofUrl: proofRef.path,
      status: 'pending',
      reason: null,
      createdAt: FieldValue.serverTimestamp(),
      decidedAt: null,
    });
  });
  return { claimId };
}
