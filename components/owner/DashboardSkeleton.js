import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import Skeleton from '../ui/Skeleton';

const TILE_ROW_COUNT = 3;

export default function DashboardSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.column}>
      <Skeleton height={156} radius={RADIUS.large} />
      <Skeleton width="30%" height={20} style={styles.heading} />
      {Array.from({ length: TILE_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width="48.5%" height={64} radius={RADIUS.medium} />
          <Skeleton width="48.5%" height={64} radius={RADIUS.medium} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 10 },
  heading: { marginTop: 14 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
