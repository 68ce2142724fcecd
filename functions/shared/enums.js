export const BUSINESS_CATEGORIES = ['bar', 'restaurant', 'coffee', 'food_truck', 'popup', 'venue', 'market'];
export const SPECIAL_KINDS = ['happy_hour', 'daily', 'one_time'];
export const EVENT_TYPES = [
  'live_music',
  'trivia',
  'karaoke',
  'comedy',
  'dj',
  'market',
  'festival',
  'watch_party',
  'other',
];
export const ITEM_COLLECTIONS = ['specials', 'events', 'popups'];
