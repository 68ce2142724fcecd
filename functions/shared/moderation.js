import { joinDetails } from './formatting.js';

export const REPORT_REASONS = ['wrong_info', 'closed', 'wrong_owner', 'offensive', 'spam', 'other'];
export const REPORTABLE_TYPES = ['business', 'special', 'event', 'photo', 'live_message'];
export const HIDEABLE_TYPES = ['business', 'special', 'event', 'popup', 'photo'];

export const ITEM_COLLECTION_BY_TYPE = { special: 'specials', event: 'events', popup: 'popups' };

const PHOTO_SUMMARIES = { gallery: 'Gallery photo', menu: 'Menu page', event: 'Event photo' };

/** A new listing is hidden without a reason until its claim is approved. A moderator always gives one. */
export function isAwaitingApproval(business) {
  return business.hidden && business.hiddenReason === null;
}

/** Returns the text by which a moderator recognizes the model `target`. */
export function summarizeTarget(targetType, target) {
  switch (targetType) {
    case 'business':
      return target.name;
    case 'live_message':
      return target.liveMessage;
    case 'photo':
      return PHOTO_SUMMARIES[target.purpose];
    default:
      return joinDetails(target.title ?? target.label, target.deal);
  }
}
