const PHOTO_PATH_PREFIX = '/photos/';

export function getPhotoPath(photoId) {
  return `${PHOTO_PATH_PREFIX}${photoId}`;
}

/** Distinguishes an uploaded photo from an external link in `menuUrls`. */
export function isPhotoPath(url) {
  return url.startsWith(PHOTO_PATH_PREFIX);
}

export function getPhotoId(photoPath) {
  return photoPath.slice(PHOTO_PATH_PREFIX.length);
}

/** Documents store paths without a host, so that the host can change without a migration. */
export function resolvePhotoUrl(webBaseUrl, photoPath, { isThumbnail = false } = {}) {
  return `${webBaseUrl}${photoPath}${isThumbnail ? '/thumbnail' : ''}`;
}
