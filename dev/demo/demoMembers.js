import { getMemberDocumentId } from '../../functions/shared/documents.js';
import { DAY_MS } from '../../functions/shared/durations.js';
import { buildSavedEventCopy } from '../../functions/shared/savedEvents.js';
import { buildUserDocument } from '../../functions/shared/users.js';
import { convertDates } from '../fixtures/documentModels.js';
import { DEMO_ACCOUNTS } from './demoAccounts.js';
import { DEMO_CITY } from './geography/demoCity.js';

const FOLLOWED_BUSINESS_IDS = {
  'demo-member': [
    'demo-copper-pelican',
    'demo-roux-on-wheels',
    'demo-blue-heron-room',
    'demo-levee-yard',
    'demo-marlowe-coffee',
    'demo-bayou-boil-club',
  ],
  'demo-owner': ['demo-roux-on-wheels', 'demo-ivory-attic'],
  'demo-truck-owner': ['demo-copper-pelican'],
};

const SAVED_EVENT_TITLES = {
  'demo-member': ['Makers market', 'Brass band', 'Gulf Coast trivia', 'Crawfish boil', 'Know-it-all night'],
  'demo-owner': ['Gumbo and brass festival'],
};

function buildUser({ id, label }, nowMs) {
  return {
    id,
    ...buildUserDocument({ userId: id, homeCity: DEMO_CITY.id }, nowMs - 30 * DAY_MS),
    displayName: label,
    role: id === 'demo-moderator' ? 'moderator' : 'member',
  };
}

function listPairs(valuesByUserId) {
  return Object.entries(valuesByUserId).flatMap(([userId, values]) => values.map((value) => [userId, value]));
}

/** Returns the demo accounts' `{ users, follows, savedEvents }` documents. */
export function buildMemberDocuments({ businesses, events }, nowMs) {
  const createdAt = new Date(nowMs - DAY_MS);

  function buildFollow([userId, businessId]) {
    return { id: getMemberDocumentId(userId, businessId), userId, businessId, isMuted: false, createdAt };
  }

  function buildSavedEvent([userId, title]) {
    const event = events.find((candidate) => candidate.title === title);
    const business = businesses.find(({ id }) => id === event.businessId);
    const copy = buildSavedEventCopy(convertDates(event), business);
    return { id: getMemberDocumentId(userId, event.id), userId, eventId: event.id, createdAt, ...copy };
  }

  return {
    users: DEMO_ACCOUNTS.map((account) => buildUser(account, nowMs)),
    follows: listPairs(FOLLOWED_BUSINESS_IDS).map(buildFollow),
    savedEvents: listPairs(SAVED_EVENT_TITLES).map(buildSavedEvent),
  };
}
