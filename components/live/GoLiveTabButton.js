import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { LIVE_ICON } from '../../constants/categories';
import { useNowMs } from '../../contexts/ClockContext';
import { useTheme } from '../../contexts/ThemeContext';
import { isBusinessLive } from '../../functions/shared/businesses';
import { useOwnedBusinesses } from '../../hooks/useBusinesses';
import useIsNarrowScreen from '../../hooks/useIsNarrowScreen';
import Gradient from '../ui/Gradient';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

const SIZE = 66;
// Leaves 56 points for each tab in a window of 320.
const NARROW_SIZE = 56;

/** The tab bar's raised center action, for owners only. It glows while one of their businesses is live. */
export default function GoLiveTabButton({ businessId }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const isNarrow = useIsNarrowScreen();
  const businesses = useOwnedBusinesses().data ?? [];
  if (businesses.length === 0) return null;

  const isLive = businesses.some((business) => isBusinessLive(business, nowMs));
  const ringStyle = isLive
    ? { backgroundColor: colors.glow, boxShadow: `0 0 16px ${colors.glow}` }
    : { backgroundColor: colors.background };
  return (
    <Touchable
      aria-label={isLive ? 'Manage your broadcast' : 'Go Live'}
      onPress={() => navigation.navigate('GoLive', { businessId })}
      style={[styles.ring, isNarrow && styles.narrowRing, ringStyle]}
    >
      <Gradient colors={colors.liveGradient} style={styles.button}>
        <Icon name={LIVE_ICON} size={26} color="onBrand" />
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, marginTop: -18, padding: 5, borderRadius: SIZE / 2 },
  narrowRing: { width: NARROW_SIZE, height: NARROW_SIZE, marginTop: -14, padding: 4 },
  button: { flex: 1, borderRadius: SIZE / 2, alignItems: 'center', justifyContent: 'center' },
});
