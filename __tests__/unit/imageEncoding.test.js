import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { MAX_PHOTO_BYTES } from '../../functions/shared/limits';
import { MAX_ENCODED_BYTES, encodeImage, encodeRenditions } from '../../functions/src/photos/imageEncoding';
import { createImage } from '../support/images';

const readMetadata = (bytes) => sharp(bytes).metadata();

/** A tiny PNG whose header declares `edgePixels` on each side. */
async function createPngWithDeclaredSize(edgePixels) {
  const png = await createImage().png().toBuffer();
  png.writeUInt32BE(edgePixels, 16);
  png.writeUInt32BE(edgePixels, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

test.each(['jpeg', 'png', 'webp'])('encodes a %s as a JPEG', async (format) => {
  const encoded = await encodeImage(await createImage().toFormat(format).toBuffer());

  expect(await readMetadata(encoded)).toMatchObject({ format: 'jpeg', width: 64, height: 48 });
});

test('fits the renditions in 1600 and 480 pixels', async () => {
  const { full, thumbnail } = await encodeRenditions(
    await createImage({ width: 2400, height: 1200 }).jpeg().toBuffer(),
  );

  expect(await readMetadata(full)).toMatchObject({ width: 1600, height: 800 });
  expect(await readMetadata(thumbnail)).toMatchObject({ width: 480, height: 240 });
});

test('removes EXIF data', async () => {
  const original = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '29/1 57/1 0/1' } })
    .jpeg()
    .toBuffer();

  expect((await readMetadata(original)).exif).toBeDefined();
  expect((await readMetadata(await encodeImage(original))).exif).toBeUndefined();
});

test('applies the EXIF orientation to the pixels', async () => {
  const sideways = await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();

  expect(await readMetadata(await encodeImage(sideways))).toMatchObject({ width: 48, height: 64 });
});

test('turns transparency white', async () => {
  const encoded = await encodeImage(await createImage({ background: '#00000000' }).png().toBuffer());

  expect([...(await sharp(encoded).raw().toBuffer()).subarray(0, 3)]).toEqual([255, 255, 255]);
});

test('lowers the quality until pure noise fits the byte limit', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 80 };
  const original = await sharp({ create: { width: 1600, height: 1600, channels: 3, noise } })
    .jpeg({ quality: 95 })
    .toBuffer();

  expect(original.length).toBeGreaterThan(2 * MAX_ENCODED_BYTES);
  expect((await encodeImage(original)).length).toBeLessThanOrEqual(MAX_ENCODED_BYTES);
});

test('refuses a huge pixel count from the header alone', async () => {
  await expect(encodeImage(await createPngWithDeclaredSize(60000))).rejects.toThrow('under 50 megapixels');
});

test('refuses a file above 10 MB', async () => {
  await expect(encodeImage(Buffer.alloc(MAX_PHOTO_BYTES + 1))).rejects.toThrow('under 10 MB');
});

test.each([
  ['an empty file', () => Buffer.alloc(0)],
  ['a PDF', () => Buffer.from('%PDF-1.7 menu')],
  ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
  ['a GIF', () => createImage().gif().toBuffer()],
  [
    'a truncated JPEG',
    async () => (await createImage({ width: 800, height: 800 }).jpeg().toBuffer()).subarray(0, 1500),
  ],
])('refuses %s', async (_, createBytes) => {
  await expect(encodeImage(await createBytes())).rejects.toMatchObject({
    code: 'invalid-argument',
    message: expect.stringContaining('couldn’t read that photo'),
  });
});
