import { Share } from 'react-native';
import { formatDate, getServiceDate } from '../functions/shared/cityTime';
import { describeBusiness, describeEvent, getEventHeadline } from '../functions/shared/descriptions';
import { formatCover, formatTimeRange, joinDetails } from '../functions/shared/formatting';
import { getBusinessLink, getEventLink } from '../functions/shared/links';
import { getEventLocation } from './businessLocation';

// Android ignores Share's `url`, so the link is part of the message on both platforms.
function shareParagraphs(paragraphs) {
  const message = paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n');
  return Share.share({ message });
}

export function shareBusiness({ business, webBaseUrl }) {
  return shareParagraphs([
    [business.name, describeBusiness(business), business.address, getBusinessLink(webBaseUrl, business.id)],
  ]);
}

export function shareEvent({ event, business, webBaseUrl }) {
  return shareParagraphs([
    [
      getEventHeadline(event, business.name),
      describeEvent(event, business.timezone),
      getEventLocation(event, business)?.label,
      getEventLink(webBaseUrl, event.id),
    ],
  ]);
}

/** `savedEvents` is a non-empty list of one service day's saved events, in start order. */
export function shareScheduleDay({ savedEvents, webBaseUrl }) {
  const [{ startMs, timezone }] = savedEvents;
  return shareParagraphs([
    [`My plans for ${formatDate(getServiceDate(startMs, timezone), 'dddd, MMM D')}`],
    ...savedEvents.map((savedEvent) => [
      getEventHeadline(savedEvent, savedEvent.businessName),
      joinDetails(formatTimeRange(savedEvent, savedEvent.timezone), formatCover(savedEvent.cover)),
      getEventLink(webBaseUrl, savedEvent.eventId),
    ]),
  ]);
}
