import pMap from 'p-map';
import sharp from 'sharp';
import { storePhoto } from '../../functions/src/photos/photoStorage.js';
import { drawCoverArt } from './artwork/coverArt.js';
import { drawMenuPage } from './artwork/menuPages.js';
import { drawPermit } from './artwork/permit.js';
import { BUSINESS_DEFINITIONS } from './businesses/index.js';
import { getGalleryPhotoId, getMenuPhotoId, getOwnerId } from './demoBusinesses.js';
import { getEventPhotoId } from './demoItems.js';

const RENDER_CONCURRENCY = 4;

function listBusinessPhotos(definition) {
  const { id, name, photos, menus, events } = definition;
  const buildCoverArt = (photoId, purpose, sceneName) => ({ photoId, purpose, svg: drawCoverArt(sceneName, photoId) });
  return [
    ...photos.map((sceneName) => buildCoverArt(getGalleryPhotoId(id, sceneName), 'gallery', sceneName)),
    ...events
      .filter(({ photo }) => photo)
      .map(({ title, photo }) => buildCoverArt(getEventPhotoId(id, title), 'event', photo)),
    ...menus.map((menuName) => ({
      photoId: getMenuPhotoId(id, menuName),
      purpose: 'menu',
      svg: drawMenuPage(menuName, name),
    })),
  ].map((photo) => ({ ...photo, businessId: id, userId: getOwnerId(definition) }));
}

/** Lists `{ photoId, businessId, userId, purpose, svg }` for every photo that the demo documents refer to. */
export function listDemoPhotos() {
  return BUSINESS_DEFINITIONS.flatMap(listBusinessPhotos);
}

function renderSvg(svg) {
  return sharp(Buffer.from(svg)).jpeg({ quality: 95, chromaSubsampling: '4:4:4' }).toBuffer();
}

export async function storeDemoPhotos(firestore) {
  await pMap(
    listDemoPhotos(),
    async ({ svg, ...photo }) => storePhoto(firestore, { ...photo, bytes: await renderSvg(svg) }),
    { concurrency: RENDER_CONCURRENCY },
  );
}

export async function storeDemoProof(firestore, { proofUrl, userId, businessName, listing }) {
  const bytes = await renderSvg(drawPermit({ name: businessName, address: listing.address }));
  await firestore.doc(proofUrl).set({ userId, bytes });
}
