import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import Skeleton from './Skeleton';

export default function SkeletonRows({ rowCount = 4, style }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={[styles.list, style]}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={64} height={64} radius={RADIUS.medium} />
          <View style={styles.lines}>
            <Skeleton width="60%" height={16} />
            <Skeleton width="85%" height={12} />
            <Skeleton width="35%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  lines: { flex: 1, gap: 8 },
});
