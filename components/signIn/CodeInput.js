import { createElement, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { SIGN_IN_CODE } from '../../functions/shared/schemas/signIn';
import AppText from '../ui/AppText';
import { getFieldBoxStyle } from '../ui/fieldBoxStyle';
import { TextInputContext } from '../ui/TextInputContext';

const DIGIT_INDEXES = Array.from({ length: SIGN_IN_CODE.digitCount }, (_, index) => index);

/**
 * One native input over a box per digit, so that autofill, paste and screen readers see a single
 * field. It has no `maxLength`, which would cut pasted text before its spaces are removed.
 */
export default function CodeInput({ value, hasError, onChange, onSubmit }) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {DIGIT_INDEXES.map((index) => (
          <View
            key={index}
            style={[
              getFieldBoxStyle(colors, { hasError }),
              styles.box,
              isFocused &&
                index === value.length && { borderWidth: 2, borderColor: colors[hasError ? 'error' : 'link'] },
            ]}
          >
            <AppText variant="title" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {value[index]}
            </AppText>
          </View>
        ))}
      </View>
      {createElement(use(TextInputContext), {
        'aria-label': 'Sign-in code',
        value,
        onChangeText: (text) => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE.digitCount)),
        onSubmitEditing: onSubmit,
        onFocus: () => setIsFocused(true),
        onBlur: () => setIsFocused(false),
        autoFocus: true,
        autoComplete: 'one-time-code',
        inputMode: 'numeric',
        caretHidden: true,
        keyboardAppearance: isDark ? 'dark' : 'light',
        style: [StyleSheet.absoluteFill, styles.input],
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    minHeight: 60,
    paddingHorizontal: 0,
    paddingVertical: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // iOS delivers no touches to a view with an opacity of 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
});
