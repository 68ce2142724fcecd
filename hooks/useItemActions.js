import { useDependencies } from '../contexts/DependenciesContext';
import { formatCount } from '../functions/shared/formatting';
import { writeItems } from '../services/itemWriteService';
import { getErrorMessage } from '../utils/errors';
import { playSuccessHaptic } from '../utils/haptics';
import { planSeriesExtension } from '../utils/weeklySeries';
import useToast from './useToast';
import useWrite from './useWrite';

/**
 * The one-tap writes. Listeners show each at once and roll it back on a refusal. That can unmount
 * the row that was pressed, so the outcome goes to a toast.
 */
export default function useItemActions(business) {
  const { clock } = useDependencies();
  const showToast = useToast();
  const { mutate } = useWrite(
    (firebase, { collectionName, plan }) => writeItems(firebase, business, collectionName, plan),
    {
      onSuccess(result, { message, undo }) {
        playSuccessHaptic();
        if (message) showToast(message, undo && { actionLabel: 'Undo', onAction: undo });
      },
      onError: (error) => showToast(getErrorMessage(error), { isError: true }),
    },
  );

  function updateItem(collectionName, { id }, changes, feedback) {
    mutate({ collectionName, plan: { updates: [{ id, ...changes }] }, ...feedback });
  }

  return {
    setSoldOutDate: (special, soldOutDate) => updateItem('specials', special, { soldOutDate }),
    setEventStatus: (event, status) => updateItem('events', event, { status }),
    confirmSpecial: (special) =>
      updateItem('specials', special, { isConfirmed: true }, { message: `${special.title} confirmed` }),

    endPopup(popup) {
      const endMs = Math.max(clock.getNowMs(), popup.startMs + 1);
      const undo = () => updateItem('popups', popup, { endMs: popup.endMs });
      updateItem('popups', popup, { endMs }, { message: `You’ve left ${popup.label}`, undo });
    },

    extendSeries(collectionName, series) {
      const plan = planSeriesExtension(collectionName, series, business.timezone);
      mutate({ collectionName, plan, message: `Added ${formatCount(series.repeatCount, 'more week')}` });
    },
  };
}
