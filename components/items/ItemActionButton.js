import { useNowMs } from '../../contexts/ClockContext';
import { getServiceDate } from '../../functions/shared/cityTime';
import { isSoldOut } from '../../functions/shared/occurrences';
import { isActive } from '../../functions/shared/timeWindows';
import useIsOnline from '../../hooks/useIsOnline';
import { findTodayOccurrence } from '../../utils/todayItems';
import Button from '../ui/Button';

// Each returns the Button props of an item's one-tap action, or null if it has none at `nowMs`.

function getSpecialAction({ item, actions, nowMs, business: { timezone, closedDates } }) {
  const occurrence = findTodayOccurrence(item, nowMs, timezone);
  if (!occurrence) return null;
  const serviceDate = getServiceDate(occurrence.startMs, timezone);
  if (closedDates.includes(serviceDate)) return null;
  return isSoldOut(item, occurrence, timezone)
    ? { label: 'Undo', 'aria-label': `Undo sold out: ${item.title}`, onPress: () => actions.setSoldOutDate(item, null) }
    : {
        label: 'Sold out',
        'aria-label': `Sold out: ${item.title}`,
        onPress: () => actions.setSoldOutDate(item, serviceDate),
      };
}

function getEventAction({ item, actions }) {
  return item.status === 'cancelled'
    ? {
        label: 'Undo',
        'aria-label': `Undo cancel: ${item.title}`,
        onPress: () => actions.setEventStatus(item, 'scheduled'),
      }
    : {
        label: 'Cancel',
        'aria-label': `Cancel: ${item.title}`,
        onPress: () => actions.setEventStatus(item, 'cancelled'),
      };
}

function getPopupAction({ item, actions, nowMs }) {
  if (!isActive(item, nowMs)) return null;
  return { label: 'Leave', 'aria-label': `Leave early: ${item.label}`, onPress: () => actions.endPopup(item) };
}

const ACTION_GETTERS = { specials: getSpecialAction, events: getEventAction, popups: getPopupAction };

/** "Sold out", "Cancel" or "Leave". `actions` comes from `useItemActions`. */
export default function ItemActionButton({ collectionName, item, business, actions }) {
  const nowMs = useNowMs();
  const isOnline = useIsOnline();
  const action = !item.hidden && ACTION_GETTERS[collectionName]({ item, actions, nowMs, business });
  return action ? <Button isCompact variant="secondary" isDisabled={!isOnline} {...action} /> : null;
}
