import {
  CREAM,
  CRUST,
  GREEN,
  RED,
  drawCircle,
  drawCitrusWheel,
  drawEllipse,
  drawRect,
  drawShadow,
  drawShrimp,
  drawSteam,
  fillPath,
  groupShapes,
  repeatShape,
  strokePath,
} from './shapes.js';

// A subject stands on the origin, and extends about 360 to each side and 500 up.

function drawTaco(transform) {
  const drawFilling = (count, distance, drawShape) =>
    repeatShape(count, (index) =>
      groupShapes({ rotation: (index * 150) / (count - 1) - 75 }, groupShapes({ y: -distance }, drawShape(index))),
    );
  return groupShapes(
    transform,
    fillPath('M-196 0a214 226 0 0 1 428 0Z', '#D9932F'),
    drawFilling(10, 212, () => drawCircle(0, 0, 40, GREEN)),
    drawFilling(9, 200, (index) => drawRect(-23, -23, 46, 46, [RED, '#7A3418', CREAM][index % 3], { radius: 12 })),
    fillPath('M-226 0a208 196 0 0 1 416 0Z', '#FFCB57'),
    repeatShape(8, (index) => drawCircle(index * 38 - 150, -34 - ((index * 47) % 90), 6, '#D9932F')),
  );
}

function drawTacos() {
  return [
    drawShadow(360),
    drawEllipse(0, -14, 360, 46, CREAM),
    drawTaco({ x: 96, y: -120, rotation: 12, scale: 1.02 }),
    drawTaco({ x: -62, y: -18, scale: 1.1 }),
    drawCitrusWheel(238, -62, 60, '#9BCB3C'),
  ].join('');
}

function drawPoboy({ palette }) {
  return [
    drawShadow(360),
    drawRect(-360, -34, 720, 36, '#8A5A33', { radius: 18 }),
    drawRect(-320, -124, 640, 92, '#D48B38', { radius: 46 }),
    repeatShape(12, (index) => drawCircle(index * 54 - 297, -132, 34, GREEN)),
    repeatShape(4, (index) => drawRect(index * 152 - 300, -172, 144, 34, RED, { radius: 17 })),
    repeatShape(7, (index) => groupShapes({ x: index * 86 - 256, y: -190, rotation: index * 50 }, drawShrimp())),
    fillPath('M-330 -226Q-330 -344 -190 -344H190Q330 -344 330 -226Q330 -212 310 -212H-310Q-330 -212 -330 -226Z', CRUST),
    repeatShape(4, (index) => strokePath(`M${index * 130 - 226} -270l66 -46`, '#FBDDA0', 17)),
    strokePath('M0 -340V-470', CREAM, 7),
    fillPath('M3 -472l104 30l-104 32Z', palette.accent),
    groupShapes({ x: -170 }, drawSteam(-372)),
  ].join('');
}

export const FOOD_SUBJECTS = { tacos: drawTacos, poboy: drawPoboy };
