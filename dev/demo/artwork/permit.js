import { CREAM, GOLD, HEIGHT, INK, WIDTH, drawCircle, drawRect, drawText, groupShapes, strokePath } from './shapes.js';

/** Returns the SVG of a framed permit on a wall, as a claim's proof. */
export function drawPermit({ name, address }) {
  const permit = groupShapes(
    { x: WIDTH / 2, y: HEIGHT / 2, rotation: -2 },
    drawRect(-470, -340, 940, 680, '#4A2417', { radius: 10 }),
    drawRect(-436, -306, 872, 612, CREAM),
    strokePath('M-406 -276H406V276H-406Z', '#1F5A4C', 5),
    drawText('BUSINESS PERMIT', { x: 0, y: -170, size: 52, fill: '#1F5A4C', attributes: 'letter-spacing="8"' }),
    drawText('Sample for the demo city', { x: 0, y: -115, size: 28, attributes: 'font-style="italic"' }),
    drawText(name, { x: 0, y: 10, size: 68, attributes: 'font-weight="bold"' }),
    drawText(address, { x: 0, y: 70, size: 36 }),
    strokePath('M-320 190q30 -70 50 -10t50 -14t50 4t70 -10M-330 216H-70', INK, 4),
    drawCircle(270, 180, 62, GOLD),
    drawCircle(270, 180, 44, '#E0701A', 0.5),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    ${drawRect(0, 0, WIDTH, HEIGHT, '#B98F6B')}${permit}
  </svg>`;
}
