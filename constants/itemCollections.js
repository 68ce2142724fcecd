import { POPUP_ICON, SPECIAL_ICON } from './categories';

/** How owners' screens name, picture and open each collection of items. */
export const ITEM_COLLECTION_DETAILS = {
  specials: {
    noun: 'special',
    name: 'Special',
    icon: SPECIAL_ICON,
    editorRoute: 'SpecialEditor',
    idParam: 'specialId',
  },
  events: { noun: 'event', name: 'Event', icon: 'calendar', editorRoute: 'EventEditor', idParam: 'eventId' },
  popups: { noun: 'stop', name: 'Stop', icon: POPUP_ICON, editorRoute: 'PopupEditor', idParam: 'popupId' },
};
