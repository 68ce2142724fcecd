import { isMobileBusiness } from '../functions/shared/businesses';
import { formatDate } from '../functions/shared/cityTime';
import { formatCount, formatWeekdays, joinDetails } from '../functions/shared/formatting';
import { MAX_PHOTO_COUNT } from '../functions/shared/limits';
import { getMenuLink, listPhotoPaths } from '../functions/shared/photoLists';
import { listUpcomingClosedDates } from './closedDates';
import { getBusinessStatus } from './statusLabels';

function summarizeHours(business, nowMs) {
  if (business.hours.length === 0) return 'Not listed';
  // A mobile business's status describes its stops instead of its hours.
  if (isMobileBusiness(business)) return formatWeekdays(business.hours.map(({ day }) => day));
  return getBusinessStatus(business, nowMs).label;
}

function summarizeMenu(business) {
  const pageCount = listPhotoPaths(business, 'menu').length;
  return joinDetails(pageCount > 0 && formatCount(pageCount, 'page'), getMenuLink(business) && 'PDF') || 'None yet';
}

function summarizeClosedDates(business, nowMs) {
  const [nextDate, ...laterDates] = listUpcomingClosedDates(business, nowMs);
  if (!nextDate) return 'Holidays and days off';
  const nextLabel = formatDate(nextDate, 'ddd, MMM D');
  return laterDates.length > 0 ? `${nextLabel} and ${laterDates.length} more` : nextLabel;
}

/** Returns the line under each of the dashboard's links. */
export function getDashboardSummaries(business, nowMs) {
  const { itemCounts, ownerIds, photoUrls } = business;
  return {
    specials: itemCounts.specials > 0 ? `${itemCounts.specials} posted` : 'None yet',
    events: itemCounts.events > 0 ? `${itemCounts.events} upcoming` : 'None planned',
    popups: itemCounts.popups > 0 ? `${itemCounts.popups} planned` : 'None planned',
    hours: summarizeHours(business, nowMs),
    photos: photoUrls.length > 0 ? `${photoUrls.length} of ${MAX_PHOTO_COUNT}` : 'None yet',
    menu: summarizeMenu(business),
    closedDates: summarizeClosedDates(business, nowMs),
    owners: ownerIds.length > 1 ? formatCount(ownerIds.length, 'owner') : 'Invite a partner or a manager',
  };
}
