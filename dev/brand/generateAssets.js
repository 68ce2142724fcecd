// Regenerates the brand images in assets/: node dev/brand/generateAssets.js
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const CANVAS_SIZE = 1024;

// The mark is centered on the origin, 560 wide and 720 tall.
const PIN_PATH =
  'M0 -360C155 -360 280 -237 280 -84C280 84 128 232 34 344Q0 376 -34 344C-128 232 -280 84 -280 -84C-280 -237 -155 -360 0 -360Z';
const FLAME_PATH = `M14 -250C22 -176 122 -146 122 -42C122 28 68 76 0 76C-68 76 -122 28 -122 -40C-122 -82 -102 -116 -76 -140
  C-74 -116 -64 -98 -46 -90C-62 -160 -34 -218 14 -250Z`;
const FLAME_CORE_PATH = 'M6 -84C16 -46 58 -30 58 16C58 52 32 76 0 76C-32 76 -58 52 -58 18C-58 -24 -14 -40 6 -84Z';

const DEFINITIONS = `<defs>
  <linearGradient id="violet" x2="1" y2="1"><stop stop-color="#8466FF"/><stop offset="1" stop-color="#4526CF"/></linearGradient>
  <linearGradient id="pin" x2="0" y2="1"><stop stop-color="#FFFFFF"/><stop offset="1" stop-color="#E4DCFF"/></linearGradient>
  <linearGradient id="amber" x2="0" y2="1"><stop stop-color="#FFCB4F"/><stop offset="0.5" stop-color="#FFB02E"/><stop offset="1" stop-color="#F97316"/></linearGradient>
  <radialGradient id="glow"><stop stop-color="#7A3A86"/><stop offset="1" stop-color="#2A1878"/></radialGradient>
</defs>`;

const COLOR_MARK = `<path d="${PIN_PATH}" fill="url(#pin)"/>
  <circle cy="-82" r="216" fill="url(#glow)"/>
  <path d="${FLAME_PATH}" fill="url(#amber)"/>
  <path d="${FLAME_CORE_PATH}" fill="#FFF4DF"/>`;

// Android uses only the alpha channel of a notification icon, so the flame is a hole.
const WHITE_MARK = `<mask id="flame"><path d="${PIN_PATH}" fill="white"/><path d="${FLAME_PATH}" transform="translate(0 36) scale(1.2)"/></mask>
  <path d="${PIN_PATH}" fill="white" mask="url(#flame)"/>`;

const ASSETS = [
  { fileName: 'icon.png', size: 1024, mark: COLOR_MARK, scale: 1.04, isOpaque: true },
  // Launchers crop an adaptive icon to as little as its central 61%.
  { fileName: 'adaptive-icon.png', size: 1024, mark: COLOR_MARK, scale: 0.68 },
  // Android 12 crops the splash icon to a circle of two thirds of its width.
  { fileName: 'splash-icon.png', size: 1024, mark: COLOR_MARK, scale: 0.9 },
  { fileName: 'notification-icon.png', size: 96, mark: WHITE_MARK, scale: 1.3 },
];

for (const { fileName, size, mark, scale, isOpaque } of ASSETS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">
    ${DEFINITIONS}
    ${isOpaque ? '<rect width="100%" height="100%" fill="url(#violet)"/>' : ''}
    <g transform="translate(${CANVAS_SIZE / 2} ${CANVAS_SIZE / 2}) scale(${scale})">${mark}</g>
  </svg>`;
  // The App Store rejects an icon that has an alpha channel.
  const image = isOpaque ? sharp(Buffer.from(svg)).removeAlpha() : sharp(Buffer.from(svg));
  await image.png({ compressionLevel: 9 }).toFile(fileURLToPath(new URL(`../../assets/${fileName}`, import.meta.url)));
  console.log(`assets/${fileName}`);
}
