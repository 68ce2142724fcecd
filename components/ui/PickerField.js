import { StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import AppText from './AppText';
import Field from './Field';
import { getFieldBoxStyle } from './fieldBoxStyle';
import Icon from './Icon';
import Touchable from './Touchable';

/** A field that shows `valueText` and opens a picker when pressed. */
export default function PickerField({
  label,
  accessibilityLabel = label,
  valueText,
  placeholder,
  icon,
  hasError,
  onPress,
  ...fieldProps
}) {
  const { colors } = useTheme();
  return (
    <Field label={label} {...fieldProps}>
      <Touchable
        aria-label={accessibilityLabel}
        aria-valuetext={valueText ?? placeholder}
        onPress={onPress}
        style={[getFieldBoxStyle(colors, { hasError: hasError || Boolean(fieldProps.error) }), styles.box]}
      >
        <Icon name={icon} size={18} color="link" />
        <AppText variant="paragraph" color={valueText ? 'text' : 'textMuted'} style={styles.value}>
          {valueText ?? placeholder}
        </AppText>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  value: { flex: 1 },
});
