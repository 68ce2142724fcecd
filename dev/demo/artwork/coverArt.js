import { createSeededRandom } from '../../fixtures/seededRandom.js';
import {
  GROUND_Y,
  ROOM_BACKDROPS,
  STAGE_BACKDROPS,
  STREET_BACKDROPS,
  TABLE_BACKDROPS,
  drawGround,
} from './backdrops.js';
import { DRINK_SUBJECTS } from './drinkScenes.js';
import { FOOD_SUBJECTS } from './foodScenes.js';
import { MUSIC_SUBJECTS } from './musicScenes.js';
import { PLATED_SUBJECTS } from './platedScenes.js';
import { GOLD, HEIGHT, WIDTH, drawCircle, drawRect, groupShapes } from './shapes.js';
import { STREET_SUBJECTS } from './streetScenes.js';

const PALETTES = [
  { top: '#1D1240', bottom: '#7A2E6B', ground: '#2A1436', accent: '#FF7A8A' },
  { top: '#082B36', bottom: '#157A74', ground: '#0A2530', accent: '#FF9457' },
  { top: '#33101C', bottom: '#A8402A', ground: '#2E1016', accent: '#43C1B0' },
  { top: '#111A4D', bottom: '#3F56C9', ground: '#121640', accent: '#FF8FB8' },
  { top: '#10281E', bottom: '#3E7A45', ground: '#12221B', accent: '#F7A541' },
  { top: '#24125C', bottom: '#7A4DE8', ground: '#1C1045', accent: '#4FD1C5' },
  { top: '#3A1030', bottom: '#C2416B', ground: '#2F0E2A', accent: '#F9B455' },
  { top: '#2B1608', bottom: '#9A5A1E', ground: '#26140C', accent: '#EF6351' },
];

const SCENE_GROUPS = [
  { subjects: { ...DRINK_SUBJECTS, ...FOOD_SUBJECTS }, backdrops: ROOM_BACKDROPS },
  { subjects: MUSIC_SUBJECTS, backdrops: STAGE_BACKDROPS },
  { subjects: STREET_SUBJECTS, backdrops: STREET_BACKDROPS },
  { subjects: PLATED_SUBJECTS, backdrops: TABLE_BACKDROPS, isOverhead: true },
];

function drawGradients({ top, bottom }) {
  return `<defs>
    <linearGradient id="wall" x2="0" y2="0.8"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>
    <linearGradient id="amber" x2="0" y2="1"><stop stop-color="#FFCB57"/><stop offset="1" stop-color="#E0701A"/></linearGradient>
    <radialGradient id="glow"><stop stop-color="${GOLD}" stop-opacity="0.5"/><stop offset="1" stop-color="${GOLD}" stop-opacity="0"/></radialGradient>
  </defs>`;
}

/** Returns the SVG of a scene. `seed` selects its palette, backdrop and details. A square crop keeps the subject. */
export function drawCoverArt(sceneName, seed) {
  const { subjects, backdrops, isOverhead } = SCENE_GROUPS.find((group) => sceneName in group.subjects);
  const random = createSeededRandom(seed);
  const pickRandom = (values) => values[Math.floor(random(0, values.length))];
  const context = { random, palette: pickRandom(PALETTES) };
  const transform = isOverhead ? { y: HEIGHT / 2, rotation: random(-25, 25) } : { y: GROUND_Y };
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    ${drawGradients(context.palette)}
    ${drawRect(0, 0, WIDTH, HEIGHT, 'url(#wall)')}
    ${pickRandom(backdrops)(context)}
    ${drawCircle(WIDTH / 2, HEIGHT / 2, 440, 'url(#glow)')}
    ${isOverhead ? '' : drawGround(context)}
    ${groupShapes({ x: WIDTH / 2, ...transform }, subjects[sceneName](context))}
  </svg>`;
}
