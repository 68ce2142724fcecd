import anyAscii from 'any-ascii';
import { BARS } from './bars.js';
import { COFFEE_SHOPS } from './coffeeShops.js';
import { MARKETS } from './markets.js';
import { FOOD_TRUCKS, POPUP_BUSINESSES } from './mobileBusinesses.js';
import { RESTAURANTS } from './restaurants.js';
import { VENUES } from './venues.js';

export const DEMO_ID_PREFIX = 'demo-';

const DEFINITIONS_BY_CATEGORY = {
  bar: BARS,
  restaurant: RESTAURANTS,
  coffee: COFFEE_SHOPS,
  venue: VENUES,
  market: MARKETS,
  food_truck: FOOD_TRUCKS,
  popup: POPUP_BUSINESSES,
};

/** 'The Copper Pelican' → 'copper-pelican' */
export function createSlug(text) {
  const words = anyAscii(text)
    .toLowerCase()
    .replace(/^the |'/g, '');
  return words.match(/[a-z0-9]+/g).join('-');
}

/**
 * The fictional businesses. `hours` and each `when` are schedules (see schedules.js), `photos` names
 * artwork scenes, and `menus` names menu pages. A business is live while its `broadcast.when` applies.
 */
export const BUSINESS_DEFINITIONS = Object.entries(DEFINITIONS_BY_CATEGORY).flatMap(([category, definitions]) =>
  definitions.map((definition) => ({
    id: `${DEMO_ID_PREFIX}${createSlug(definition.name)}`,
    category,
    tags: [],
    photos: [],
    menus: [],
    specials: [],
    events: [],
    popups: [],
    ...definition,
  })),
);
