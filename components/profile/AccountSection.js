import { useNavigation } from '@react-navigation/native';
import { useDependencies } from '../../contexts/DependenciesContext';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';

export default function AccountSection({ isModerator }) {
  const navigation = useNavigation();
  const { config } = useDependencies();
  return (
    <Section title="Account">
      <Card isList>
        <ListRow
          icon="finger-print"
          title="Passkeys"
          subtitle="Sign in without a code"
          onPress={() => navigation.navigate('Passkeys')}
        />
        <ListRow
          icon="eye-off"
          title="Blocked places"
          subtitle="Kept off your map and search"
          onPress={() => navigation.navigate('BlockedBusinesses')}
        />
        {isModerator && config.isAdminBuild && (
          <ListRow
            icon="shield-checkmark"
            title="Moderation"
            subtitle="Claims, reports and the log"
            onPress={() => navigation.navigate('Moderation')}
          />
        )}
      </Card>
    </Section>
  );
}
