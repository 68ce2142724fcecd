import fc from 'fast-check';
import { geohashForLocation } from 'geofire-common';
import { MAX_LISTENER_COUNT, createMapFeed } from '../../services/mapFeed';
import { listCells } from '../../utils/map/queryPlan';
import { getBoundsAtZoom } from '../../utils/map/viewport';

const SIZE = { width: 390, height: 290 };

function buildArea({ lng = -90.0665, zoom = 15, ...fields } = {}) {
  return { cityId: 'city', bounds: getBoundsAtZoom({ lat: 29.9574, lng }, zoom, SIZE), ...fields };
}

function setUpFeed(savedArea) {
  const listeners = [];
  const onChange = jest.fn();
  function subscribe(query, observer) {
    const listener = { ...query, ...observer, isOpen: true };
    listeners.push(listener);
    return () => {
      listener.isOpen = false;
    };
  }
  const listOpenListeners = () => listeners.filter(({ isOpen }) => isOpen);
  const feed = createMapFeed({ subscribe, onChange, savedArea });
  return {
    feed,
    onChange,
    listOpenListeners,
    getResult: () => onChange.mock.lastCall[0],
    /** Sets the area, and returns the listeners that this opened. */
    showArea(fields) {
      const previousCount = listeners.length;
      feed.setArea(buildArea(fields));
      return listeners.slice(previousCount);
    },
    answerAll(data) {
      listOpenListeners().forEach(({ onData }) => onData({ businesses: [], isTruncated: false, ...data }));
      jest.runAllTimers();
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('cells', () => {
  test('every point of a viewport is in one of its cells', () => {
    const createDouble = (min, max) => fc.double({ min, max, noNaN: true });
    const centerArbitrary = fc.record({ lat: createDouble(-60, 60), lng: createDouble(-150, 150) });
    const fractionArbitrary = createDouble(0.001, 0.999);
    fc.assert(
      fc.property(centerArbitrary, createDouble(5, 20), fractionArbitrary, fractionArbitrary, (center, zoom, x, y) => {
        const bounds = getBoundsAtZoom(center, zoom, SIZE);
        const { north, south, east, west } = bounds;
        const geohash = geohashForLocation([south + (north - south) * y, west + (east - west) * x]);
        expect(listCells(bounds).filter((cell) => geohash.startsWith(cell))).toHaveLength(1);
      }),
      { seed: 20270115, numRuns: 500 },
    );
  });

  test('a viewport of the whole world is one cell', () => {
    expect(listCells({ north: 90, south: -90, east: 200, west: -200 })).toEqual(['']);
  });
});

describe('listeners', () => {
  test('a cold viewport needs no query after the first answers', () => {
    const { showArea, answerAll, getResult } = setUpFeed();
    showArea();
    answerAll();
    expect(getResult().isComplete).toBe(true);
  });

  test('a pan opens only the new cells', () => {
    const { showArea } = setUpFeed();
    const firstCells = showArea().flatMap(({ cells }) => cells);
    const newCells = showArea({ lng: -90.055 }).flatMap(({ cells }) => cells);
    expect(newCells.length).toBeGreaterThan(0);
    expect(newCells.filter((cell) => firstCells.includes(cell))).toEqual([]);
  });

  test('panning away and back opens nothing', () => {
    const { showArea } = setUpFeed();
    showArea();
    showArea({ lng: -90.12 });
    expect(showArea()).toEqual([]);
  });

  test('a category chip opens only the queries for businesses without items', () => {
    const { showArea } = setUpFeed();
    showArea();
    expect(new Set(showArea({ shouldIncludeAll: true }).map(({ kind }) => kind))).toEqual(new Set(['withoutItems']));
  });

  test('zooming in opens nothing', () => {
    const { showArea, answerAll } = setUpFeed();
    showArea({ zoom: 12 });
    answerAll();
    expect(showArea()).toEqual([]);
  });

  test('zooming in on a truncated result loads the smaller cells', () => {
    const { showArea, answerAll } = setUpFeed();
    showArea({ zoom: 12 });
    answerAll({ isTruncated: true });
    expect(showArea().filter(({ kind }) => kind === 'withItems')).toHaveLength(listCells(buildArea().bounds).length);
  });

  test('a long pan closes the oldest listeners and keeps the live one', () => {
    const { showArea, listOpenListeners } = setUpFeed();
    const firstListeners = showArea();
    for (let step = 1; step <= 30; step += 1) showArea({ lng: -90.0665 + step * 0.03 });
    expect(listOpenListeners()).toHaveLength(MAX_LISTENER_COUNT);
    expect(firstListeners.filter(({ isOpen }) => isOpen).map(({ kind }) => kind)).toEqual(['live']);
  });

  test('stop closes every listener', () => {
    const { feed, showArea, listOpenListeners } = setUpFeed();
    showArea();
    feed.stop();
    expect(listOpenListeners()).toEqual([]);
  });
});

describe('results', () => {
  const savedArea = { cityId: 'city', businesses: [{ id: 'saved' }] };

  test('the saved businesses are there before any answer', () => {
    const { showArea, getResult } = setUpFeed(savedArea);
    showArea();
    expect(getResult()).toMatchObject({ businesses: [{ id: 'saved' }], isComplete: false });
  });

  test('a complete answer replaces the saved businesses, with one copy of each', () => {
    const { showArea, answerAll, getResult } = setUpFeed(savedArea);
    showArea();
    answerAll({ businesses: [{ id: 'current' }] });
    expect(getResult().businesses).toEqual([{ id: 'current' }]);
  });

  test('the live listener’s copy of a business replaces that of a cell opened later', () => {
    const { showArea, getResult } = setUpFeed();
    const liveListener = showArea().find(({ kind }) => kind === 'live');
    const [cellListener] = showArea({ shouldIncludeAll: true });
    liveListener.onData({ businesses: [{ id: 'bar', liveUntilMs: 1 }] });
    cellListener.onData({ businesses: [{ id: 'bar' }] });
    jest.runAllTimers();
    expect(getResult().businesses).toEqual([{ id: 'bar', liveUntilMs: 1 }]);
  });

  test('another city shows none of this city’s businesses', () => {
    const { showArea, answerAll, getResult } = setUpFeed();
    showArea();
    answerAll({ businesses: [{ id: 'current' }] });
    showArea({ cityId: 'otherCity' });
    expect(getResult().businesses).toEqual([]);
  });

  test('a restart after stop keeps the last businesses while it loads', () => {
    const { feed, showArea, answerAll, getResult } = setUpFeed();
    showArea();
    answerAll({ businesses: [{ id: 'current' }] });
    feed.stop();
    showArea();
    expect(getResult().businesses).toEqual([{ id: 'current' }]);
  });

  test('snapshots that arrive together are one change', () => {
    const { showArea, answerAll, onChange } = setUpFeed();
    showArea();
    onChange.mockClear();
    answerAll();
    expect(onChange).toHaveBeenCalledTimes(1);
  });

  test('a query at its limit marks the result as truncated', () => {
    const { showArea, answerAll, getResult } = setUpFeed();
    showArea();
    answerAll({ isTruncated: true });
    expect(getResult().isTruncated).toBe(true);
  });

  test('an error lasts until its listener answers again', () => {
    const { showArea, answerAll, getResult } = setUpFeed();
    const error = new Error('unavailable');
    showArea()[0].onError(error);
    jest.runAllTimers();
    expect(getResult().error).toBe(error);
    answerAll();
    expect(getResult().error).toBeNull();
  });
});
