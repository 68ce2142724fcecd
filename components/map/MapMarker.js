import { memo } from 'react';
import { Platform } from 'react-native';
import { MARKER_IMAGES } from '../../assets/markers';
import { useDependencies } from '../../contexts/DependenciesContext';
import { toCoordinate } from '../../utils/map/viewport';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

// Android reads only `image`. On iOS, `image` is a view that is captured before it loads, and `icon` is a bitmap.
const IMAGE_PROP = Platform.OS === 'android' ? 'image' : 'icon';

const DRAWN_FIELDS = ['id', 'lat', 'lng', 'imageName', 'label', 'zIndex'];

/** `onPress` receives the annotation. */
function MapMarker({ annotation, onPress }) {
  const { Marker } = useDependencies().maps;
  return (
    <Marker
      accessibilityLabel={annotation.label}
      accessibilityRole="button"
      anchor={CENTER_ANCHOR}
      coordinate={toCoordinate(annotation)}
      stopPropagation
      tracksViewChanges={false}
      zIndex={annotation.zIndex}
      onPress={() => onPress(annotation)}
      {...{ [IMAGE_PROP]: MARKER_IMAGES[annotation.imageName] }}
    />
  );
}

// Annotations are rebuilt on every snapshot and every minute, and few of them change.
function arePropsEqual(previous, next) {
  return (
    previous.onPress === next.onPress &&
    DRAWN_FIELDS.every((field) => previous.annotation[field] === next.annotation[field])
  );
}

export default memo(MapMarker, arePropsEqual);
