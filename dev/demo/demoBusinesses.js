import { buildBusinessDocument } from '../../functions/shared/businesses.js';
import { getServiceDate } from '../../functions/shared/cityTime.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/shared/durations.js';
import { findNearestNeighborhood, getCenter } from '../../functions/shared/geo.js';
import { getPhotoPath } from '../../functions/shared/photoUrls.js';
import { getTimeWindow } from '../../functions/shared/timeWindows.js';
import { deriveUpcomingFields } from '../fixtures/documentModels.js';
import { DEMO_ID_PREFIX } from './businesses/index.js';
import { DEMO_CITY } from './geography/demoCity.js';
import { locateAddress } from './geography/streetGrid.js';
import { listOccurrences, parseHours, parseSchedule } from './schedules.js';

const HALF_HOUR_MS = 30 * MINUTE_MS;
const LISTING_AGE_DAYS = 120;

const EARLIER_LIVE_MESSAGES = {
  'demo-copper-pelican': ['Band starts in 10', 'Half-price wings'],
  'demo-roux-on-wheels': ['Fresh pot of gumbo is on', 'No line right now'],
};

export function getGalleryPhotoId(businessId, sceneName) {
  return `${businessId}-${sceneName}`;
}

export function getMenuPhotoId(businessId, menuName) {
  return `${businessId}-menu-${menuName}`;
}

/** A claimed business without a demo login belongs to an ID that nobody can sign in as. */
export function getOwnerId({ id, ownerId }) {
  return ownerId ?? `${id}-owner`;
}

function buildLocationFields({ address, neighborhood }) {
  if (!address) {
    return { neighborhood, ...getCenter(DEMO_CITY.neighborhoods.find(({ name }) => name === neighborhood)) };
  }
  const position = locateAddress(address);
  return { address, neighborhood: findNearestNeighborhood(DEMO_CITY, position).name, ...position };
}

function buildLiveFields({ broadcast }, nowMs) {
  const timeWindow = getTimeWindow('now', nowMs, DEMO_CITY.timezone);
  if (!broadcast || listOccurrences(parseSchedule(broadcast.when), timeWindow).length === 0) return {};
  const liveUntilMs = Math.floor((nowMs + 2 * HOUR_MS) / HALF_HOUR_MS) * HALF_HOUR_MS;
  return { liveUntil: new Date(liveUntilMs), liveMessage: broadcast.message };
}

// The 555-01xx numbers and the example.com domain are reserved for fiction.
function buildClaimedFields(definition, index) {
  return {
    claimed: true,
    ownerIds: [getOwnerId(definition)],
    phone: `(504) 555-${String(100 + index).padStart(4, '0')}`,
    website: `https://${definition.id.slice(DEMO_ID_PREFIX.length)}.example.com`,
  };
}

export function buildDemoBusiness(definition, { index, items, nowMs }) {
  const { id, name, category, tags, hours, photos, menus } = definition;
  return buildBusinessDocument(
    {
      id,
      name,
      category,
      tags,
      cityId: DEMO_CITY.id,
      timezone: DEMO_CITY.timezone,
      hours: hours ? parseHours(hours) : [],
      photoUrls: photos.map((sceneName) => getPhotoPath(getGalleryPhotoId(id, sceneName))),
      menuUrls: menus.map((menuName) => getPhotoPath(getMenuPhotoId(id, menuName))),
      ...buildLocationFields(definition),
      ...(!definition.isUnclaimed && buildClaimedFields(definition, index)),
      ...buildLiveFields(definition, nowMs),
      ...deriveUpcomingFields(items, nowMs),
      createdAt: new Date(nowMs - LISTING_AGE_DAYS * DAY_MS),
    },
    nowMs,
  );
}

export function buildDemoBusinessStats(business, follows, nowMs) {
  const isLive = business.liveUntil !== null;
  const earlierMessages = EARLIER_LIVE_MESSAGES[business.id] ?? [];
  return {
    id: business.id,
    followerCount: follows.filter(({ businessId }) => businessId === business.id).length,
    goLiveDate: getServiceDate(nowMs, business.timezone),
    goLiveCount: isLive ? 1 : 0,
    recentMessages: isLive ? [business.liveMessage, ...earlierMessages] : earlierMessages,
    lastAlertAt: null,
  };
}
