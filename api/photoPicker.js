import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

// Slightly above the 1600 pixels that the server keeps. The JPEG is about 1 MB, far below MAX_PHOTO_BYTES.
const MAX_EDGE_PIXELS = 2000;
const JPEG_QUALITY = 0.8;

// The server cannot decode HEIC, which is the default format of an iPhone's camera.
async function convertToJpeg({ uri }) {
  const context = ImageManipulator.manipulate(uri);
  // The rendered size is upright. The picker's own can be 0, or precede the EXIF rotation.
  let image = await context.renderAsync();
  try {
    const { width, height } = image;
    if (Math.max(width, height) > MAX_EDGE_PIXELS) {
      const originalImage = image;
      image = await context.resize({ [width >= height ? 'width' : 'height']: MAX_EDGE_PIXELS }).renderAsync();
      originalImage.release();
    }
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
    return { uri: jpeg.uri, base64: jpeg.base64 };
  } finally {
    image.release();
    context.release();
  }
}

export const photoPicker = {
  /** Opens the system's picker, which needs no permission. Resolves to `[{ uri, base64 }]` JPEGs, empty on cancel. */
  async pickPhotos({ maxCount }) {
    const { canceled, assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    if (canceled) return [];

    // Older Android pickers ignore selectionLimit. Converting one at a time keeps one bitmap in memory.
    const photos = [];
    for (const asset of assets.slice(0, maxCount)) photos.push(await convertToJpeg(asset));
    return photos;
  },
};
