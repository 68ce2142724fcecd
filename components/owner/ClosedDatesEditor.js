import { useState } from 'react';
import { useNowMs } from '../../contexts/ClockContext';
import { addDays, countDaysBetween, formatDate, getServiceDate } from '../../functions/shared/cityTime';
import { useSetClosedDate } from '../../hooks/useBusinessWrites';
import useIsOnline from '../../hooks/useIsOnline';
import { canAddFutureClosedDate, listUpcomingClosedDates } from '../../utils/closedDates';
import { getErrorMessage } from '../../utils/errors';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import DateTile from '../ui/DateTile';
import DateTimeDialog from '../ui/DateTimeDialog';
import EmptyState from '../ui/EmptyState';
import IconButton from '../ui/IconButton';
import InlineError from '../ui/InlineError';
import ListRow from '../ui/ListRow';
import Screen from '../ui/Screen';
import SubmitButton from '../ui/SubmitButton';

const MAX_DAYS_AHEAD = 365;

function formatDaysAhead(dayCount) {
  return ['Today', 'Tomorrow'][dayCount] ?? `In ${dayCount} days`;
}

export default function ClosedDatesEditor({ business }) {
  const nowMs = useNowMs();
  const isOnline = useIsOnline();
  const addMutation = useSetClosedDate(business);
  const removeMutation = useSetClosedDate(business);
  const [isPicking, setIsPicking] = useState(false);
  const today = getServiceDate(nowMs, business.timezone);
  const dates = listUpcomingClosedDates(business, nowMs);
  const canAddDate = canAddFutureClosedDate(business, nowMs);

  function addDate(date) {
    setIsPicking(false);
    addMutation.mutate({ date, isClosed: true });
  }

  function renderDate(date) {
    const title = formatDate(date, 'dddd, MMM D');
    const removeButton = (
      <IconButton
        icon="trash-outline"
        label={`Remove ${title}`}
        color="textMuted"
        isDisabled={!isOnline}
        onPress={() => removeMutation.mutate({ date, isClosed: false })}
      />
    );
    return (
      <ListRow
        key={date}
        leading={<DateTile date={date} isSelected={date === today} />}
        title={title}
        subtitle={formatDaysAhead(countDaysBetween(today, date))}
        accessory={removeButton}
      />
    );
  }

  const footer = (
    <>
      <InlineError message={getErrorMessage(removeMutation.error)} />
      {!canAddDate && (
        <InlineError
          icon="information-circle"
          color="textMuted"
          message="This list is full. Remove a date to add another."
        />
      )}
      <SubmitButton
        mutation={addMutation}
        icon="add"
        label="Add a closed date"
        isDisabled={!canAddDate}
        onPress={() => setIsPicking(true)}
      />
    </>
  );

  return (
    <Screen title="Closed dates" overline={business.name} footer={footer}>
      {dates.length > 0 ? (
        <>
          <AppText color="textMuted">
            On these days your page says you’re closed, from 4 AM until 4 AM the next morning.
          </AppText>
          <Card isList>{dates.map(renderDate)}</Card>
        </>
      ) : (
        <EmptyState
          icon="calendar-clear"
          hasMarkers={false}
          title="No closed dates"
          message="Add holidays and private parties, so nobody shows up to a locked door."
        />
      )}
      {isPicking && (
        <DateTimeDialog
          title="Closed on"
          mode="date"
          value={addDays(today, 1)}
          minDate={today}
          maxDate={addDays(today, MAX_DAYS_AHEAD)}
          onPick={addDate}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
