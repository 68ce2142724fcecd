import { StyleSheet, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { formatDate } from '../../functions/shared/cityTime';
import AppText from './AppText';

/** Shows the weekday and day of a 'YYYY-MM-DD' `date`. */
export default function DateTile({ date, isSelected, style, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: isSelected ? colors.brand : colors.surfaceTinted }, style]}>
      <AppText
        variant="overline"
        color={isSelected ? 'onBrand' : 'link'}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {formatDate(date, 'ddd')}
      </AppText>
      <AppText
        variant="sheetTitle"
        color={isSelected ? 'onBrand' : 'text'}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {formatDate(date, 'D')}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 50,
    minHeight: 52,
    padding: 4,
    borderRadius: RADIUS.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
