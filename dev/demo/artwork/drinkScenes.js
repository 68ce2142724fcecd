import {
  CREAM,
  GOLD,
  INK,
  drawCircle,
  drawCitrusWheel,
  drawEllipse,
  drawRect,
  drawShadow,
  drawSteam,
  fillPath,
  groupShapes,
  repeatShape,
  strokePath,
} from './shapes.js';

// A subject stands on the origin, and extends about 330 to each side and 500 up.

const GLASS = '#FFFFFF';

function drawGlass(pathData) {
  return fillPath(pathData, GLASS, 0.16) + strokePath(pathData, GLASS, 6, 0.75);
}

function drawStem(top) {
  return strokePath(`M0 ${top}V-8`, GLASS, 13, 0.8) + drawEllipse(0, -2, 92, 14, GLASS, 0.8);
}

function drawIceCube(x, y, rotation) {
  return groupShapes(
    { x, y, rotation },
    drawRect(-66, -66, 132, 132, GLASS, { radius: 22, opacity: 0.38 }),
    strokePath('M-44 10V-44H10', GLASS, 8, 0.7),
  );
}

function drawTumbler() {
  return [
    drawShadow(230),
    drawCitrusWheel(160, -385, 92, '#FF8A2B'),
    fillPath('M-170 -270H170L152 -52H-152Z', 'url(#amber)'),
    drawEllipse(0, -270, 170, 17, GOLD),
    drawIceCube(-58, -262, -16),
    drawIceCube(56, -165, 14),
    drawCircle(-82, -98, 35, '#A3122F'),
    strokePath('M-82 -128q4 -50 40 -66', '#5B1020', 6),
    drawGlass('M-192 -390H192L164 -22Q162 0 138 0H-138Q-162 0 -164 -22Z'),
    drawRect(-156, -48, 312, 42, GLASS, { radius: 16, opacity: 0.3 }),
    strokePath('M-158 -350L-140 -110', GLASS, 14, 0.45),
  ].join('');
}

function drawCoupe({ palette }) {
  return [
    drawShadow(170),
    drawCitrusWheel(190, -440, 76, '#9BCB3C'),
    fillPath('M-198 -392H198Q170 -256 0 -250Q-170 -256 -198 -392Z', palette.accent),
    drawEllipse(0, -392, 198, 18, CREAM, 0.9),
    strokePath('M-170 -510L-10 -330', GOLD, 7),
    drawCircle(-112, -444, 29, '#C2183F'),
    drawGlass('M-218 -430H218Q206 -240 0 -234Q-206 -240 -218 -430Z'),
    strokePath('M-160 -350q24 52 80 70', GLASS, 12, 0.5),
    drawStem(-232),
  ].join('');
}

function drawWine({ palette }) {
  const bottle = groupShapes(
    { x: -135 },
    fillPath('M-26 -530H26V-400Q86 -370 86 -290V-18Q86 0 66 0H-66Q-86 0 -86 -18V-290Q-86 -370 -26 -400Z', '#16342E'),
    drawRect(-30, -536, 60, 96, palette.accent, { radius: 8 }),
    drawRect(-86, -250, 172, 170, CREAM),
    drawCircle(0, -185, 34, palette.accent),
    strokePath('M-46 -128H46M-28 -106H28', INK, 7, 0.6),
    strokePath('M-60 -280q2 -54 36 -80', GLASS, 10, 0.3),
  );
  const glass = groupShapes(
    { x: 125 },
    fillPath('M-108 -300H108Q104 -190 0 -184Q-104 -190 -108 -300Z', '#B0173F'),
    drawEllipse(0, -300, 108, 13, '#DE3D63'),
    drawGlass('M-86 -430H86Q166 -190 0 -172Q-166 -190 -86 -430Z'),
    strokePath('M-72 -390q-22 70 -10 130', GLASS, 10, 0.5),
    drawStem(-170),
  );
  return drawShadow(290) + bottle + glass;
}

function drawPint(transform, fill, random) {
  return groupShapes(
    transform,
    drawShadow(130),
    fillPath('M-120 -390H120L90 -26H-90Z', fill),
    repeatShape(14, () => drawCircle(random(-70, 70), random(-340, -50), random(3, 8), CREAM, 0.55)),
    drawGlass('M-132 -420H132L98 -14Q96 0 82 0H-82Q-96 0 -98 -14Z'),
    drawRect(-130, -430, 260, 70, CREAM, { radius: 26 }),
    repeatShape(4, (index) => drawCircle(index * 60 - 92, -430 - (index % 3) * 9, 44, CREAM)),
    drawRect(62, -400, 38, 110, CREAM, { radius: 19 }),
    strokePath('M-92 -320L-72 -70', GLASS, 13, 0.4),
  );
}

function drawBeers({ random }) {
  return drawPint({ x: 150, y: -14, scale: 0.86 }, '#6B2C14', random) + drawPint({ x: -105 }, 'url(#amber)', random);
}

function drawCoffee({ palette }) {
  return [
    drawShadow(310),
    drawEllipse(0, -20, 290, 44, CREAM),
    drawEllipse(0, -26, 170, 22, INK, 0.15),
    strokePath('M186 -240q116 -8 96 72t-140 62', palette.accent, 32),
    fillPath('M-206 -280H206Q200 -24 0 -24Q-200 -24 -206 -280Z', palette.accent),
    drawEllipse(0, -280, 206, 66, CREAM),
    drawEllipse(0, -278, 184, 53, '#A5612F'),
    fillPath('M0 -240C-150 -280 -70 -336 0 -298C70 -336 150 -280 0 -240Z', CREAM),
    strokePath('M-164 -196q18 84 78 122', GLASS, 13, 0.4),
    drawSteam(-372),
  ].join('');
}

export const DRINK_SUBJECTS = {
  tumbler: drawTumbler,
  coupe: drawCoupe,
  wine: drawWine,
  beer: drawBeers,
  coffee: drawCoffee,
};
