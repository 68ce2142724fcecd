import { render, screen } from '@testing-library/react-native';
import MapBanners from '../../components/map/MapBanners';
import MarkerMap from '../../components/map/MarkerMap';
import { DependenciesContext } from '../../contexts/DependenciesContext';
import { HOUR_MS, MINUTE_MS } from '../../functions/shared/durations';
import { setLocationPermission } from '../../stores/locationStore';
import { DEFAULT_FILTERS } from '../../utils/map/filters';
import { selectMarkers } from '../../utils/map/markers';
import { getBoundsAtZoom, toRegion } from '../../utils/map/viewport';
import { BUSINESS_POSITION, buildBusiness, buildSpecial, parseFridayTime } from '../support/mapModels';
import { recordMarkerRender, testMaps } from '../support/TestMap';
import { TIMEZONE } from '../support/time';

const NOW_MS = parseFridayTime('18:00');
const ZOOM = 15;
const SIZE = { width: 750, height: 1334 };
const BOUNDS = getBoundsAtZoom(BUSINESS_POSITION, ZOOM, SIZE);
const DEPENDENCIES = { maps: testMaps };

const MAP_PROPS = {
  mapRef: { current: null },
  camera: { bounds: BOUNDS, zoom: ZOOM, isIdle: false, moveTo() {}, mapProps: { initialRegion: toRegion(BOUNDS) } },
  layout: { visibleSize: SIZE },
  onSelect() {},
};

// A 15 by 20 grid, spaced so that nothing clusters. Each call returns new objects, as a snapshot does.
function buildBusinesses() {
  return Array.from({ length: 300 }, (_, index) =>
    buildBusiness({
      id: `${index}`,
      name: `Bar ${index}`,
      lat: BUSINESS_POSITION.lat + (Math.floor(index / 15) - 10) * 0.0025,
      lng: BUSINESS_POSITION.lng + ((index % 15) - 7) * 0.0025,
      specials: [buildSpecial()],
    }),
  );
}

function Providers({ children }) {
  return <DependenciesContext value={DEPENDENCIES}>{children}</DependenciesContext>;
}

function createMap(businesses, nowMs) {
  const options = { filters: DEFAULT_FILTERS, followedIds: new Set(), blockedIds: new Set(), timezone: TIMEZONE };
  return <MarkerMap {...MAP_PROPS} markers={selectMarkers(businesses, { ...options, nowMs })} />;
}

describe('among 300 markers', () => {
  beforeEach(() => {
    render(createMap(buildBusinesses(), NOW_MS), { wrapper: Providers });
    expect(screen.getAllByLabelText(/^Bar/)).toHaveLength(300);
    recordMarkerRender.mockClear();
  });

  test('one renders when its business goes live', () => {
    const businesses = buildBusinesses();
    businesses[42].liveUntilMs = NOW_MS + HOUR_MS;

    screen.rerender(createMap(businesses, NOW_MS));

    expect(recordMarkerRender.mock.calls).toEqual([['Bar 42, live']]);
  });

  test('none renders when a minute passes', () => {
    screen.rerender(createMap(buildBusinesses(), NOW_MS + MINUTE_MS));

    expect(recordMarkerRender).not.toHaveBeenCalled();
  });
});

test('a truncated result is announced', () => {
  render(<MapBanners query={{ isTruncated: true }} />, { wrapper: Providers });

  expect(screen.getByText('Zoom in to see every place')).toBeOnTheScreen();
});

test('a truncated saved area says that places are missing, since zooming in would load none', () => {
  const query = { isTruncated: true, isShowingSavedData: true, updatedAtMs: 0 };
  render(<MapBanners query={query} />, { wrapper: Providers });

  expect(screen.getByText('Some places weren’t saved')).toBeOnTheScreen();
  expect(screen.queryByText('Zoom in to see every place')).not.toBeOnTheScreen();
});

test('the truncation banner replaces the location banner', () => {
  setLocationPermission('denied');
  render(<MapBanners query={{ isTruncated: false }} />, { wrapper: Providers });
  expect(screen.getByText('Location is off')).toBeOnTheScreen();

  screen.rerender(<MapBanners query={{ isTruncated: true }} />);

  expect(screen.queryByText('Location is off')).not.toBeOnTheScreen();
});
