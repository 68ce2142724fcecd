import sharp from 'sharp';

/** Returns a sharp pipeline for a single-color image. */
export function createImage({ width = 64, height = 48, background = '#6C4DF4' } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}
