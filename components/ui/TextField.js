import { createElement, use, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { countCharacters } from '../../functions/shared/schemas/fields';
import AppText from './AppText';
import Field from './Field';
import { getFieldBoxStyle } from './fieldBoxStyle';
import { TextInputContext } from './TextInputContext';

/**
 * `characterLimit` shows a counter. It does not set the native `maxLength`, which counts UTF-16
 * units and silently cuts pasted text.
 */
export default function TextField({
  label,
  hint,
  error,
  characterLimit,
  value,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(value.trim());

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  const counter = characterLimit && (
    <AppText variant="detail" color={characterCount > characterLimit ? 'error' : 'textMuted'}>
      {characterCount} / {characterLimit}
    </AppText>
  );

  return (
    <Field label={label} hint={hint} error={error} accessory={counter} style={style}>
      {createElement(use(TextInputContext), {
        'aria-label': label,
        value,
        onFocus: () => setIsFocused(true),
        onBlur: handleBlur,
        keyboardAppearance: isDark ? 'dark' : 'light',
        placeholderTextColor: colors.textMuted,
        style: [
          getFieldBoxStyle(colors, { hasError: Boolean(error), isFocused }),
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
          inputStyle,
        ],
        ...inputProps,
      })}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: 16 },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
