import { describeBusiness, describeEvent, describeOccurrence, getEventHeadline } from '../../shared/descriptions.js';
import { formatSpecialSchedule, joinDetails } from '../../shared/formatting.js';
import { EVENT_TYPE_LABELS } from '../../shared/labels.js';
import { getBusinessLink, getEventLink } from '../../shared/links.js';
import { isOnClosedDate } from '../../shared/occurrences.js';
import { resolvePhotoUrl } from '../../shared/photoUrls.js';
import { groupBySeries } from '../../shared/series.js';
import { findCurrentOrNextOccurrence } from '../../shared/specials.js';
import { html } from './html.js';

// With the path's own slash, links read flambeau://business/…
const APP_BASE_URL = 'flambeau:/';
const MAX_ROW_COUNT = 5;

export const UNAVAILABLE_PAGE = {
  title: 'No longer available',
  bodyHtml: html`<h1>No longer available</h1>
    <p class="muted">This place or event was removed, or the link is incomplete.</p>
    <a class="button" href="${APP_BASE_URL}/">See what’s on in Flambeau</a>`,
};

function renderSection(title, items, renderRow) {
  const rows = items.slice(0, MAX_ROW_COUNT).map((item) => html`<li>${renderRow(item)}</li>`);
  return (
    rows.length > 0 &&
    html`<h2>${title}</h2>
      <ul class="rows">
        ${rows}
      </ul>`
  );
}

function renderItems(business, { webBaseUrl, nowMs }) {
  const { timezone, upcomingItems } = business;
  const selectNext = (items) =>
    groupBySeries(items.filter((item) => item.endMs > nowMs && !isOnClosedDate(business, item, timezone))).map(
      ([item]) => item,
    );
  return [
    renderSection(
      'Where to find us',
      selectNext(upcomingItems.popups),
      (popup) => html`<b>${popup.label}</b><small>${describeOccurrence(popup, timezone)}</small>`,
    ),
    renderSection(
      'Specials',
      upcomingItems.specials.filter((special) => findCurrentOrNextOccurrence(special, nowMs, timezone)),
      (special) => html`<b>${special.title}</b>${special.deal}<small>${formatSpecialSchedule(special)}</small>`,
    ),
    renderSection(
      'Upcoming events',
      selectNext(upcomingItems.events),
      (event) =>
        html`<a href="${getEventLink(webBaseUrl, event.id)}">${event.title}</a
          ><small>${describeEvent(event, timezone)}</small>`,
    ),
  ];
}

/** Returns the content for `sendPage`. `context` is `{ webBaseUrl, nowMs }`. */
export function buildBusinessPage(business, context) {
  const [photoPath] = business.photoUrls;
  const description = joinDetails(describeBusiness(business), business.address);
  return {
    title: business.name,
    description,
    imageUrl: photoPath && resolvePhotoUrl(context.webBaseUrl, photoPath),
    url: getBusinessLink(context.webBaseUrl, business.id),
    bodyHtml: html`<h1>${business.name}</h1>
      <p class="muted">${description}</p>
      <a class="button" href="${getBusinessLink(APP_BASE_URL, business.id)}">Open in Flambeau</a>
      ${renderItems(business, context)}`,
  };
}

function getEventNotice(event, business, nowMs) {
  if (event.status === 'cancelled') return 'This event was cancelled.';
  if (event.endMs <= nowMs) return 'This event has ended.';
  return isOnClosedDate(business, event, business.timezone) ? `${business.name} is closed that day.` : null;
}

export function buildEventPage(event, business, { webBaseUrl, nowMs }) {
  const photoPath = event.photoUrl ?? business.photoUrls[0];
  const description = describeEvent(event, business.timezone);
  const notice = getEventNotice(event, business, nowMs);
  return {
    title: getEventHeadline(event, business.name),
    description,
    imageUrl: photoPath && resolvePhotoUrl(webBaseUrl, photoPath),
    url: getEventLink(webBaseUrl, event.id),
    bodyHtml: html`<h1>${event.title}</h1>
      <p class="muted">${joinDetails(EVENT_TYPE_LABELS[event.type], description)}</p>
      ${notice && html`<p class="alert">${notice}</p>`}
      <p>
        <a href="${getBusinessLink(webBaseUrl, business.id)}">${business.name}</a><br />
        ${event.locationLabel ?? business.address}
      </p>
      ${event.description && html`<p class="multiline">${event.description}</p>`}
      <a class="button" href="${getEventLink(APP_BASE_URL, event.id)}">Open in Flambeau</a>`,
  };
}
