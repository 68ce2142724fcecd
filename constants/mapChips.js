import { CATEGORY_STYLES, EVENT_TYPE_ICONS, SPECIAL_ICON } from './categories';

// A chip adds `value` to the filter list that `field` names.

const CATEGORY_CHIP_LABELS = {
  food_truck: 'Food trucks',
  bar: 'Bars',
  restaurant: 'Restaurants',
  coffee: 'Coffee',
  popup: 'Pop-ups',
  venue: 'Venues',
  market: 'Markets',
};

// The categories' own colors have too little contrast on a chip of the dark theme.
const CATEGORY_DARK_ICON_COLORS = {
  food_truck: '#2CC7B4',
  bar: '#B3A1FF',
  restaurant: '#FF8A57',
  coffee: '#D6A27C',
  popup: '#F277C3',
  venue: '#7FA4FF',
  market: '#62C978',
};

const EVENT_CHIP_LABELS = {
  live_music: 'Live music',
  trivia: 'Trivia',
  karaoke: 'Karaoke',
  comedy: 'Comedy',
  dj: 'DJ nights',
  watch_party: 'Watch parties',
  festival: 'Festivals',
  market: 'Market days',
  other: 'Other events',
};

const HAPPY_HOUR_CHIP = {
  field: 'specialKinds',
  value: 'happy_hour',
  label: 'Happy hour',
  icon: SPECIAL_ICON,
  iconColor: 'warning',
};

const EVENT_CHIPS = Object.entries(EVENT_CHIP_LABELS).map(([value, label]) => ({
  field: 'eventTypes',
  value,
  label,
  icon: EVENT_TYPE_ICONS[value],
}));

export const CATEGORY_CHIPS = Object.entries(CATEGORY_CHIP_LABELS).map(([value, label]) => ({
  field: 'categories',
  value,
  label,
  icon: CATEGORY_STYLES[value].icon,
  iconColor: CATEGORY_STYLES[value].color,
  darkIconColor: CATEGORY_DARK_ICON_COLORS[value],
}));

export const ITEM_CHIPS = [HAPPY_HOUR_CHIP, ...EVENT_CHIPS];

/** The order over the map, where only the first few are visible without scrolling. */
export const ALL_CHIPS = [...ITEM_CHIPS.slice(0, 2), ...CATEGORY_CHIPS, ...ITEM_CHIPS.slice(2)];
