import { StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import AppText from '../ui/AppText';
import Gradient from '../ui/Gradient';
import Icon from '../ui/Icon';

const SIZE = 52;

/** Shows the first letter of `name`, or an icon when it has none. */
export default function Avatar({ name }) {
  const { colors } = useTheme();
  const initial = name?.match(/\p{L}/u)?.[0].toUpperCase();
  return (
    <Gradient aria-hidden colors={colors.brandGradient} style={styles.avatar}>
      {initial ? (
        <AppText variant="sheetTitle" color="onBrand" allowFontScaling={false}>
          {initial}
        </AppText>
      ) : (
        <Icon name="person" size={24} color="onBrand" />
      )}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  avatar: { width: SIZE, height: SIZE, borderRadius: SIZE / 2, alignItems: 'center', justifyContent: 'center' },
});
