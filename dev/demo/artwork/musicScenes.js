import {
  CREAM,
  GOLD,
  INK,
  drawCircle,
  drawEllipse,
  drawRect,
  drawShadow,
  fillPath,
  groupShapes,
  repeatShape,
  strokePath,
} from './shapes.js';

// A subject stands on the origin, and extends about 330 to each side and 500 up.

function drawNotes(x, y) {
  const note = drawEllipse(0, 0, 22, 16, CREAM) + strokePath('M18 -4V-84q8 26 36 32', CREAM, 8);
  return (
    groupShapes({ x, y, rotation: -12 }, note) + groupShapes({ x: x + 86, y: y - 46, rotation: 10, scale: 0.75 }, note)
  );
}

function drawTrumpet() {
  const drawValve = (index) =>
    drawRect(index * 54 - 130, -62, 34, 190, 'url(#amber)', { radius: 10 }) +
    strokePath(`M${index * 54 - 113} -62v-34m-16 0h32`, CREAM, 12);
  const trumpet = groupShapes(
    { y: -270, rotation: -20 },
    strokePath('M-330 0H120M-180 0a48 48 0 0 0 0 96H100a36 36 0 0 0 0 -72H20', '#F0A82E', 24),
    fillPath('M60 -14Q250 -20 316 -128V128Q250 20 60 14Z', 'url(#amber)'),
    drawEllipse(318, 0, 32, 130, GOLD),
    drawEllipse(322, 0, 19, 106, '#8A4318'),
    repeatShape(3, drawValve),
    fillPath('M-322 -9L-366 -25V25L-322 9Z', CREAM),
    strokePath('M110 -8Q230 -18 280 -66', CREAM, 7, 0.7),
  );
  return drawShadow(240) + trumpet + drawNotes(-230, -400);
}

function drawPiano({ palette }) {
  const drawBlackKey = (index) =>
    [2, 6].includes(index % 7) ? '' : drawRect(index * 52 - 276, -230, 30, 96, INK, { radius: 4 });
  return [
    drawShadow(380),
    drawRect(-320, -90, 40, 94, INK, { radius: 8 }),
    drawRect(280, -90, 40, 94, INK, { radius: 8 }),
    drawRect(-340, -430, 680, 380, INK, { radius: 22 }),
    drawRect(-356, -444, 712, 30, palette.accent, { radius: 12 }),
    drawRect(-312, -242, 624, 14, palette.accent),
    repeatShape(12, (index) => drawRect(index * 52 - 311, -230, 49, 156, CREAM, { radius: 7 })),
    repeatShape(11, drawBlackKey),
    groupShapes(
      { y: -330, rotation: -3 },
      drawRect(-130, -70, 260, 146, CREAM, { radius: 6 }),
      repeatShape(5, (index) => strokePath(`M-108 ${index * 20 - 38}H108`, INK, 3, 0.4)),
      repeatShape(5, (index) =>
        groupShapes(
          { x: index * 44 - 88, y: 32 - ((index * 30) % 50) },
          drawEllipse(0, 0, 11, 8, INK),
          strokePath('M9 0V-40', INK, 4),
        ),
      ),
    ),
    drawNotes(170, -478),
  ].join('');
}

function drawMicrophone({ palette }) {
  return [
    drawShadow(190),
    drawEllipse(0, -6, 130, 22, INK),
    strokePath('M0 -10V-150', '#C9CEE0', 20),
    strokePath('M-136 -340v50a136 136 0 0 0 272 0v-50', GOLD, 20),
    drawRect(-100, -530, 200, 340, '#E6E9F5', { radius: 100 }),
    fillPath('M20 -528a100 100 0 0 1 80 98V-290a100 100 0 0 1 -80 98q50 -170 0 -336Z', INK, 0.16),
    repeatShape(6, (index) => strokePath(`M-78 ${index * 34 - 460}h56m44 0h56`, INK, 14, 0.8)),
    drawCircle(0, -236, 19, palette.accent),
    repeatShape(2, (index) =>
      strokePath(
        `M${200 + index * 56} ${-440 - index * 34}q${50 + index * 24} ${70 + index * 34} 0 ${140 + index * 68}`,
        CREAM,
        13,
        0.7 - index * 0.3,
      ),
    ),
    repeatShape(2, (index) =>
      strokePath(
        `M${-200 - index * 56} ${-440 - index * 34}q${-50 - index * 24} ${70 + index * 34} 0 ${140 + index * 68}`,
        CREAM,
        13,
        0.7 - index * 0.3,
      ),
    ),
  ].join('');
}

function drawRecord({ palette }) {
  const record = groupShapes(
    { x: 110, y: -236 },
    drawCircle(0, 0, 232, '#110C22'),
    repeatShape(
      6,
      (index) => `<circle r="${108 + index * 21}" fill="none" stroke="#FFFFFF" stroke-width="3" opacity="0.16"/>`,
    ),
    fillPath('M0 0L120 -198A232 232 0 0 1 200 -117Z', '#FFFFFF', 0.16),
    drawCircle(0, 0, 84, GOLD),
    drawCircle(0, 0, 11, INK),
  );
  const sleeve = groupShapes(
    { x: -170, y: -232, rotation: -4 },
    drawRect(-190, -228, 380, 456, palette.accent, { radius: 12 }),
    repeatShape(4, (index) => drawCircle(0, -30, 150 - index * 36, [CREAM, INK, GOLD, INK][index])),
    strokePath('M-140 160H60M-140 192H-20', INK, 14, 0.7),
  );
  return drawShadow(360) + record + sleeve;
}

export const MUSIC_SUBJECTS = {
  trumpet: drawTrumpet,
  piano: drawPiano,
  microphone: drawMicrophone,
  record: drawRecord,
};
