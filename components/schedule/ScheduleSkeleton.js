import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import Skeleton from '../ui/Skeleton';

const ROW_COUNT = 4;

export default function ScheduleSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      <Skeleton width={110} height={20} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.times}>
            <Skeleton width={44} />
            <Skeleton width={60} height={12} />
          </View>
          <Skeleton width="auto" height={78} radius={RADIUS.medium} style={styles.card} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 8, paddingLeft: 4, gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center' },
  times: { width: 82, gap: 8 },
  card: { flex: 1 },
});
