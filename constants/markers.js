// dev/markers/generateMarkers.js draws one image for each combination of these values.

export const MARKER_STATES = ['muted', 'scheduled', 'active', 'live'];

/** A cluster shows its exact count below 10, and otherwise the largest of these that it reaches. */
export const CLUSTER_COUNTS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100];

/** Radii in points, including the white border. */
export const MARKER_RADIUS = { muted: 14, regular: 18, cluster: 20, selected: 24 };

export function getMarkerImageName({ category, state, isSelected }) {
  if (!isSelected) return `${category}_${state}`;
  return `${category}_${state === 'muted' ? 'scheduled' : state}_selected`;
}

export function getClusterImageName({ count, isGlowing }) {
  return `cluster_${CLUSTER_COUNTS.findLast((step) => step <= count)}${isGlowing ? '_active' : ''}`;
}
