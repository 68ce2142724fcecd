import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SCREEN_PADDING } from '../../constants/layout';
import ColumnRow from '../ui/ColumnRow';
import EmptyState from '../ui/EmptyState';
import ErrorState from '../ui/ErrorState';
import IconButton from '../ui/IconButton';
import Screen from '../ui/Screen';
import Skeleton from '../ui/Skeleton';
import SkeletonRows from '../ui/SkeletonRows';

function CoverSkeleton() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <Skeleton height="36%" radius={0} style={styles.hero} />
      <IconButton
        variant="raised"
        icon="chevron-back"
        label="Back"
        onPress={navigation.goBack}
        style={[styles.backButton, { top: insets.top + 6 }]}
      />
      <View style={styles.content}>
        <ColumnRow>
          <Skeleton height={50} radius={RADIUS.medium} />
          <Skeleton height={50} radius={RADIUS.medium} />
        </ColumnRow>
        <Skeleton width="45%" height={20} />
        <SkeletonRows hasCards rowCount={3} />
      </View>
    </View>
  );
}

/** Renders `children(data)` once `query` has data, and a whole screen titled `title` for its other states. */
export default function CoverQueryView({ query, title, unavailableMessage, children }) {
  const navigation = useNavigation();
  if (query.data) return children(query.data);
  if (query.data === undefined && query.isLoading) return <CoverSkeleton />;
  return (
    <Screen title={title}>
      {query.data === null ? (
        <EmptyState
          icon="moon"
          title="No longer available"
          message={unavailableMessage}
          action={{ label: 'See what’s on', icon: 'map', onPress: () => navigation.popTo('Tabs', { screen: 'Map' }) }}
        />
      ) : (
        <ErrorState onRetry={query.retry} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hero: { borderBottomLeftRadius: RADIUS.sheet, borderBottomRightRadius: RADIUS.sheet },
  backButton: { position: 'absolute', left: SCREEN_PADDING },
  content: { padding: SCREEN_PADDING, gap: 20 },
});
