import { useRef } from 'react';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { MAX_TEXT_LENGTH } from '../../functions/shared/limits';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';

export default function SearchField({ label, value, onChangeText, isLoading, style, ...inputProps }) {
  const { colors, isDark } = useTheme();
  const inputRef = useRef(null);

  function clearText() {
    onChangeText('');
    inputRef.current.focus();
  }

  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.link }, style]}>
      <View style={styles.icon}>
        {isLoading ? <ActivityIndicator aria-hidden color={colors.link} /> : <Icon name="search" color="textMuted" />}
      </View>
      <TextInput
        ref={inputRef}
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        maxLength={MAX_TEXT_LENGTH.searchQuery}
        placeholderTextColor={colors.textMuted}
        style={[styles.input, { color: colors.text }]}
        {...inputProps}
      />
      {value !== '' && <IconButton icon="close-circle" label="Clear search" color="textMuted" onPress={clearText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 50,
    paddingLeft: 14,
    paddingRight: 4,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    flexDirection: 'row',
    alignItems: 'center',
  },
  icon: { width: 22, alignItems: 'center' },
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch', paddingHorizontal: 10, fontSize: 16 },
});
