import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useUserId } from '../hooks/useSession';
import Button from './ui/Button';
import EmptyState from './ui/EmptyState';

/** An empty tab that leads to the map. A guest also gets `signInLabel`, for a list kept in their account. */
export default function MemberListEmptyState({ signInLabel, ...emptyStateProps }) {
  const navigation = useNavigation();
  const isGuest = useUserId() === null;
  return (
    <View style={styles.container}>
      <EmptyState
        {...emptyStateProps}
        action={{ label: 'See what’s on', icon: 'map', onPress: () => navigation.navigate('Map') }}
        style={styles.emptyState}
      />
      {isGuest && <Button variant="text" label={signInLabel} onPress={() => navigation.navigate('SignIn')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  emptyState: { flexGrow: 0, paddingTop: 0, paddingHorizontal: 4, paddingBottom: 8 },
});
