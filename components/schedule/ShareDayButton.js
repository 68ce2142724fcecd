import { useDependencies } from '../../contexts/DependenciesContext';
import useToast from '../../hooks/useToast';
import { formatDayTitle } from '../../utils/savedEventDays';
import { shareScheduleDay } from '../../utils/sharing';
import IconButton from '../ui/IconButton';

export default function ShareDayButton({ day: { date, savedEvents } }) {
  const { config } = useDependencies();
  const showToast = useToast();

  function shareDay() {
    shareScheduleDay({ savedEvents, webBaseUrl: config.webBaseUrl }).catch(() =>
      showToast('We couldn’t open sharing', { isError: true }),
    );
  }

  return (
    <IconButton variant="translucent" icon="share-outline" label={`Share ${formatDayTitle(date)}`} onPress={shareDay} />
  );
}
