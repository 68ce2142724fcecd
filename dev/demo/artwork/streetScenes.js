import {
  CREAM,
  GOLD,
  INK,
  drawCircle,
  drawRect,
  drawShadow,
  fillPath,
  groupShapes,
  repeatShape,
  strokePath,
} from './shapes.js';

// A subject stands on the origin, and extends about 380 to each side and 520 up.

const PRODUCE_COLORS = ['#FF8A2B', '#E0402A', '#6DBB45', '#F7CE32'];

function drawAwning({ x, y, stripeCount, stripeWidth, color }) {
  const radius = stripeWidth / 2;
  return repeatShape(stripeCount, (index) =>
    fillPath(
      `M${x + index * stripeWidth} ${y}h${stripeWidth}v${stripeWidth}a${radius} ${radius} 0 0 1 ${-stripeWidth} 0Z`,
      index % 2 ? CREAM : color,
    ),
  );
}

function drawWheel(x, radius) {
  return drawCircle(x, -radius, radius, INK) + drawCircle(x, -radius, radius * 0.45, '#C9CEE0');
}

function drawTruck({ palette }) {
  return [
    drawShadow(390),
    drawRect(-220, -470, 250, 62, CREAM, { radius: 31 }),
    repeatShape(5, (index) => drawCircle(index * 42 - 179, -439, 11, palette.accent)),
    fillPath(
      'M-320 -410H170Q214 -410 236 -366L290 -250Q356 -236 356 -180V-60H-356V-374Q-356 -410 -320 -410Z',
      palette.accent,
    ),
    drawRect(-356, -160, 712, 34, CREAM),
    drawRect(-290, -340, 370, 156, 'url(#amber)', { radius: 8 }),
    drawCircle(-130, -254, 26, INK, 0.75),
    fillPath('M-180 -184q0 -42 50 -42t50 42Z', INK, 0.75),
    drawAwning({ x: -313, y: -376, stripeCount: 8, stripeWidth: 52, color: INK }),
    drawRect(-310, -190, 410, 16, INK, { radius: 8 }),
    fillPath('M140 -364H186L244 -246H140Z', '#CFE6FF'),
    drawCircle(338, -190, 17, GOLD),
    drawRect(-372, -82, 744, 28, '#C9CEE0', { radius: 14 }),
    drawWheel(-210, 62),
    drawWheel(210, 62),
  ].join('');
}

function drawStall({ palette }) {
  const drawCrate = (crateIndex) =>
    groupShapes(
      { x: crateIndex * 146 - 219, y: -170 },
      repeatShape(7, (index) =>
        drawCircle(
          index < 4 ? index * 30 - 45 : index * 30 - 150,
          index < 4 ? -52 : -78,
          19,
          PRODUCE_COLORS[crateIndex],
        ),
      ),
      drawRect(-66, -50, 132, 52, '#C98A4B', { radius: 5 }),
    );
  return [
    drawShadow(370),
    drawRect(-300, -400, 600, 240, GOLD, { opacity: 0.25 }),
    strokePath('M-304 0V-420M304 0V-420', '#6B4226', 18),
    repeatShape(
      3,
      (index) =>
        strokePath(`M${index * 170 - 170} -380v56`, INK, 4) +
        drawCircle(index * 170 - 170, -312, 40, GOLD, 0.35) +
        drawCircle(index * 170 - 170, -312, 17, CREAM),
    ),
    fillPath('M-270 -520H270L350 -450H-350Z', palette.accent),
    drawAwning({ x: -350, y: -452, stripeCount: 10, stripeWidth: 70, color: palette.accent }),
    repeatShape(4, drawCrate),
    drawRect(-320, -170, 640, 170, '#8A5A33', { radius: 8 }),
    repeatShape(8, (index) => fillPath(`M${index * 80 - 316} -160h72l-36 76Z`, index % 2 ? CREAM : palette.accent)),
  ].join('');
}

function drawBalcony({ palette }) {
  const drawDoor = (x, y) =>
    groupShapes(
      { x, y },
      drawRect(-72, -170, 144, 170, '#1F5A4C'),
      fillPath('M-42 0V-140a42 42 0 0 1 84 0V0Z', 'url(#amber)'),
      strokePath('M0 0V-180M-42 -130H42M-42 -70H42', INK, 5, 0.6),
    );
  const drawFern = (x) =>
    repeatShape(7, (index) =>
      groupShapes({ x, y: -440, rotation: index * 30 - 90 }, fillPath('M0 0Q18 34 0 66Q-18 34 0 0Z', '#3F9142')),
    );
  return [
    drawRect(-350, -520, 700, 520, palette.accent),
    drawRect(-350, -250, 700, 250, INK, { opacity: 0.22 }),
    repeatShape(6, (index) => drawDoor((index % 3) * 230 - 230, index < 3 ? -262 : 0)),
    fillPath('M-350 -548H350L392 -496H-392Z', INK),
    drawRect(-384, -266, 768, 22, INK),
    strokePath('M-376 -350H376M-376 -322H376', INK, 7),
    repeatShape(32, (index) => strokePath(`M${index * 24 - 372} -266V-322a12 14 0 0 1 0 -28`, INK, 4)),
    repeatShape(4, (index) => strokePath(`M${index * 248 - 372} 0V-500`, INK, 11)),
    repeatShape(3, (index) => strokePath(`M${index * 248 - 372} -430q10 -62 124 -62t124 62`, INK, 7)),
    drawFern(-124),
    drawFern(124),
  ].join('');
}

function drawStreetcar() {
  return [
    drawShadow(400),
    strokePath('M-700 -500H700M-40 -370L130 -500', INK, 7),
    drawWheel(-220, 44),
    drawWheel(220, 44),
    drawRect(-270, -384, 540, 50, '#7A2A22', { radius: 20 }),
    drawRect(-370, -330, 740, 280, '#2F7D57', { radius: 30 }),
    drawRect(-386, -350, 772, 40, CREAM, { radius: 20 }),
    repeatShape(
      7,
      (index) =>
        drawRect(index * 98 - 336, -288, 84, 112, '#7A2A22', { radius: 14 }) +
        drawRect(index * 98 - 329, -281, 70, 98, 'url(#amber)', { radius: 10 }),
    ),
    strokePath('M-366 -146H366', GOLD, 7),
    drawRect(-386, -72, 772, 24, INK, { radius: 12 }),
    drawCircle(370, -110, 48, GOLD, 0.35),
    drawCircle(370, -110, 18, CREAM),
  ].join('');
}

function drawCathedral({ palette }) {
  const drawSpire = (x, height) =>
    drawRect(x - 48, -height, 96, height, CREAM) +
    fillPath(`M${x - 56} ${-height}L${x} ${-height - 200}L${x + 56} ${-height}Z`, INK) +
    drawRect(x - 15, 30 - height, 30, 62, GOLD, { radius: 15 });
  return [
    drawRect(-400, -150, 800, 150, palette.accent),
    fillPath('M-410 -150l30 -50H380l30 50Z', INK),
    repeatShape(12, (index) => drawRect(index * 64 - 368, -104, 32, 70, GOLD, { radius: 16 })),
    drawRect(-170, -220, 340, 220, '#EBDCC3'),
    drawSpire(-160, 260),
    drawSpire(160, 260),
    drawSpire(0, 350),
    drawCircle(0, -196, 30, INK),
    strokePath('M0 -214v18h14', CREAM, 5),
    fillPath('M-34 0V-84a34 34 0 0 1 68 0V0Z', 'url(#amber)'),
  ].join('');
}

export const STREET_SUBJECTS = {
  truck: drawTruck,
  stall: drawStall,
  balcony: drawBalcony,
  streetcar: drawStreetcar,
  cathedral: drawCathedral,
};
