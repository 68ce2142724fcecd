import { FieldValue } from 'firebase-admin/firestore';
import { getMenuLink, listPhotoPaths, movePath } from '../../shared/photoLists.js';
import { getPhotoPath } from '../../shared/photoUrls.js';
import { requireOwnedBusiness } from '../core/access.js';
import { deletePhoto, readPhoto } from './photoStorage.js';

function buildMenuUrls(pagePaths, link) {
  return link ? [...pagePaths, link] : pagePaths;
}

function updateOwnedBusiness(firestore, { businessId, userId }, getChanges) {
  return firestore.runTransaction(async (transaction) => {
    const business = await requireOwnedBusiness(firestore, { businessId, userId }, transaction);
    transaction.update(firestore.doc(`businesses/${businessId}`), {
      ...getChanges(business),
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
}

// Takes one photo and its destination instead of a whole list, so that it cannot undo a co-owner's upload.
function movePhoto(firestore, { photoId, toIndex, ...ownership }) {
  const path = getPhotoPath(photoId);
  return updateOwnedBusiness(firestore, ownership, (business) => ({
    photoUrls: movePath(business.photoUrls, path, toIndex),
    menuUrls: buildMenuUrls(movePath(listPhotoPaths(business, 'menu'), path, toIndex), getMenuLink(business)),
  }));
}

async function deleteOwnedPhoto(firestore, { businessId, userId, photoId }) {
  await requireOwnedBusiness(firestore, { businessId, userId });
  const photo = await readPhoto(firestore, photoId);
  if (photo?.businessId === businessId) await deletePhoto(firestore, photo);
}

function setMenuLink(firestore, { url, ...ownership }) {
  return updateOwnedBusiness(firestore, ownership, (business) => ({
    menuUrls: buildMenuUrls(listPhotoPaths(business, 'menu'), url),
  }));
}

const ACTION_HANDLERS = { move_photo: movePhoto, delete_photo: deleteOwnedPhoto, set_menu_link: setMenuLink };

export async function editMedia({ firestore }, { input: { action, ...parameters }, userId }) {
  await ACTION_HANDLERS[action](firestore, { ...parameters, userId });
  return {};
}
