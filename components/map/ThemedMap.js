import { useMemo } from 'react';
import { buildMapStyle } from '../../constants/mapStyle';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useTheme } from '../../contexts/ThemeContext';

/** A north-up Google map in the theme's colors. Its props and `ref` are those of react-native-maps' MapView. */
export default function ThemedMap(mapProps) {
  const { MapView, provider } = useDependencies().maps;
  const { colors } = useTheme();
  const mapStyle = useMemo(() => buildMapStyle(colors), [colors]);
  return (
    <MapView
      provider={provider}
      customMapStyle={mapStyle}
      loadingBackgroundColor={colors.mapLand}
      // The iOS default adds the safe area to `mapPadding`, and Android never does.
      paddingAdjustmentBehavior="never"
      pitchEnabled={false}
      rotateEnabled={false}
      showsBuildings={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      {...mapProps}
    />
  );
}
