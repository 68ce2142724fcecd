import { randomUUID } from 'node:crypto';
import { SAMPLE_PHOTO } from '../../dev/fakes/fakePhotoPicker';
import { addOwnedBusiness } from '../../dev/fixtures/ownedBusiness';
import { getPhotoPath } from '../../functions/shared/photoUrls';

/** Seeds a business with one owner in the `setUpServer` result `server`, with helpers that act as that owner. */
export async function seedOwnedBusiness(server, fields) {
  const { city, owner, business } = await addOwnedBusiness(server.seed, fields);
  const callAsOwner = (name, data, user = owner) =>
    server.callFunction(name, { businessId: business.id, ...data }, { user });

  /** Resolves to the photo's `{ photoId, path }`. */
  async function uploadPhoto({ user, photoId = randomUUID(), ...data } = {}) {
    await callAsOwner('uploadPhoto', { photoId, purpose: 'gallery', base64: SAMPLE_PHOTO.base64, ...data }, user);
    return { photoId, path: getPhotoPath(photoId) };
  }

  return {
    city,
    owner,
    business,
    callAsOwner,
    uploadPhoto,
    readBusiness: () => server.readDocument(`businesses/${business.id}`),
    findOwnedDocuments: (collectionName) => server.findDocuments(collectionName, { businessId: business.id }),
  };
}
