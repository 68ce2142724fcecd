import escapeHtml from 'escape-html';

// Each function returns SVG markup.

export const WIDTH = 1200;
export const HEIGHT = 900;

export const INK = '#1B1433';
export const CREAM = '#FFF4DF';
export const GOLD = '#FFC24B';
export const GREEN = '#6DBB45';
export const RED = '#E0402A';
export const CRUST = '#E3A04A';

export function repeatShape(count, drawShape) {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

export function drawRect(x, y, width, height, fill, { radius = 0, opacity = 1 } = {}) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawEllipse(x, y, radiusX, radiusY, fill, opacity = 1) {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}" opacity="${opacity}"/>`;
}

export function drawCircle(x, y, radius, fill, opacity = 1) {
  return drawEllipse(x, y, radius, radius, fill, opacity);
}

export function fillPath(pathData, fill, opacity = 1) {
  return `<path d="${pathData}" fill="${fill}" opacity="${opacity}"/>`;
}

export function strokePath(pathData, stroke, width, opacity = 1) {
  return `<path d="${pathData}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" opacity="${opacity}"/>`;
}

export function drawText(text, { x, y, size, fill = INK, anchor = 'middle', attributes = '' }) {
  const font = `font-family="Georgia, P052, serif" font-size="${size}"`;
  return `<text x="${x}" y="${y}" ${font} fill="${fill}" text-anchor="${anchor}" ${attributes}>${escapeHtml(text)}</text>`;
}

export function groupShapes({ x = 0, y = 0, rotation = 0, scale = 1 }, ...shapes) {
  return `<g transform="translate(${x} ${y}) rotate(${rotation}) scale(${scale})">${shapes.join('')}</g>`;
}

export function drawShadow(radiusX) {
  return drawEllipse(0, 8, radiusX, radiusX / 9, INK, 0.35);
}

export function drawCitrusWheel(x, y, radius, color) {
  const segments = repeatShape(4, (index) =>
    groupShapes({ rotation: index * 45 }, strokePath(`M${-radius * 0.76} 0H${radius * 0.76}`, CREAM, radius / 14)),
  );
  return groupShapes(
    { x, y },
    drawCircle(0, 0, radius, color),
    drawCircle(0, 0, radius * 0.87, CREAM),
    drawCircle(0, 0, radius * 0.77, color, 0.85),
    segments,
  );
}

export function drawSteam(y) {
  return repeatShape(3, (index) =>
    strokePath(`M${index * 70 - 70} ${y - (index % 2) * 24}q-34 -40 0 -76t0 -76`, '#FFFFFF', 14, 0.4),
  );
}

export function drawShrimp() {
  return (
    strokePath('M-34 20a38 38 0 1 1 62 12', '#FF8F6B', 30) +
    strokePath('M-34 -8l-14 -6M0 -34v-16M32 -14l14 -8', CREAM, 5)
  );
}
