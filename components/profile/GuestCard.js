import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';

export default function GuestCard() {
  const navigation = useNavigation();
  return (
    <Card isList>
      <ListRow icon="heart" title="Follow your places" subtitle="Hear the moment they go live" />
      <ListRow icon="bookmark" title="Build your night" subtitle="Save events and get reminders" />
      <Button label="Sign in or join" onPress={() => navigation.navigate('SignIn')} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: 8 },
});
