import maplibre from 'maplibre-gl';
import { createContext, use, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

export const MapContext = createContext(null);

// The web bundler resolves an image to its 1x file.
function buildSourceSet(uri) {
  return `${uri} 1x, ${uri.replace('.png', '@2x.png')} 2x`;
}

/** react-native-maps' Marker, centered on `coordinate`, showing `icon` or else `children`. */
export default function PreviewMarker({
  coordinate: { latitude, longitude },
  icon,
  zIndex = 0,
  accessibilityLabel,
  accessibilityRole,
  onPress,
  children,
}) {
  const map = use(MapContext);
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const marker = new maplibre.Marker({ element }).setLngLat([longitude, latitude]).addTo(map);
    // MapLibre labels every marker "Map marker".
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    element.style.setProperty('z-index', zIndex);
    return () => {
      marker.remove();
    };
  }, [map, element, latitude, longitude, zIndex]);

  return createPortal(
    <div role={accessibilityRole} aria-label={accessibilityLabel} onClick={onPress} style={{ display: 'flex' }}>
      {icon ? <img alt="" draggable={false} srcSet={buildSourceSet(icon.uri)} /> : children}
    </div>,
    element,
  );
}
