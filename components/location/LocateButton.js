import { Linking, StyleSheet, View } from 'react-native';
import { SCREEN_PADDING } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { useLocateUser } from '../../hooks/useGeocoding';
import Banner from '../ui/Banner';
import Button from '../ui/Button';

/** Floats over the bottom of the map. `onLocate` receives the device's `{ lat, lng }`. */
export default function LocateButton({ onLocate }) {
  const { colors } = useTheme();
  const locateUser = useLocateUser();
  const handlePress = () => locateUser.mutate(undefined, { onSuccess: (position) => position && onLocate(position) });

  return (
    <View style={styles.overlay}>
      {locateUser.data === null && (
        <Banner icon="navigate" title="Location is off" action={{ label: 'Settings', onPress: Linking.openSettings }} />
      )}
      {locateUser.isError && (
        <Banner icon="navigate" title="We couldn’t find you" message="Search or move the map instead." />
      )}
      <Button
        isCompact
        variant="secondary"
        icon="navigate"
        label="Use my location"
        isLoading={locateUser.isPending}
        onPress={handlePress}
        style={[styles.button, { backgroundColor: colors.surfaceRaised, boxShadow: colors.raisedShadow }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: SCREEN_PADDING,
    justifyContent: 'flex-end',
    gap: 8,
    pointerEvents: 'box-none',
  },
  button: { alignSelf: 'flex-end' },
});
