import Supercluster from 'supercluster';
import { getClusterImageName, getMarkerImageName } from '../../constants/markers';
import { getDistanceMeters, isInBounds } from '../../functions/shared/geo';
import { TILE_SIZE, getBoundsAtZoom, getBoundsCenter, getEnclosingBounds, getZoomToFit } from './viewport';

// An `annotation` is one image on the map, `{ id, lat, lng, imageName, label, zIndex, markers }`,
// which stands for one marker or for a cluster.

const CLUSTER_RADIUS_POINTS = 46;
// The default of 64 suits a JIT. Hermes scans a node's points more slowly.
const TREE_NODE_SIZE = 16;
const WORLD_BOUNDING_BOX = [-180, -85, 180, 85];
const MAX_EXPANSION_ZOOM = 19;
const EXPANSION_MARGIN_ZOOM = 0.7;

// Markers closer than this overlap even at the highest zoom.
const SAME_POSITION_RADIUS_METERS = 6;

// Markers are mounted beyond the screen's edges, so that a short pan finds them in place.
const MOUNTED_AREA_SCALE = 1.6;

const LABEL_SUFFIXES = { live: ', live', active: ', on now', scheduled: '', muted: '' };
const Z_INDEXES = { muted: 1, scheduled: 2, active: 3, cluster: 4, live: 5, selected: 6 };

/** Groups the markers that would overlap at `zoom`. Returns a list of markers per group. */
function clusterMarkers(markers, zoom) {
  const level = Math.floor(zoom);
  // Indexing one zoom level is several times faster than indexing all of them, and filters change as often as zoom.
  const index = new Supercluster({
    minZoom: level,
    maxZoom: level,
    radius: CLUSTER_RADIUS_POINTS / 2 ** (zoom - level),
    extent: TILE_SIZE,
    nodeSize: TREE_NODE_SIZE,
    map: ({ marker }) => ({ markers: [marker] }),
    reduce: (cluster, point) => cluster.markers.push(...point.markers),
  });
  index.load(
    markers.map((marker) => ({
      geometry: { type: 'Point', coordinates: [marker.lng, marker.lat] },
      properties: { marker },
    })),
  );
  return index
    .getClusters(WORLD_BOUNDING_BOX, level)
    .map(({ properties }) => properties.markers ?? [properties.marker]);
}

function buildMarkerAnnotation(marker, isSelected) {
  const { id, lat, lng, state, business } = marker;
  return {
    id,
    lat,
    lng,
    imageName: getMarkerImageName({ category: business.category, state, isSelected }),
    label: `${business.name}${LABEL_SUFFIXES[state]}`,
    zIndex: Z_INDEXES[isSelected ? 'selected' : state],
    markers: [marker],
  };
}

function buildClusterAnnotation(markers) {
  const count = markers.length;
  const isGlowing = markers.some(({ state }) => state === 'active');
  return {
    id: `cluster ${markers[0].id}`,
    lat: markers.reduce((sum, { lat }) => sum + lat, 0) / count,
    lng: markers.reduce((sum, { lng }) => sum + lng, 0) / count,
    imageName: getClusterImageName({ count, isGlowing }),
    label: `${count} places${isGlowing ? ', some on now' : ''}`,
    zIndex: Z_INDEXES.cluster,
    markers,
  };
}

/**
 * Returns the annotations of the `groups` from `clusterMarkers`. A live or selected marker leaves its
 * cluster here, after grouping, so that no other cluster changes with it.
 */
function buildAnnotations(groups, selectedId) {
  const annotations = [];
  for (const group of groups) {
    const clustered = [];
    for (const marker of group) {
      const isSelected = marker.id === selectedId;
      if (isSelected || marker.state === 'live') annotations.push(buildMarkerAnnotation(marker, isSelected));
      else clustered.push(marker);
    }
    if (clustered.length === 1) annotations.push(buildMarkerAnnotation(clustered[0], false));
    if (clustered.length > 1) annotations.push(buildClusterAnnotation(clustered));
  }
  return annotations;
}

/** Returns the annotations to mount on a screen of `screenSize` whose camera shows `bounds` at `zoom`. */
export function selectAnnotations(markers, { bounds, zoom, screenSize: { width, height }, selectedId }) {
  const mountedSize = { width: width * MOUNTED_AREA_SCALE, height: height * MOUNTED_AREA_SCALE };
  const mountedBounds = getBoundsAtZoom(getBoundsCenter(bounds), zoom, mountedSize);
  const mountedMarkers = markers.filter((marker) => isInBounds(marker, mountedBounds));
  // Half steps keep the clusters as they are through a pan, which changes the reported zoom slightly.
  const clusterZoom = Math.max(Math.round(zoom * 2) / 2, 0);
  return buildAnnotations(clusterMarkers(mountedMarkers, clusterZoom), selectedId);
}

/** Returns the zoom level at which a tap opens a cluster of `markers`, or null if they share a position. */
export function getExpansionZoom(markers, { zoom, size }) {
  const fittingZoom = getZoomToFit(getEnclosingBounds(markers), size) - EXPANSION_MARGIN_ZOOM;
  return fittingZoom > MAX_EXPANSION_ZOOM || zoom >= MAX_EXPANSION_ZOOM ? null : Math.max(fittingZoom, zoom + 1);
}

/** Lists the IDs of the markers of `annotation`, then of the other `markers` that it covers. */
export function listMarkerIdsAt(annotation, markers) {
  const coveredMarkers = markers.filter(
    (marker) => getDistanceMeters(annotation, marker) <= SAME_POSITION_RADIUS_METERS,
  );
  return [...new Set([...annotation.markers, ...coveredMarkers].map(({ id }) => id))];
}
