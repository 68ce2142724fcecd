import { LIVE_ICON, POPUP_ICON, SPECIAL_ICON } from './categories';

export const MAX_QUEUE_LENGTH = 100;
export const MAX_LOG_ENTRY_COUNT = 200;

export const TARGET_TYPES = {
  business: { label: 'Business', icon: 'storefront' },
  special: { label: 'Special', icon: SPECIAL_ICON },
  event: { label: 'Event', icon: 'calendar' },
  popup: { label: 'Pop-up location', icon: POPUP_ICON },
  photo: { label: 'Photo', icon: 'image' },
  live_message: { label: 'Live message', icon: LIVE_ICON },
};

export const REPORT_REASON_LABELS = {
  wrong_info: 'This is wrong or out of date',
  closed: 'It has closed for good',
  wrong_owner: 'It’s claimed by the wrong person',
  offensive: 'It’s offensive or unsafe',
  spam: 'It’s spam or a scam',
  other: 'Something else',
};

export const BUSINESS_ONLY_REPORT_REASONS = ['closed', 'wrong_owner'];
