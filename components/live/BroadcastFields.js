import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
// On Android, the sheet's pan gesture cancels the scrolling of React Native's own ScrollView.
import { ScrollView } from 'react-native-gesture-handler';
import { MINUTE_MS } from '../../functions/shared/durations';
import { formatDuration, formatTime } from '../../functions/shared/formatting';
import { MAX_TEXT_LENGTH } from '../../functions/shared/limits';
import Chip from '../ui/Chip';
import DurationField from '../ui/DurationField';
import FormTextField from '../ui/FormTextField';

const DURATION_OPTIONS = [30, 60, 120, 180, 240].map((value) => ({ value, label: formatDuration(value) }));

/** `fromMs` is the instant that the chosen duration is added to. */
export default function BroadcastFields({ form, recentMessages, fromMs, timezone, isExtension }) {
  const { field: duration } = useController({ control: form.control, name: 'durationMinutes' });

  return (
    <>
      <FormTextField
        control={form.control}
        name="message"
        label={isExtension ? 'New message (optional)' : 'Message'}
        placeholder={isExtension ? 'Leave empty to keep yours' : 'What’s happening right now?'}
        characterLimit={MAX_TEXT_LENGTH.liveMessage}
        multiline
        inputStyle={isExtension && styles.optionalMessage}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
      />
      {recentMessages.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.recents}
          contentContainerStyle={styles.recentsContent}
        >
          {recentMessages.map((message) => (
            <Chip
              key={message}
              icon="time-outline"
              label={message}
              accessibilityHint="Uses this recent message"
              onPress={() => form.setValue('message', message, { shouldValidate: true })}
              style={styles.chip}
            />
          ))}
        </ScrollView>
      )}
      <DurationField
        label={isExtension ? 'Extend by' : 'How long'}
        endTime={formatTime(fromMs + duration.value * MINUTE_MS, timezone)}
        options={DURATION_OPTIONS}
        value={duration.value}
        onChange={duration.onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  optionalMessage: { minHeight: 68 },
  recents: { marginHorizontal: -20, marginVertical: -8, flexGrow: 0 },
  recentsContent: { paddingHorizontal: 20, paddingVertical: 4, gap: 8 },
  chip: { maxWidth: 220 },
});
