export const CATEGORY_STYLES = {
  bar: { color: '#7C4DFF', gradientEnd: '#3D2399', icon: 'wine' },
  restaurant: { color: '#D9480F', gradientEnd: '#7A2247', icon: 'restaurant' },
  coffee: { color: '#96603A', gradientEnd: '#4D3050', icon: 'cafe' },
  food_truck: { color: '#0B8577', gradientEnd: '#24446E', icon: 'fast-food' },
  popup: { color: '#C2298A', gradientEnd: '#62207E', icon: 'sparkles' },
  venue: { color: '#2F62E0', gradientEnd: '#2D2A8C', icon: 'musical-notes' },
  market: { color: '#2B8A3E', gradientEnd: '#28485C', icon: 'basket' },
};

export const EVENT_TYPE_ICONS = {
  live_music: 'musical-notes',
  trivia: 'help-circle',
  karaoke: 'mic',
  comedy: 'happy',
  dj: 'disc',
  market: 'basket',
  festival: 'balloon',
  watch_party: 'american-football',
  other: 'star',
};

export const SPECIAL_ICON = 'pricetag';
export const POPUP_ICON = 'location';
export const LIVE_ICON = 'radio';
