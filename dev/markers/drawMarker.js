import { createRequire } from 'node:module';
import sharp from 'sharp';
import { lightColors } from '../../constants/colors.js';

const require = createRequire(import.meta.url);
const ICON_DIRECTORY = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const ICON_FONT_PATH = require.resolve(`${ICON_DIRECTORY}/Fonts/Ionicons.ttf`);
const ICON_CODE_POINTS = require(`${ICON_DIRECTORY}/glyphmaps/Ionicons.json`);

const TEXT_ATTRIBUTES = 'font-family="Roboto, Inter, sans-serif" font-weight="800" text-anchor="middle" fill="white"';

// The image is also the touch target, so it is at least 44 points and has no more margin than its glow needs.
const MIN_SIZE = 44;
const SHADOW_WIDTH = 4;
const GLOW_WIDTH = { active: 11, live: 16 };
const BORDER_WIDTH = 2.5;

// Drawn once at a high scale and reduced, so that the icon is centered to a fraction of a pixel.
const DRAWING_SCALE = 12;

function drawHalo({ radius, width, color, opacity, offsetY = 0 }) {
  const edge = radius / (radius + width);
  return `
    <radialGradient id="halo">
      <stop offset="${edge}" stop-color="${color}" stop-opacity="${opacity}" />
      <stop offset="${(1 + edge) / 2}" stop-color="${color}" stop-opacity="${opacity / 3}" />
      <stop offset="1" stop-color="${color}" stop-opacity="0" />
    </radialGradient>
    <circle cy="${offsetY}" r="${radius + width}" fill="url(#halo)" />`;
}

function drawGlow(radius, state) {
  const halo = drawHalo({
    radius,
    width: GLOW_WIDTH[state],
    color: lightColors.glow,
    opacity: state === 'live' ? 0.95 : 0.55,
  });
  return `${halo}<circle r="${radius + 2.5}" fill="${lightColors.glow}" fill-opacity="0.85" />`;
}

function drawLiveBadge(radius) {
  return `
    <rect x="-18" y="${radius - 5}" width="36" height="16" rx="8" fill="${lightColors.liveBadge}" />
    <text y="${radius + 6.6}" font-size="10" letter-spacing="0.4" ${TEXT_ATTRIBUTES}>LIVE</text>`;
}

function drawIcon(icon, radius) {
  return sharp({
    text: {
      text: `<span foreground="white">&#${ICON_CODE_POINTS[icon]};</span>`,
      font: `Ionicons ${Math.round(radius * 0.98 * DRAWING_SCALE)}px`,
      fontfile: ICON_FONT_PATH,
      rgba: true,
    },
  })
    .png()
    .toBuffer();
}

/** Resolves to `{ size, png }`: a circle with an `icon` or `text`, `size` points wide at DRAWING_SCALE. */
export async function drawMarker({ radius, color, state, icon, text = '' }) {
  const isGlowing = state in GLOW_WIDTH;
  const size = Math.max(MIN_SIZE, 2 * (radius + (GLOW_WIDTH[state] ?? SHADOW_WIDTH)));
  const shadow = { radius: radius - 2, width: SHADOW_WIDTH + 1, color: lightColors.text, opacity: 0.45, offsetY: 1 };
  const fontSize = text.length > 3 ? 11.5 : 14;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size * DRAWING_SCALE}" height="${size * DRAWING_SCALE}"
      viewBox="${-size / 2} ${-size / 2} ${size} ${size}">
      ${isGlowing ? drawGlow(radius, state) : drawHalo(shadow)}
      <circle r="${radius}" fill="white" />
      <circle r="${radius - BORDER_WIDTH}" fill="${color}" fill-opacity="${state === 'muted' ? 0.62 : 1}" />
      <text y="${fontSize * 0.36}" font-size="${fontSize}" ${TEXT_ATTRIBUTES}>${text}</text>
      ${state === 'live' ? drawLiveBadge(radius) : ''}
    </svg>`;
  const overlays = icon ? [{ input: await drawIcon(icon, radius) }] : [];
  return { size, png: await sharp(Buffer.from(svg)).composite(overlays).png().toBuffer() };
}
