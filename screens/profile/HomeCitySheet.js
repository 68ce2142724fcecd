import { View } from 'react-native';
import Icon from '../../components/ui/Icon';
import ListRow from '../../components/ui/ListRow';
import QueryView from '../../components/ui/QueryView';
import Sheet from '../../components/ui/Sheet';
import SkeletonRows from '../../components/ui/SkeletonRows';
import WriteStatus from '../../components/ui/WriteStatus';
import { formatCount } from '../../functions/shared/formatting';
import { useCities, useHomeCityId } from '../../hooks/useCities';
import useIsOnline from '../../hooks/useIsOnline';
import { useUpdateProfile } from '../../hooks/useProfile';
import { useUserId } from '../../hooks/useSession';
import { updatePreferences } from '../../stores/preferencesStore';
import { playSelectionHaptic } from '../../utils/haptics';
import { sortByName } from '../../utils/sorting';

// A neighborhood in several parts has one entry per part.
function describeCoverage({ neighborhoods }) {
  return formatCount(new Set(neighborhoods.map(({ name }) => name)).size, 'neighborhood');
}

export default function HomeCitySheet({ navigation }) {
  const isMember = useUserId() !== null;
  const isOnline = useIsOnline();
  const citiesQuery = useCities();
  const homeCityId = useHomeCityId();
  const updateProfile = useUpdateProfile();

  function selectCity(cityId) {
    playSelectionHaptic();
    if (isMember) {
      updateProfile.mutate({ homeCity: cityId }, { onSuccess: () => navigation.goBack() });
    } else {
      updatePreferences({ homeCityId: cityId });
      navigation.goBack();
    }
  }

  function renderCity(city) {
    const isSelected = city.id === homeCityId;
    return (
      <ListRow
        key={city.id}
        role="radio"
        aria-label={city.name}
        aria-checked={isSelected}
        icon={isSelected ? 'home' : 'business'}
        title={city.name}
        subtitle={describeCoverage(city)}
        accessory={<Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={24} color="link" />}
        isDisabled={isMember && !isOnline}
        onPress={() => selectCity(city.id)}
      />
    );
  }

  return (
    <Sheet title="Home city" subtitle="The map opens here when you’re out of town or location is off.">
      {isMember && <WriteStatus error={updateProfile.error} />}
      <QueryView query={citiesQuery} skeleton={<SkeletonRows rowCount={2} />} isCompact>
        {(cities) => <View role="radiogroup">{sortByName(cities).map(renderCity)}</View>}
      </QueryView>
    </Sheet>
  );
}
