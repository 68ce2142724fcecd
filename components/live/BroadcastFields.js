import { useController } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { MINUTE_MS } from '../../functions/shared/durations';
import { formatDuration, formatTime } from '../../functions/shared/formatting';
import { MAX_TEXT_LENGTH } from '../../functions/shared/limits';
import AppText from '../ui/AppText';
import Chip from '../ui/Chip';
import Field from '../ui/Field';
import FormTextField from '../ui/FormTextField';
import SegmentedControl from '../ui/SegmentedControl';

const DURATION_OPTIONS = [30, 60, 120, 180, 240].map((value) => ({ value, label: formatDuration(value) }));

/** `fromMs` is the instant that the chosen duration is added to. */
export default function BroadcastFields({ form, recentMessages, fromMs, timezone, isExtension }) {
  const { field: duration } = useController({ control: form.control, name: 'durationMinutes' });
  const durationLabel = isExtension ? 'Extend by' : 'How long';

  return (
    <>
      <FormTextField
        control={form.control}
        name="message"
        label={isExtension ? 'New message (optional)' : 'Message'}
        placeholder={isExtension ? 'Leave empty to keep the current one' : 'What’s happening right now?'}
        characterLimit={MAX_TEXT_LENGTH.liveMessage}
        multiline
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
              onPress={() => form.setValue('message', message, { shouldValidate: true })}
              style={styles.chip}
            />
          ))}
        </ScrollView>
      )}
      <Field
        label={durationLabel}
        accessory={
          <AppText variant="detail" color="textMuted">
            Until {formatTime(fromMs + duration.value * MINUTE_MS, timezone)}
          </AppText>
        }
      >
        <SegmentedControl
          label={durationLabel}
          options={DURATION_OPTIONS}
          value={duration.value}
          onChange={duration.onChange}
        />
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  recents: { marginHorizontal: -20, marginVertical: -8, flexGrow: 0 },
  recentsContent: { paddingHorizontal: 20, paddingVertical: 4, gap: 8 },
  chip: { maxWidth: 220 },
});
