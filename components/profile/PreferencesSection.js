import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useCities, useHomeCityId } from '../../hooks/useCities';
import { useLocationPermission } from '../../hooks/useLocation';
import { updatePreferences, usePreferencesStore } from '../../stores/preferencesStore';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';
import SegmentedControl from '../ui/SegmentedControl';
import PermissionRow from './PermissionRow';

const THEME_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const PERMISSION_SUBTITLES = {
  granted: 'On while in the app',
  denied: 'Off. The map opens on your city.',
  undetermined: 'See what’s closest to you first',
};

export default function PreferencesSection() {
  const navigation = useNavigation();
  const homeCityId = useHomeCityId();
  const homeCity = useCities().data?.find(({ id }) => id === homeCityId);
  const locationPermission = useLocationPermission();
  const themePreference = usePreferencesStore((state) => state.themePreference);

  return (
    <Section title="Preferences">
      <Card isList>
        <ListRow
          icon="home"
          title="Home city"
          subtitle={homeCity?.name ?? 'Choose a city'}
          onPress={() => navigation.navigate('HomeCity')}
        />
        <PermissionRow icon="navigate" title="Location" subtitles={PERMISSION_SUBTITLES} {...locationPermission} />
        <ListRow icon="contrast" title="Theme" subtitle="Automatic follows your phone" />
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={themePreference}
          onChange={(value) => updatePreferences({ themePreference: value })}
          style={styles.themeControl}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  themeControl: { marginTop: 2, marginBottom: 8 },
});
