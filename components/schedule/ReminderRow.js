import { Linking, StyleSheet, View } from 'react-native';
import { useNowMs } from '../../contexts/ClockContext';
import { formatDayAndTime, formatDuration } from '../../functions/shared/formatting';
import useIsOnline from '../../hooks/useIsOnline';
import { useEventReminder } from '../../hooks/useReminders';
import { OFFLINE_MESSAGE, getErrorMessage } from '../../utils/errors';
import { getDefaultLeadMinutes, getReminderTimeMs, listLeadMinuteOptions } from '../../utils/reminders';
import Button from '../ui/Button';
import InlineError from '../ui/InlineError';
import SegmentedControl from '../ui/SegmentedControl';
import SwitchRow from '../ui/SwitchRow';

/** Renders nothing once it is too late for a reminder. */
export default function ReminderRow({ event, business }) {
  const nowMs = useNowMs();
  const isOnline = useIsOnline();
  const { leadMinutes, isSaved, isPermissionDenied, error, setLeadMinutes, turnOff } = useEventReminder(
    event,
    business,
  );
  const leadMinuteOptions = listLeadMinuteOptions(event, nowMs);
  if (leadMinuteOptions.length === 0) return null;

  const isOn = leadMinuteOptions.includes(leadMinutes);
  // A reminder is stored on the device, so only saving the event needs a connection.
  const isDisabled = !isOnline && !isSaved;

  function getSubtitle() {
    if (isOn) return formatDayAndTime(getReminderTimeMs(event, leadMinutes), nowMs, business.timezone);
    return isDisabled ? OFFLINE_MESSAGE : 'Get an alert before it starts';
  }

  return (
    <View>
      <SwitchRow
        icon="notifications"
        title="Remind me"
        subtitle={getSubtitle()}
        value={isOn}
        isDisabled={isDisabled}
        onChange={() => (isOn ? turnOff() : setLeadMinutes(getDefaultLeadMinutes(leadMinuteOptions)))}
      />
      {isOn && (
        <SegmentedControl
          label="How long before it starts"
          options={leadMinuteOptions.map((value) => ({ value, label: formatDuration(value) }))}
          value={leadMinutes}
          onChange={setLeadMinutes}
          style={styles.detail}
        />
      )}
      {isOn && isPermissionDenied && (
        <View style={styles.warning}>
          <InlineError
            message="Turn on notifications to get this reminder"
            color="warning"
            style={styles.warningText}
          />
          <Button isCompact variant="text" label="Settings" onPress={() => Linking.openSettings()} />
        </View>
      )}
      <InlineError message={getErrorMessage(error)} style={styles.detail} />
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { marginBottom: 8 },
  warning: { flexDirection: 'row', alignItems: 'center' },
  warningText: { flex: 1 },
});
