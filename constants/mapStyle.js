function buildColorRule(featureType, elementType, color) {
  return { featureType, elementType, stylers: [{ color }] };
}

function buildHiddenRule(featureType, elementType) {
  return { featureType, elementType, stylers: [{ visibility: 'off' }] };
}

/** Returns the Google Maps style for a theme's `colors`. Google's own points of interest are off. */
export function buildMapStyle(colors) {
  return [
    buildColorRule('all', 'geometry', colors.mapLand),
    buildColorRule('all', 'labels.text.fill', colors.textMuted),
    buildColorRule('all', 'labels.text.stroke', colors.mapLand),
    buildColorRule('poi.park', 'geometry', colors.mapPark),
    buildColorRule('road', 'geometry', colors.mapRoad),
    buildColorRule('water', 'geometry', colors.mapWater),
    buildHiddenRule('all', 'labels.icon'),
    buildHiddenRule('administrative.land_parcel', 'all'),
    buildHiddenRule('poi', 'labels'),
    buildHiddenRule('transit', 'all'),
  ];
}
