import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { formatInstant } from '../../functions/shared/cityTime.js';
import { DAY_MS, HOUR_MS } from '../../functions/shared/durations.js';
import { isInBounds } from '../../functions/shared/geo.js';
import { formatRejection } from '../../scripts/cityImport/locatedRows.js';
import { readCityDirectory } from '../../scripts/cityImport/readCityDirectory.js';
import { resolveArgumentPath } from '../../scripts/lib/argumentPaths.js';
import { UsageError } from '../../scripts/lib/usageError.js';
import { connectAdmin } from '../emulators/admin.js';
import { createSeededRandom } from '../fixtures/seededRandom.js';
import { readStops, selectActiveStops } from '../truckCheck/stopFile.js';
import { storeTrucks } from '../truckCheck/storeTrucks.js';
import { startBackend } from './backend.js';
import { importAppModule } from './importAppModule.js';
import { runCommand } from './runCommand.js';

const USAGE = `Usage: npm run check:trucks -- <food_truck_stops.csv> [--seed <text>] [--attach]

Loads the file as popups in a new emulator project, and compares the map under Now with the file at
random instants of the coming week. city.json and neighborhoods.geojson must be beside the file.
--attach uses the emulators of a running "npm run dev".`;

const INSTANT_COUNT = 50;
const VIEWPORT_RADIUS_DEGREES = 0.01;

/** Every second instant is on the hour, where stops start and end. */
function listInstants({ startMs, endMs }, random) {
  const instants = new Set();
  while (instants.size < INSTANT_COUNT) {
    const stepMs = instants.size % 2 === 0 ? HOUR_MS : 1;
    instants.add(Math.floor(random(startMs, endMs) / stepMs) * stepMs);
  }
  return [...instants].sort((first, second) => first - second);
}

function getViewportBounds({ lat, lng }) {
  const radius = VIEWPORT_RADIUS_DEGREES;
  return { north: lat + radius, south: lat - radius, east: lng + radius, west: lng - radius };
}

function formatStop({ truck, lat, lng }) {
  return `${truck} at ${lat}, ${lng}`;
}

function listDifferences(expected, actual) {
  return [
    ...expected.filter((stop) => !actual.includes(stop)).map((stop) => `missing: ${stop}`),
    ...actual.filter((stop) => !expected.includes(stop)).map((stop) => `unexpected: ${stop}`),
    ...actual.filter((stop, index) => actual.indexOf(stop) !== index).map((stop) => `repeated: ${stop}`),
  ];
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { seed: { type: 'string', default: '1' }, attach: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new UsageError(USAGE);
  const filePath = resolveArgumentPath(positionals[0]);
  const { city } = await readCityDirectory(path.dirname(filePath));
  const { stops, rejections } = await readStops(filePath, city);
  if (rejections.length > 0) throw new UsageError(rejections.map(formatRejection).join('\n'));
  if (!values.attach) await startBackend();

  const projectId = `demo-trucks-${randomUUID().slice(0, 8)}`;
  const startMs = Math.floor(Date.now() / HOUR_MS) * HOUR_MS;
  const timeWindow = { startMs, endMs: startMs + 7 * DAY_MS };
  const { truckNamesById, popupCount } = await storeTrucks(connectAdmin(projectId).firestore, {
    city,
    stops,
    timeWindow,
  });
  console.log(`Loaded ${stops.length} stops of ${truckNamesById.size} trucks as ${popupCount} popups.`);

  const { createMapReader } = await importAppModule('dev/truckCheck/mapReader.js');
  const { loadBusinesses, listVisibleMarkers } = createMapReader(projectId, city);
  const cityBusinesses = await loadBusinesses(city.bounds, startMs);

  function compareArea(businesses, bounds, nowMs) {
    const expected = selectActiveStops(stops, nowMs, city.timezone).filter((stop) => isInBounds(stop, bounds));
    const actual = listVisibleMarkers(businesses, bounds, nowMs).map(({ business, lat, lng }) =>
      formatStop({ truck: truckNamesById.get(business.id), lat, lng }),
    );
    return { markerCount: actual.length, differences: listDifferences([...new Set(expected.map(formatStop))], actual) };
  }

  const random = createSeededRandom(values.seed);
  let matchCount = 0;
  for (const nowMs of listInstants(timeWindow, random)) {
    const viewport = getViewportBounds(stops[Math.floor(random(0, stops.length))]);
    const inCity = compareArea(cityBusinesses, city.bounds, nowMs);
    const inViewport = compareArea(await loadBusinesses(viewport, nowMs), viewport, nowMs);
    const differences = [...inCity.differences, ...inViewport.differences];
    const counts = `${inCity.markerCount} markers in the city, ${inViewport.markerCount} in a 2 km viewport`;
    const time = formatInstant(nowMs, city.timezone, 'ddd YYYY-MM-DD HH:mm');
    console.log([`${differences.length === 0 ? 'ok    ' : 'failed'}  ${time}  ${counts}`, ...differences].join('\n  '));
    if (differences.length === 0) matchCount += 1;
  }
  console.log(`The map equals the file at ${matchCount} of ${INSTANT_COUNT} instants (seed ${values.seed}).`);
  return matchCount === INSTANT_COUNT ? 0 : 1;
});
