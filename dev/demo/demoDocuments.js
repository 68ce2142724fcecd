import { deriveFutureEvents, deriveMapEntries } from '../fixtures/documentModels.js';
import { BUSINESS_DEFINITIONS } from './businesses/index.js';
import { buildDemoBusiness, buildDemoBusinessStats } from './demoBusinesses.js';
import { buildDemoItems } from './demoItems.js';
import { buildMemberDocuments } from './demoMembers.js';
import { buildModerationDocuments } from './demoModeration.js';
import { DEMO_CITY } from './geography/demoCity.js';

/** Returns the demo city at `nowMs` as lists of documents by collection name. Each document has its `id`. */
export function buildDemoDocuments(nowMs) {
  const itemSets = BUSINESS_DEFINITIONS.map((definition) => buildDemoItems(definition, DEMO_CITY.timezone, nowMs));
  const businesses = BUSINESS_DEFINITIONS.map((definition, index) =>
    buildDemoBusiness(definition, { index, items: itemSets[index], nowMs }),
  );
  const specials = itemSets.flatMap((items) => items.specials);
  const events = itemSets.flatMap((items) => items.events);
  const memberDocuments = buildMemberDocuments({ businesses, events }, nowMs);
  return {
    cities: [DEMO_CITY],
    businesses,
    mapEntries: deriveMapEntries(businesses),
    futureEvents: businesses.map(({ id }, index) => deriveFutureEvents(id, itemSets[index].events, nowMs)),
    businessStats: businesses
      .filter(({ claimed }) => claimed)
      .map((business) => buildDemoBusinessStats(business, memberDocuments.follows, nowMs)),
    specials,
    events,
    popups: itemSets.flatMap((items) => items.popups),
    ...memberDocuments,
    ...buildModerationDocuments({ businesses, specials }, nowMs),
  };
}
