import { CREAM, drawRect, drawText, groupShapes, strokePath } from './shapes.js';

const PAGE_WIDTH = 900;
const PAGE_HEIGHT = 1200;
const MARGIN = 110;

// Each entry is [name, description, price in dollars].
const MENUS = {
  drinks: {
    title: 'Drinks',
    color: '#7A2247',
    entries: [
      ['Sazerac', 'Rye, bitters, absinthe rinse, lemon peel', 12],
      ['French 75', 'Cognac, lemon, sparkling wine', 13],
      ['Gin fizz', 'Gin, cream, orange flower water', 14],
      ['Satsuma spritz', 'Bitter orange, bubbles, soda', 11],
      ['House red or white', 'Ask what’s open tonight', 9],
      ['Local draft', 'Six rotating taps', 7],
    ],
  },
  plates: {
    title: 'Kitchen',
    color: '#1F5A4C',
    entries: [
      ['Chicken and sausage gumbo', 'Dark roux, rice, scallions', 12],
      ['Shrimp po’boy', 'Dressed, on French bread', 15],
      ['Red beans and rice', 'Smoked sausage, cornbread', 13],
      ['Chargrilled oysters', 'Half dozen, garlic butter', 16],
      ['Boudin balls', 'Creole mustard, pickles', 9],
      ['Bread pudding', 'Whiskey sauce', 8],
    ],
  },
  tacos: {
    title: 'Tacos y más',
    color: '#B8401A',
    entries: [
      ['Birria', 'Braised beef, onion, consommé', 5],
      ['Al pastor', 'Pork, pineapple, cilantro', 4],
      ['Gulf shrimp', 'Slaw, chipotle crema', 5],
      ['Hongos', 'Mushrooms, poblano, queso fresco', 4],
      ['Elote', 'Lime, cotija, chile', 6],
      ['Agua fresca', 'Hibiscus or horchata', 4],
    ],
  },
  coffee: {
    title: 'Coffee and pastry',
    color: '#7A4A28',
    entries: [
      ['Café au lait', 'Chicory coffee, steamed milk', 4],
      ['Cortado', 'Double shot, a little milk', 4],
      ['Cold brew', 'Steeped overnight', 5],
      ['Praline latte', 'Pecan and brown sugar', 6],
      ['Beignets', 'Three, with plenty of sugar', 5],
      ['Butter croissant', 'Baked every morning', 4],
    ],
  },
};

function drawEntry([name, description, price], index, color) {
  return groupShapes(
    { y: 400 + index * 122 },
    drawText(name, { x: MARGIN, y: 0, size: 38, anchor: 'start', attributes: 'font-weight="bold"' }),
    drawText(`$${price}`, { x: PAGE_WIDTH - MARGIN, y: 0, size: 38, anchor: 'end', fill: color }),
    drawText(description, {
      x: MARGIN,
      y: 42,
      size: 28,
      anchor: 'start',
      attributes: 'font-style="italic" opacity="0.7"',
    }),
  );
}

export function drawMenuPage(menuName, businessName) {
  const { title, color, entries } = MENUS[menuName];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PAGE_WIDTH}" height="${PAGE_HEIGHT}">
    ${drawRect(0, 0, PAGE_WIDTH, PAGE_HEIGHT, CREAM)}
    ${drawRect(0, 0, PAGE_WIDTH, 290, color)}
    ${strokePath(`M40 290V${PAGE_HEIGHT - 40}H${PAGE_WIDTH - 40}V290`, color, 4)}
    ${strokePath(`M40 290V40H${PAGE_WIDTH - 40}V290M390 182H510`, CREAM, 4)}
    ${drawText(businessName, { x: PAGE_WIDTH / 2, y: 145, size: 58, fill: CREAM, attributes: 'font-weight="bold"' })}
    ${drawText(title.toUpperCase(), { x: PAGE_WIDTH / 2, y: 240, size: 30, fill: CREAM, attributes: 'letter-spacing="8"' })}
    ${entries.map((entry, index) => drawEntry(entry, index, color)).join('')}
  </svg>`;
}
