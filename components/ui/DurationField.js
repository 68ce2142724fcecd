import AppText from './AppText';
import Field from './Field';
import SegmentedControl from './SegmentedControl';

/** A SegmentedControl of durations, with the formatted `endTime` that the selected one gives. */
export default function DurationField({ label, endTime, ...controlProps }) {
  const accessory = (
    <AppText variant="detail" color="textMuted">
      Until {endTime}
    </AppText>
  );
  return (
    <Field label={label} accessory={accessory}>
      <SegmentedControl label={label} {...controlProps} />
    </Field>
  );
}
