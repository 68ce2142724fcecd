import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSignOut } from '../../hooks/useAccount';
import { getErrorMessage } from '../../utils/errors';
import Button from '../ui/Button';
import InlineError from '../ui/InlineError';

export default function AccountActions() {
  const navigation = useNavigation();
  const signOut = useSignOut();
  return (
    <View style={styles.actions}>
      <InlineError message={getErrorMessage(signOut.error)} />
      <Button
        variant="secondary"
        icon="log-out-outline"
        label="Sign out"
        isLoading={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
      <Button variant="dangerText" label="Delete account" onPress={() => navigation.navigate('DeleteAccount')} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 8 },
});
