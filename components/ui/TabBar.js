import { StyleSheet, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, RADIUS, SCREEN_PADDING, TAB_BAR_HEIGHT } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import useIsNarrowScreen from '../../hooks/useIsNarrowScreen';
import useTabBarInset from '../../hooks/useTabBarInset';
import { playSelectionHaptic } from '../../utils/haptics';
import AppText from './AppText';
import Icon from './Icon';
import { getRaisedStyle } from './raisedStyle';
import Touchable from './Touchable';

/** The floating pill. `tabs` is `[{ key, label, icon, isSelected, onPress }]`. `centerAction` sits between them. */
export default function TabBar({ tabs, centerAction }) {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const bottom = useTabBarInset() - TAB_BAR_HEIGHT;
  const middleIndex = tabs.length / 2;

  function renderTab({ key, label, icon, isSelected, onPress }) {
    const color = isSelected ? 'link' : 'textMuted';
    const handlePress = () => {
      playSelectionHaptic();
      onPress();
    };
    return (
      <Touchable
        key={key}
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        onPress={handlePress}
        style={styles.tab}
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
        <AppText
          variant="caption"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={isNarrow && styles.narrowLabel}
        >
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="tablist" style={[styles.bar, getRaisedStyle(colors), { bottom }]}>
      {tabs.slice(0, middleIndex).map(renderTab)}
      {centerAction}
      {tabs.slice(middleIndex).map(renderTab)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    height: TAB_BAR_HEIGHT,
    paddingHorizontal: 4,
    borderRadius: RADIUS.sheet,
    flexDirection: 'row',
  },
  tab: { flex: 1, paddingHorizontal: 2, alignItems: 'center', justifyContent: 'center', gap: 4 },
  narrowLabel: { fontSize: 11 },
});
