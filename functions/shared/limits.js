// Text lengths count Unicode code points. firestore.rules repeats the limits of direct writes.
export const MAX_TEXT_LENGTH = {
  address: 120,
  businessName: 60,
  claimRole: 60,
  deal: 200,
  displayName: 40,
  eventDescription: 1000,
  eventTitle: 80,
  liveMessage: 140,
  locationLabel: 80,
  phone: 25,
  reason: 300,
  searchQuery: 100,
  specialTitle: 60,
  tag: 24,
  url: 300,
};

export const MAX_ITEM_COUNT = { specials: 50, events: 1000, popups: 1000 };
export const MAX_TAG_COUNT = 10;
export const MAX_HOURS_PERIOD_COUNT = 21;
export const MAX_CLOSED_DATE_COUNT = 30;
export const MAX_OWNER_COUNT = 10;

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_COUNT = 20;
export const MAX_MENU_PAGE_COUNT = 10;

export const MAX_EVENT_DURATION_HOURS = 24;
export const MAX_COVER_DOLLARS = 1000;
export const MAX_POPUP_DAYS_AHEAD = 30;
export const MAX_SERIES_WEEKS = 26;
export const UPCOMING_ITEM_DAYS = 14;

export const MIN_SEARCH_QUERY_LENGTH = 2;

export const GO_LIVE = {
  maxUsesPerDay: 3,
  minDurationMinutes: 30,
  maxDurationMinutes: 240,
  defaultDurationMinutes: 120,
  alertIntervalHours: 6,
  nearbyRadiusMeters: 2000,
  maxNearbyAlertsPerDay: 3,
  maxLocationAgeHours: 24,
};
