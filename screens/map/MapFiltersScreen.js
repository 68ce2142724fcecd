import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import DayPicker from '../../components/map/DayPicker';
import FilterChip from '../../components/map/FilterChip';
import WindowControl from '../../components/map/WindowControl';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Sheet from '../../components/ui/Sheet';
import SheetFooter from '../../components/ui/SheetFooter';
import SwitchRow from '../../components/ui/SwitchRow';
import { CATEGORY_CHIPS, ITEM_CHIPS } from '../../constants/mapChips';
import useMapFilters from '../../hooks/map/useMapFilters';
import { useRequireSignIn } from '../../hooks/useSession';
import { clearMapFilters, updateMapFilters } from '../../stores/mapFilterStore';
import { countActiveFilters } from '../../utils/map/filters';

function FilterGroup({ title, children }) {
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      {children}
    </View>
  );
}

function ChipList({ chips }) {
  return (
    <View style={styles.chips}>
      {chips.map((chip) => (
        <FilterChip key={chip.label} {...chip} />
      ))}
    </View>
  );
}

function FiltersFooter(footerProps) {
  const navigation = useNavigation();
  return (
    <SheetFooter {...footerProps}>
      <Button label="Show on the map" onPress={navigation.goBack} />
    </SheetFooter>
  );
}

/** `timezone` is that of the city in view. Each change applies to the map at once. */
export default function MapFiltersScreen({ route }) {
  const { timezone } = route.params;
  const filters = useMapFilters(timezone);
  const requireSignIn = useRequireSignIn();
  const selectWindow = (windowKey) => updateMapFilters({ windowKey });

  function setFollowingOnly(isFollowingOnly) {
    const applyChange = () => updateMapFilters({ isFollowingOnly });
    if (isFollowingOnly) requireSignIn('follow', applyChange);
    else applyChange();
  }

  return (
    <Sheet
      title="Filters"
      footerComponent={FiltersFooter}
      accessory={
        countActiveFilters(filters) > 0 && <Button isCompact variant="text" label="Clear" onPress={clearMapFilters} />
      }
    >
      <FilterGroup title="When">
        <WindowControl value={filters.windowKey} onChange={selectWindow} />
        <DayPicker timezone={timezone} value={filters.windowKey} onChange={selectWindow} />
      </FilterGroup>
      <FilterGroup title="Deals and events">
        <ChipList chips={ITEM_CHIPS} />
      </FilterGroup>
      <FilterGroup title="Places">
        <ChipList chips={CATEGORY_CHIPS} />
      </FilterGroup>
      <View style={styles.switches}>
        <SwitchRow
          icon="ticket"
          iconColor="success"
          title="Free entry"
          subtitle="Only events with no cover"
          value={filters.isFreeOnly}
          onChange={(isFreeOnly) => updateMapFilters({ isFreeOnly })}
        />
        <SwitchRow
          icon="heart"
          title="Following"
          subtitle="Only places you follow"
          value={filters.isFollowingOnly}
          onChange={setFollowingOnly}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  switches: { marginVertical: -8 },
});
