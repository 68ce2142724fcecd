import { existsSync } from 'node:fs';
import path from 'node:path';
import { MARKER_STATES, getClusterImageName, getMarkerImageName } from '../../constants/markers';
import { BUSINESS_CATEGORIES } from '../../functions/shared/enums';
import { getExpansionZoom, listMarkerIdsAt, selectAnnotations } from '../../utils/map/annotations';
import { getBoundsAtZoom } from '../../utils/map/viewport';

const SIZE = { width: 390, height: 290 };

// About 10 m per step.
function buildMarker(id, stepCount, state = 'scheduled') {
  return { id, lat: 29.96, lng: -90.06 + stepCount * 0.0001, state, business: { name: id, category: 'bar' } };
}

function getAnnotations(markers, zoom, selectedId) {
  return selectAnnotations(markers, {
    bounds: getBoundsAtZoom(markers[0], zoom, SIZE),
    zoom,
    screenSize: SIZE,
    selectedId,
  });
}

function getLabels(markers, zoom, selectedId) {
  return getAnnotations(markers, zoom, selectedId)
    .map(({ label }) => label)
    .sort();
}

const NEIGHBORS = [buildMarker('A', 0), buildMarker('B', 5), buildMarker('C', 10)];

test('markers that would overlap form a cluster', () => {
  expect(getLabels([...NEIGHBORS, buildMarker('D', 100)], 15)).toEqual(['3 places', 'D']);
});

test('a marker far off the screen is not mounted', () => {
  expect(getLabels([buildMarker('A', 0), buildMarker('B', 200)], 15)).toEqual(['A']);
});

test('a cluster separates at a higher zoom', () => {
  expect(getLabels(NEIGHBORS, 18)).toEqual(['A', 'B', 'C']);
});

test('a cluster with an active marker glows', () => {
  const [cluster] = getAnnotations([...NEIGHBORS, buildMarker('D', 2, 'active')], 15);
  expect(cluster.imageName).toBe('cluster_4_active');
});

test('a live marker is never inside a cluster', () => {
  expect(getLabels([...NEIGHBORS, buildMarker('D', 2, 'live')], 15)).toEqual(['3 places', 'D, live']);
});

test('the selected marker is never inside a cluster', () => {
  expect(getLabels(NEIGHBORS, 15, 'B')).toEqual(['2 places', 'B']);
});

test('a cluster opens at a zoom that separates its markers', () => {
  const expansionZoom = getExpansionZoom(NEIGHBORS, { zoom: 15, size: SIZE });
  expect(getLabels(NEIGHBORS, expansionZoom)).toEqual(['A', 'B', 'C']);
});

test('markers at one position have no expansion zoom', () => {
  expect(getExpansionZoom([buildMarker('A', 0), buildMarker('B', 0)], { zoom: 15, size: SIZE })).toBeNull();
});

test('a live marker lists itself first, then only the markers that it covers', () => {
  const markers = [buildMarker('Covered', 0), buildMarker('Live', 0, 'live'), buildMarker('Next door', 2)];
  const liveAnnotation = getAnnotations(markers, 15).find(({ id }) => id === 'Live');
  expect(listMarkerIdsAt(liveAnnotation, markers)).toEqual(['Live', 'Covered']);
});

test('every marker and cluster has an image at each scale', () => {
  const names = [false, true].flatMap((isOn) => [
    ...BUSINESS_CATEGORIES.flatMap((category) =>
      MARKER_STATES.map((state) => getMarkerImageName({ category, state, isSelected: isOn })),
    ),
    ...Array.from({ length: 150 }, (_, index) => getClusterImageName({ count: index + 2, isGlowing: isOn })),
  ]);
  const fileNames = names.flatMap((name) => [`${name}.png`, `${name}@2x.png`, `${name}@3x.png`]);
  expect(fileNames.filter((name) => !existsSync(path.join(__dirname, '../../assets/markers', name)))).toEqual([]);
});
