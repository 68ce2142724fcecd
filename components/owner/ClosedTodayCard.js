import { StyleSheet } from 'react-native';
import { useNowMs } from '../../contexts/ClockContext';
import { getServiceDate } from '../../functions/shared/cityTime';
import { useSetClosedDate } from '../../hooks/useBusinessWrites';
import useIsOnline from '../../hooks/useIsOnline';
import useToast from '../../hooks/useToast';
import { getErrorMessage } from '../../utils/errors';
import Card from '../ui/Card';
import InlineError from '../ui/InlineError';
import SwitchRow from '../ui/SwitchRow';

export default function ClosedTodayCard({ business }) {
  const nowMs = useNowMs();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { mutate, error } = useSetClosedDate(business);
  const today = getServiceDate(nowMs, business.timezone);
  const isClosedToday = business.closedDates.includes(today);

  function setClosedToday(isClosed) {
    const undoClosure = () => mutate({ date: today, isClosed: false });
    const offerUndo = () => showToast('Marked closed for today', { actionLabel: 'Undo', onAction: undoClosure });
    mutate({ date: today, isClosed }, { onSuccess: isClosed ? offerUndo : undefined });
  }

  return (
    <Card isList>
      <SwitchRow
        icon="lock-closed"
        iconColor={isClosedToday ? 'error' : 'link'}
        title="Closed today"
        subtitle={isClosedToday ? 'Back to your usual hours tomorrow' : 'Takes you off the map for the day'}
        value={isClosedToday}
        isDisabled={!isOnline}
        onChange={setClosedToday}
      />
      <InlineError message={getErrorMessage(error)} style={styles.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  error: { marginBottom: 8 },
});
