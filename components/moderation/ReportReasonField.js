import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { BUSINESS_ONLY_REPORT_REASONS, REPORT_REASON_LABELS } from '../../constants/moderation';
import { REPORT_REASONS } from '../../functions/shared/moderation';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import InlineError from '../ui/InlineError';
import Touchable from '../ui/Touchable';

export default function ReportReasonField({ control, targetType }) {
  const { field, fieldState } = useController({ control, name: 'reason' });
  const reasons = REPORT_REASONS.filter(
    (reason) => targetType === 'business' || !BUSINESS_ONLY_REPORT_REASONS.includes(reason),
  );

  function renderReason(reason) {
    const isSelected = reason === field.value;
    return (
      <Touchable
        key={reason}
        role="radio"
        aria-checked={isSelected}
        onPress={() => field.onChange(reason)}
        style={styles.option}
      >
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          color={isSelected ? 'link' : 'textMuted'}
          size={22}
        />
        <AppText variant={isSelected ? 'rowTitle' : 'paragraph'} style={styles.label}>
          {REPORT_REASON_LABELS[reason]}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label="What’s wrong?">
      {reasons.map(renderReason)}
      <InlineError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});
