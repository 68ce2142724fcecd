import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SCREEN_PADDING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import AppText from './AppText';
import FocusedStatusBar from './FocusedStatusBar';
import Gradient from './Gradient';
import Icon from './Icon';
import IconButton from './IconButton';
import Touchable from './Touchable';

const CARD_OVERLAP = 40;

/**
 * The violet header. `actions` are translucent IconButtons, `card` overlaps its lower edge, and
 * `titleAction` (`{ label, onPress }`) makes the title a menu button.
 */
export default function HeroHeader({ title, titleAction, overline, actions, card, hasBackButton, isCompact }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const Titles = titleAction ? Touchable : View;
  const padding = {
    paddingTop: insets.top + (isCompact ? 6 : 12),
    paddingBottom: (isCompact ? 14 : 18) + (card ? CARD_OVERLAP : 0),
  };

  return (
    <View style={styles.container}>
      <FocusedStatusBar />
      <Gradient colors={colors.brandGradient} style={[styles.header, padding]}>
        <View style={[styles.circle, styles.largeCircle]} />
        <View style={[styles.circle, styles.smallCircle]} />
        {hasBackButton && (
          <IconButton variant="translucent" icon="chevron-back" label="Back" onPress={navigation.goBack} />
        )}
        <Titles accessibilityHint={titleAction?.label} onPress={titleAction?.onPress} style={styles.titles}>
          {Boolean(overline) && (
            <AppText variant="detail" color="onBrand" numberOfLines={1} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {overline}
            </AppText>
          )}
          <View style={styles.titleRow}>
            <AppText
              style={styles.title}
              role="heading"
              variant={isCompact ? 'sheetTitle' : 'title'}
              color="onBrand"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {title}
            </AppText>
            {titleAction && <Icon name="chevron-down" size={18} color="onBrand" />}
          </View>
        </Titles>
        {actions}
      </Gradient>
      {card && <View style={styles.card}>{card}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { zIndex: 1 },
  header: {
    paddingHorizontal: 20,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    overflow: 'hidden',
  },
  circle: { position: 'absolute', borderRadius: RADIUS.pill, backgroundColor: 'rgba(255, 255, 255, 0.08)' },
  largeCircle: { width: 170, height: 170, top: -50, right: -40 },
  smallCircle: { width: 110, height: 110, bottom: -50, left: -40 },
  titles: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { flexShrink: 1 },
  card: { marginTop: -CARD_OVERLAP, marginHorizontal: SCREEN_PADDING },
});
