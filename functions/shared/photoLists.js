import { MAX_MENU_PAGE_COUNT, MAX_PHOTO_COUNT } from './limits.js';
import { isPhotoPath } from './photoUrls.js';

export const MAX_EVENT_PHOTO_COUNT = 100;

/** By a photo's `purpose`, the business field that orders those photos. An event photo is in no list. */
export const PHOTO_LISTS = {
  gallery: { field: 'photoUrls', maxCount: MAX_PHOTO_COUNT },
  menu: { field: 'menuUrls', maxCount: MAX_MENU_PAGE_COUNT },
};

/** Returns the visible photos of the list `purpose`, without a menu's link. */
export function listPhotoPaths(business, purpose) {
  return business[PHOTO_LISTS[purpose].field].filter(isPhotoPath);
}

export function getMenuLink(business) {
  return business.menuUrls.find((url) => !isPhotoPath(url)) ?? null;
}

/** Returns `paths` with `path` at `toIndex`, or unchanged if it lacks `path`. */
export function movePath(paths, path, toIndex) {
  if (!paths.includes(path)) return paths;
  const otherPaths = paths.filter((otherPath) => otherPath !== path);
  return [...otherPaths.slice(0, toIndex), path, ...otherPaths.slice(toIndex)];
}
