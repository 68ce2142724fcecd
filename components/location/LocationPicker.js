import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { isInBounds } from '../../functions/shared/geo';
import { MIN_SEARCH_QUERY_LENGTH } from '../../functions/shared/limits';
import { useNearestAddress } from '../../hooks/useGeocoding';
import { useUserPosition } from '../../hooks/useLocation';
import { createInitialPin, createPin, describePin, movePin, renamePin } from '../../utils/locationPin';
import ThemedMap from '../map/ThemedMap';
import SearchField from '../search/SearchField';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import InlineError from '../ui/InlineError';
import ListRow from '../ui/ListRow';
import AddressResults from './AddressResults';
import CenterPin from './CenterPin';
import LocateButton from './LocateButton';

const REGION_SPAN_DEGREES = 0.004;

function toRegion({ lat, lng }) {
  return { latitude: lat, longitude: lng, latitudeDelta: REGION_SPAN_DEGREES, longitudeDelta: REGION_SPAN_DEGREES };
}

/** The map moves under a fixed pin. `onConfirm` receives `{ lat, lng, label }`. */
export default function LocationPicker({ city, value, onConfirm, onClose }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const userPosition = useUserPosition();
  const mapRef = useRef(null);
  const [searchText, setSearchText] = useState('');
  const [pin, setPin] = useState(() => createInitialPin({ city, value, userPosition }));
  const [initialRegion] = useState(() => toRegion(pin.position));
  const isInCity = isInBounds(pin.position, city.bounds);
  const nearestAddress = useNearestAddress(city.id, pin.label === null && isInCity ? pin.position : null);
  const { label, areaName } = describePin(pin, city, nearestAddress);
  const query = searchText.trim();
  const isSearching = query.length >= MIN_SEARCH_QUERY_LENGTH;

  function showPin(newPin) {
    Keyboard.dismiss();
    setSearchText('');
    setPin(newPin);
    mapRef.current.animateToRegion(toRegion(newPin.position));
  }

  function handleRegionChange({ latitude, longitude }, { isGesture }) {
    if (isGesture) setPin(movePin(pin, { lat: latitude, lng: longitude }));
  }

  function handleMapPress({ nativeEvent: { coordinate } }) {
    showPin(movePin(pin, { lat: coordinate.latitude, lng: coordinate.longitude }));
  }

  return (
    <View style={[styles.fill, { backgroundColor: colors.surface }]}>
      <View style={[styles.header, { paddingTop: insets.top + 8 }]}>
        <IconButton icon="close" label="Close" onPress={onClose} />
        <SearchField
          label="Search for an address"
          placeholder="Address or neighborhood"
          value={searchText}
          onChangeText={setSearchText}
          autoCapitalize="words"
          autoComplete="street-address"
          style={styles.fill}
        />
      </View>
      <View style={styles.fill}>
        <View aria-hidden={isSearching} style={styles.fill}>
          <View style={styles.fill}>
            <ThemedMap
              ref={mapRef}
              initialRegion={initialRegion}
              showsUserLocation={userPosition !== null}
              onPress={handleMapPress}
              onRegionChangeComplete={handleRegionChange}
              style={styles.fill}
            />
            <CenterPin />
            <LocateButton onLocate={(position) => showPin(createPin(position))} />
          </View>
          <View aria-live="polite" style={[styles.footer, { paddingBottom: insets.bottom + 12 }]}>
            {isInCity ? (
              <ListRow icon="location" title={label} subtitle={`${areaName} · Move the map to adjust`} />
            ) : (
              <InlineError message={`That’s outside the area we cover in ${city.name}.`} style={styles.error} />
            )}
            <Button
              label="Use this location"
              isDisabled={!isInCity}
              onPress={() => onConfirm({ ...pin.position, label })}
            />
          </View>
        </View>
        {isSearching && (
          <AddressResults
            city={city}
            query={query}
            onSelect={(result) => showPin(createPin(result))}
            onDropPin={() => showPin(renamePin(pin, query))}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    paddingLeft: 8,
    paddingRight: SCREEN_PADDING,
    paddingBottom: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  footer: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8, gap: 8 },
  error: { paddingVertical: 20 },
});
