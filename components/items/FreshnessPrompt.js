import { useNowMs } from '../../contexts/ClockContext';
import { formatAge, formatSpecialSchedule, joinDetails } from '../../functions/shared/formatting';
import { isConfirmationDue } from '../../utils/todayItems';
import PromptCard from './PromptCard';

/** Asks about one unconfirmed special at a time, so that a long list does not bury the dashboard. */
export default function FreshnessPrompt({ specials, business, actions, onEdit }) {
  const nowMs = useNowMs();
  const special = specials.find((candidate) => isConfirmationDue(candidate, nowMs, business.timezone));
  if (!special) return null;
  return (
    <PromptCard
      icon="help-circle"
      title="Still correct?"
      message={`${special.title}: ${special.deal}`}
      detail={joinDetails(formatSpecialSchedule(special), `Confirmed ${formatAge(special.confirmedAtMs, nowMs)}`)}
      otherAction={{ label: 'Update it', onPress: () => onEdit(special) }}
      acceptAction={{ label: 'Yes, it is', icon: 'checkmark', onPress: () => actions.confirmSpecial(special) }}
    />
  );
}
