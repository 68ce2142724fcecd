import {
  CREAM,
  CRUST,
  GOLD,
  GREEN,
  INK,
  RED,
  drawCircle,
  drawCitrusWheel,
  drawEllipse,
  drawRect,
  drawShrimp,
  fillPath,
  groupShapes,
  repeatShape,
  strokePath,
} from './shapes.js';

// Plated subjects are seen from above, and are centered on the origin with a radius of about 330.

function drawPlate(rimColor, color) {
  return drawCircle(12, 20, 340, INK, 0.3) + drawCircle(0, 0, 335, rimColor) + drawCircle(0, 0, 298, color);
}

/** Draws `count` shapes, evenly spaced at `distance` from the origin, each with its top outward. */
function drawRing(count, distance, drawShape) {
  return repeatShape(count, (index) =>
    groupShapes({ rotation: (index * 360) / count + 12 }, groupShapes({ y: -distance }, drawShape(index))),
  );
}

function scatterShapes(count, radius, random, drawShape) {
  return repeatShape(count, () =>
    groupShapes(
      { rotation: random(0, 360) },
      groupShapes({ x: radius * Math.sqrt(random(0, 1)), rotation: random(0, 360) }, drawShape()),
    ),
  );
}

function drawScallion() {
  return drawCircle(0, 0, 11, GREEN) + drawCircle(0, 0, 5, '#DDF3B5');
}

function drawOysters({ random }) {
  const oyster =
    fillPath('M0 96C-52 70 -86 -10 -62 -66C-40 -112 44 -112 64 -62C84 -6 48 72 0 96Z', '#6F7386') +
    fillPath('M0 80C-42 56 -70 -10 -50 -58C-32 -96 36 -96 52 -54C68 -6 40 58 0 80Z', '#FBF7EE') +
    fillPath('M0 50C-34 30 -46 -16 -32 -46C-16 -72 28 -68 36 -36C42 -4 26 34 0 50Z', '#D3BC98') +
    strokePath('M-16 -36q-10 28 8 54', '#8B7455', 6);
  return [
    drawPlate('#AEB9CC', '#D9EBF5'),
    scatterShapes(70, 275, random, () => drawRect(-10, -10, 22, 22, '#FFFFFF', { radius: 5, opacity: 0.8 })),
    drawRing(7, 190, () => oyster),
    drawCitrusWheel(0, 0, 68, '#F7CE32'),
  ].join('');
}

function drawGumbo({ palette, random }) {
  return [
    drawPlate(palette.accent, CREAM),
    drawCircle(0, 0, 272, '#8A4318'),
    drawRing(8, 188, (index) =>
      index % 2 ? drawShrimp() : drawCircle(0, 0, 44, '#5C1F14') + drawCircle(0, 0, 35, '#C4593B'),
    ),
    drawCircle(0, 0, 104, CREAM),
    scatterShapes(70, 104, random, () => drawEllipse(0, 0, 14, 6, '#FFFFFF')),
    scatterShapes(26, 245, random, drawScallion),
  ].join('');
}

function drawNoodles({ palette, random }) {
  return [
    drawPlate(palette.accent, CREAM),
    drawCircle(0, 0, 272, '#D38B32'),
    repeatShape(7, (index) =>
      strokePath(
        `M${-200 + index * 22} 40a${160 - index * 22} ${160 - index * 22} 0 1 1 ${160 - index * 22} ${160 - index * 22}`,
        '#FFEDBD',
        14,
      ),
    ),
    repeatShape(3, (index) =>
      groupShapes(
        { x: 60 + index * 48, y: -150 + index * 62, rotation: 40 },
        drawEllipse(0, 0, 54, 78, '#8F4A3A'),
        drawEllipse(0, 0, 42, 66, '#CF8373'),
      ),
    ),
    drawCitrusWheel(-130, -150, 62, '#9BCB3C'),
    scatterShapes(20, 230, random, drawScallion),
    scatterShapes(6, 200, random, () => drawCircle(0, 0, 15, RED) + drawCircle(0, 0, 7, GOLD)),
    strokePath('M-60 130L390 250M-50 180L384 290', '#4A2417', 15),
  ].join('');
}

function drawPizza({ random }) {
  return [
    drawPlate(CRUST, '#C9361F'),
    drawCircle(0, 0, 278, '#FFD878'),
    scatterShapes(26, 245, random, () => drawEllipse(0, 0, 26, 15, '#F0A83C', 0.7)),
    drawRing(8, 205, () => drawCircle(0, 0, 43, '#C22F22') + drawCircle(-12, -8, 7, '#F58B63')),
    drawRing(4, 95, () => drawCircle(0, 0, 40, '#C22F22') + drawCircle(10, 8, 7, '#F58B63')),
    scatterShapes(9, 240, random, () => fillPath('M-32 0Q0 -34 32 0Q0 34 -32 0Z', '#3F9142')),
    repeatShape(4, (index) => groupShapes({ rotation: index * 45 - 10 }, strokePath('M-330 0H330', '#8A4318', 5, 0.5))),
  ].join('');
}

function drawCrawfish() {
  const drawSide = (side) =>
    strokePath(`M${side * 30} -50L${side * 100} -84L${side * 108} -130`, RED, 24) +
    groupShapes(
      { x: side * 104, y: -180, rotation: side * -12 },
      fillPath('M0 60C-60 40 -48 -50 -10 -78L0 -10L14 -72C52 -40 56 44 0 60Z', RED),
    ) +
    repeatShape(4, (index) =>
      strokePath(`M${side * 40} ${index * 22 - 24}l${side * 58} ${index * 6 - 8}l${side * 26} 30`, '#B92A1C', 9),
    ) +
    strokePath(`M${side * 8} -126Q${side * 14} -230 ${side * 56} -272`, '#B92A1C', 5) +
    drawCircle(side * 19, -104, 8, INK);
  const corn =
    drawCircle(0, 0, 54, GOLD) + drawRing(12, 42, () => drawCircle(0, 0, 10, '#FFE08A')) + drawCircle(0, 0, 22, CREAM);
  return [
    drawPlate('#39406B', CREAM),
    groupShapes(
      { rotation: 24 },
      repeatShape(3, (index) =>
        groupShapes({ y: 180, rotation: index * 38 - 38 }, drawEllipse(0, 40, 24, 46, '#B92A1C')),
      ),
      repeatShape(4, (index) => drawEllipse(0, 166 - index * 32, 34 + index * 5, 27, index % 2 ? RED : '#CC3321')),
      drawSide(-1),
      drawSide(1),
      fillPath('M0 -140C70 -80 64 30 44 62H-44C-64 30 -70 -80 0 -140Z', RED),
      strokePath('M-22 -60q-12 44 -4 84', '#FF9277', 9),
    ),
    groupShapes({ x: -205, y: 30 }, corn),
    groupShapes({ x: 70, y: 215 }, corn),
    drawCitrusWheel(200, 100, 54, '#F7CE32'),
  ].join('');
}

function drawBeignets({ palette, random }) {
  const drawBeignet = (x, y, rotation) =>
    groupShapes(
      { x, y, rotation },
      drawRect(-108, -100, 228, 228, INK, { radius: 54, opacity: 0.2 }),
      drawRect(-114, -114, 228, 228, CRUST, { radius: 54 }),
      drawRect(-92, -92, 184, 184, '#F3C574', { radius: 56 }),
      scatterShapes(18, 56, random, () => drawEllipse(0, 0, 38, 26, '#FFFFFF', 0.75)),
    );
  return [
    drawPlate(CREAM, palette.accent),
    drawBeignet(-112, 84, -14),
    drawBeignet(124, 62, 20),
    drawBeignet(-10, -108, 8),
    scatterShapes(160, 285, random, () => drawCircle(0, 0, random(2, 5), '#FFFFFF', 0.9)),
  ].join('');
}

export const PLATED_SUBJECTS = {
  oysters: drawOysters,
  gumbo: drawGumbo,
  noodles: drawNoodles,
  pizza: drawPizza,
  crawfish: drawCrawfish,
  beignets: drawBeignets,
};
