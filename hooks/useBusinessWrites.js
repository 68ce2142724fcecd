import { useNowMs } from '../contexts/ClockContext';
import { addClosedDate, removeClosedDate, saveBusinessProfile, saveHours } from '../services/businessWriteService';
import { setMenuLink } from '../services/photoService';
import { listPastClosedDates } from '../utils/closedDates';
import { playSuccessHaptic } from '../utils/haptics';
import { toHours } from '../utils/hoursForm';
import useToast from './useToast';
import useWrite from './useWrite';

function useSave(successMessage, write) {
  const showToast = useToast();
  return useWrite(write, {
    onSuccess() {
      playSuccessHaptic();
      showToast(successMessage);
    },
  });
}

export function useSaveBusinessProfile(business) {
  return useSave('Profile saved', (firebase, profile) => saveBusinessProfile(firebase, business, profile));
}

export function useSaveHours(businessId) {
  return useSave('Hours saved', (firebase, { days }) => saveHours(firebase, businessId, toHours(days)));
}

export function useSaveMenuLink(businessId) {
  return useSave('Menu saved', (firebase, { url }) => setMenuLink(firebase, { businessId, url }));
}

/** The mutation takes `{ date, isClosed }`. */
export function useSetClosedDate(business) {
  const nowMs = useNowMs();
  return useWrite((firebase, { date, isClosed }) =>
    isClosed
      ? addClosedDate(firebase, business.id, { date, pastDates: listPastClosedDates(business, nowMs) })
      : removeClosedDate(firebase, business.id, date),
  );
}
