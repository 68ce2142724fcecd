import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';

const TINT_ALPHA = '14';

/** Tells an owner why people cannot see `item`. Renders nothing for a visible one. */
export default function HiddenNotice({ item, style }) {
  const { colors } = useTheme();
  if (!item?.hidden) return null;
  return (
    <View accessible style={[styles.notice, { backgroundColor: `${colors.error}${TINT_ALPHA}` }, style]}>
      <Icon name="eye-off" size={18} color="error" />
      <View style={styles.text}>
        <AppText variant="status">
          {item.hiddenBy === 'business' ? 'Hidden with your listing' : 'Hidden by a moderator'}
        </AppText>
        {Boolean(item.hiddenReason) && <AppText variant="detail">{item.hiddenReason}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 12, borderRadius: RADIUS.small, flexDirection: 'row', gap: 10 },
  text: { flex: 1 },
});
