import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useEmail } from '../../hooks/useAccount';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import Skeleton from '../ui/Skeleton';
import Avatar from './Avatar';

export default function MemberCard({ profile, isLoading }) {
  const navigation = useNavigation();
  const email = useEmail();
  const displayName = profile?.displayName;

  return (
    <Card style={styles.card}>
      <Avatar name={displayName} />
      <View style={styles.text}>
        {isLoading ? (
          <Skeleton width="60%" height={18} style={styles.skeleton} />
        ) : (
          <AppText variant="section">{displayName ?? 'Welcome'}</AppText>
        )}
        <AppText color="textMuted" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </AppText>
      </View>
      <IconButton
        variant="tinted"
        icon="pencil"
        label={displayName ? 'Edit your name' : 'Add your name'}
        isDisabled={!profile}
        onPress={() => navigation.navigate('DisplayName')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  skeleton: { marginVertical: 3 },
});
