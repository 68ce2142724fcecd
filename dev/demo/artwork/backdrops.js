import {
  CREAM,
  GOLD,
  HEIGHT,
  INK,
  WIDTH,
  drawCircle,
  drawRect,
  fillPath,
  groupShapes,
  repeatShape,
  strokePath,
} from './shapes.js';

export const GROUND_Y = 700;

function drawBokeh({ palette, random }) {
  return repeatShape(34, (index) =>
    drawCircle(random(0, WIDTH), random(0, 600), random(16, 70), index % 3 ? GOLD : palette.accent, random(0.06, 0.26)),
  );
}

function drawStringLights({ random }) {
  return repeatShape(2, (row) => {
    const [startY, endY] = [random(10, 90) + row * 110, random(10, 90) + row * 110];
    const controlY = 230 + row * 110;
    const bulbs = repeatShape(11, (index) => {
      const fraction = (index + 0.3 + row * 0.4) / 11;
      const y = (1 - fraction) ** 2 * startY + 2 * fraction * (1 - fraction) * controlY + fraction ** 2 * endY + 12;
      return drawCircle(fraction * WIDTH, y, 46, 'url(#glow)') + drawCircle(fraction * WIDTH, y, 10, CREAM);
    });
    return strokePath(`M0 ${startY}Q${WIDTH / 2} ${controlY} ${WIDTH} ${endY}`, INK, 3, 0.6) + bulbs;
  });
}

function drawShelves({ palette, random }) {
  return repeatShape(2, (row) => {
    const y = 260 + row * 270;
    const bottles = repeatShape(16, (index) =>
      groupShapes(
        { x: index * 78 + 14, y, scale: random(0.75, 1.05) },
        fillPath(
          'M-26 0V-110q0 -24 17 -34v-50h18v50q17 10 17 34V0Z',
          [GOLD, palette.accent, INK][index % 3],
          random(0.14, 0.3),
        ),
      ),
    );
    return bottles + drawRect(0, y, WIDTH, 12, INK, { opacity: 0.35 });
  });
}

function drawArches() {
  return repeatShape(3, (index) => {
    const x = index * 420 + 20;
    return (
      fillPath(`M${x} ${GROUND_Y}V260a160 160 0 0 1 320 0V${GROUND_Y}Z`, GOLD, 0.14) +
      strokePath(`M${x + 160} 100V${GROUND_Y}M${x} 260h320M${x} 480h320M${x + 47} 147l113 113l113 -113`, INK, 7, 0.18)
    );
  });
}

function drawSpotlights({ palette }) {
  const curtain = repeatShape(15, (index) => drawRect(index * 80, 0, 40, GROUND_Y, INK, { opacity: 0.13 }));
  return (
    curtain +
    fillPath(`M90 0h70L900 ${GROUND_Y}H330Z`, GOLD, 0.17) +
    fillPath(`M1110 0h-70L300 ${GROUND_Y}H870Z`, palette.accent, 0.2)
  );
}

function drawNightSky({ random }) {
  const stars = repeatShape(50, () =>
    drawCircle(random(0, WIDTH), random(0, 420), random(1, 3), CREAM, random(0.3, 0.9)),
  );
  const rooftops = repeatShape(12, (index) => {
    const height = random(120, 330);
    return drawRect(index * 100, GROUND_Y - height, 100, height, INK, { opacity: 0.3 });
  });
  const moonX = random(930, 1080);
  return stars + drawCircle(moonX, 130, 130, 'url(#glow)') + drawCircle(moonX, 130, 46, CREAM) + rooftops;
}

function drawTiles() {
  return repeatShape(9 * 7, (index) =>
    groupShapes(
      { x: (index % 9) * 150, y: Math.floor(index / 9) * 150, rotation: 45 },
      drawRect(-53, -53, 106, 106, CREAM, { opacity: 0.09 }),
    ),
  );
}

function drawGingham() {
  return repeatShape(
    8,
    (index) =>
      drawRect(index * 160, 0, 80, HEIGHT, CREAM, { opacity: 0.1 }) +
      drawRect(0, index * 160, WIDTH, 80, CREAM, { opacity: 0.1 }),
  );
}

export function drawGround({ palette }) {
  return (
    drawRect(0, GROUND_Y - 40, WIDTH, HEIGHT, palette.ground) +
    drawRect(0, GROUND_Y - 40, WIDTH, 5, CREAM, { opacity: 0.22 })
  );
}

export const ROOM_BACKDROPS = [drawBokeh, drawStringLights, drawShelves, drawArches];
export const STAGE_BACKDROPS = [drawSpotlights, drawBokeh];
export const STREET_BACKDROPS = [drawNightSky, (context) => drawNightSky(context) + drawStringLights(context)];
export const TABLE_BACKDROPS = [drawTiles, drawGingham];
