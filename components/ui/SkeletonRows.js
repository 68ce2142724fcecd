import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import Card from './Card';
import Skeleton from './Skeleton';

/** `hasCards` is for a list that shows each row on its own Card. */
export default function SkeletonRows({ rowCount = 4, hasCards, style }) {
  const Row = hasCards ? Card : View;
  return (
    <View accessible role="progressbar" aria-label="Loading" style={[styles.list, style]}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} style={[styles.row, hasCards && styles.card]}>
          <Skeleton width={64} height={64} radius={RADIUS.medium} />
          <View style={styles.lines}>
            <Skeleton width="60%" height={16} />
            <Skeleton width="85%" height={12} />
            <Skeleton width="35%" height={12} />
          </View>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  card: { padding: 12 },
  lines: { flex: 1, gap: 8 },
});
