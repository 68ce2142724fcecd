import { MAX_PHOTO_BYTES } from '../../shared/limits.js';
import { PHOTO_TOO_LARGE_MESSAGE } from '../../shared/schemas/photos.js';
import { createRefusal } from '../core/refusal.js';

export const MAX_ENCODED_BYTES = 700_000;

const MAX_PIXEL_COUNT = 50_000_000;
const FULL_EDGE_PIXELS = 1600;
const THUMBNAIL_EDGE_PIXELS = 480;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const JPEG_QUALITIES = [82, 65, 45, 20];

/** `onCall` options for a function that encodes images. One decoded image can take 200 MB. */
export const IMAGE_FUNCTION_OPTIONS = { memory: '1GiB', concurrency: 4 };

function throwUnreadableImage() {
  throw createRefusal('invalid-argument', 'We couldn’t read that photo. Choose a JPEG, PNG or WebP.');
}

// Reads only the header, so a small file that declares a huge canvas is never decoded.
async function validateImage(sharp, bytes) {
  if (bytes.length > MAX_PHOTO_BYTES) throw createRefusal('invalid-argument', PHOTO_TOO_LARGE_MESSAGE);
  if (bytes.length === 0) throwUnreadableImage();
  const { format, width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadableImage);
  if (!ACCEPTED_FORMATS.includes(format)) throwUnreadableImage();
  if (width * height > MAX_PIXEL_COUNT) {
    throw createRefusal('invalid-argument', `Choose a photo under ${MAX_PIXEL_COUNT / 1e6} megapixels.`);
  }
}

/**
 * Resolves to `bytes` as an upright JPEG without metadata, within `maxEdgePixels` and
 * MAX_ENCODED_BYTES. Throws invalid-argument, with a message for the user, for an unacceptable image.
 */
export async function encodeImage(bytes, maxEdgePixels = FULL_EDGE_PIXELS) {
  const { default: sharp } = await import('sharp');
  await validateImage(sharp, bytes);
  const image = sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });

  for (const quality of JPEG_QUALITIES) {
    const encoded = await image.clone().jpeg({ quality, progressive: true }).toBuffer().catch(throwUnreadableImage);
    if (encoded.length <= MAX_ENCODED_BYTES) return encoded;
  }
  throw createRefusal('invalid-argument', 'We couldn’t shrink that photo enough. Choose another.');
}

/** Resolves to `{ full, thumbnail }` JPEGs. */
export async function encodeRenditions(bytes) {
  const full = await encodeImage(bytes);
  return { full, thumbnail: await encodeImage(full, THUMBNAIL_EDGE_PIXELS) };
}
