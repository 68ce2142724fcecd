export const CATEGORY_LABELS = {
  bar: 'Bar',
  restaurant: 'Restaurant',
  coffee: 'Coffee',
  food_truck: 'Food truck',
  popup: 'Pop-up',
  venue: 'Venue',
  market: 'Market',
};

export const EVENT_TYPE_LABELS = {
  live_music: 'Live music',
  trivia: 'Trivia',
  karaoke: 'Karaoke',
  comedy: 'Comedy',
  dj: 'DJ night',
  market: 'Market',
  festival: 'Festival',
  watch_party: 'Watch party',
  other: 'Event',
};

export const SPECIAL_KIND_LABELS = {
  happy_hour: 'Happy hour',
  daily: 'Daily special',
  one_time: 'One-time special',
};

export const WEEKDAY_LABELS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
