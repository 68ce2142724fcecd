import { formatRejection } from '../../scripts/cityImport/locatedRows';
import { MAX_POLYGON_POINT_COUNT } from '../../scripts/cityImport/neighborhoods';
import { readCityDirectory } from '../../scripts/cityImport/readCityDirectory';
import { CITY_SETTINGS, buildNeighborhoodFile, buildSquareRing, setUpCityDirectories } from '../support/cityDirectory';

const HEADER = 'id,name,category,address,lat,lng';
const ROW = '1,Café Marée,coffee,12 Dock St,30.02,-90.03';

const createCityDirectory = setUpCityDirectories();

async function readFiles(contentsByFileName) {
  return readCityDirectory(await createCityDirectory(contentsByFileName));
}

function readVenueLines(...lines) {
  return readFiles({ 'venues.csv': lines.join('\n') });
}

describe('venues', () => {
  test('a row becomes a listing in the neighborhood that contains it', async () => {
    const { listings } = await readVenueLines(HEADER, ROW);

    expect(listings.map(({ fields }) => fields)).toMatchObject([
      { name: 'Café Marée', category: 'coffee', address: '12 Dock St', lat: 30.02, neighborhood: 'Westside' },
    ]);
  });

  test.each(['Food truck', 'pop-up'])('a %s gets no address and its neighborhood’s center', async (category) => {
    const { listings } = await readVenueLines(HEADER, `1,Wagon,${category},12 Home St,30.02,-90.03`);

    expect(listings[0].fields).toMatchObject({ address: null, lat: 30.05, lng: -90.05 });
  });

  test('a website that is not https is omitted and counted', async () => {
    const { listings } = await readVenueLines(`${HEADER},website`, `${ROW},http://example.com`);

    expect(listings[0]).toMatchObject({ fields: { website: null }, omittedColumns: ['website'] });
  });

  test.each([
    ['a byte order mark and CRLF', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
    ['semicolons and decimal commas', 'id;name;category;address;lat;lng\n1;Café Marée;coffee;12 Dock St;30,02;-90,03'],
    ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
    ['an uppercase header', `${HEADER.toUpperCase()}\n${ROW}`],
    ['blank rows', `\n${HEADER}\n,,,,,\n\n${ROW}\n,,,,,`],
    ['a title row', `Venues; exported on Monday; v2\n\n${HEADER}\n${ROW}`],
    ['padded cells', `${HEADER}\n${ROW.replaceAll(',', ' , ')}`],
  ])('a file with %s gives the same listings', async (_, text) => {
    expect(await readVenueLines(text)).toEqual(await readVenueLines(HEADER, ROW));
  });

  test.each([
    ['2,,bar,,30.02,-90.03', 'name is empty'],
    ['2,Spin,laundry,,30.02,-90.03', 'category must be one of'],
    ['2,Spin,bar,,n/a,-90.03', 'lat must be a number between -90 and 90; received "n/a"'],
    ['2,Spin,bar,,0,0', 'lat 0, lng 0 is outside Port Example'],
    ['2,Spin,bar,1 Main St, Unit 2,30.02,-90.03', 'has 7 cells but the header has 6'],
    [`2,${'x'.repeat(61)},bar,,30.02,-90.03`, 'name is longer than 60 characters'],
  ])('the row %s is rejected with its cause', async (row, cause) => {
    const { rejections } = await readVenueLines(HEADER, ROW, row);

    expect(rejections.map(formatRejection)).toEqual([expect.stringContaining(`venues.csv line 3: ${cause}`)]);
  });

  test('a rejected row’s line counts title rows, blank rows and line breaks inside cells', async () => {
    const { rejections } = await readVenueLines(
      'Title',
      HEADER,
      '',
      '1,"Two\nlines",bar,,30.02,-90.03',
      '2,,bar,,30,-90',
    );

    expect(rejections[0].source.line).toBe(6);
  });
});

describe('duplicates', () => {
  test('equivalent names a few meters apart merge', async () => {
    const { listings } = await readVenueLines(HEADER, ROW, '2,The Maree Cafe #2,coffee,,30.0201,-90.03');

    expect(listings).toHaveLength(1);
  });

  test('two branches of a chain stay apart', async () => {
    const { listings } = await readVenueLines(HEADER, ROW, '2,Café Marée,coffee,,30.022,-90.03');

    expect(listings).toHaveLength(2);
  });

  test('two venues at one address stay apart', async () => {
    const { listings } = await readVenueLines(HEADER, ROW, '2,Upstairs,bar,12 Dock St,30.02,-90.03');

    expect(listings).toHaveLength(2);
  });

  test('a row with city_venue_id adds its hours and tags to that venue', async () => {
    const { listings } = await readFiles({
      'venues.csv': `${HEADER}\n${ROW}`,
      'osm_venues.csv':
        'osm_id,name,category,lat,lng,opening_hours,cuisine,city_venue_id\nnode/7,Tide,coffee,30.021,-90.03,Mo 07:00-15:00,coffee_shop;cake,1',
    });

    expect(listings.map(({ fields }) => fields)).toMatchObject([
      { name: 'Café Marée', tags: ['coffee shop', 'cake'], hours: [{ day: 1, open: '07:00', close: '15:00' }] },
    ]);
  });
});

describe('neighborhoods', () => {
  async function readGeometry(geometry) {
    return (await readFiles({ 'neighborhoods.geojson': buildNeighborhoodFile({ Isles: geometry }) })).city
      .neighborhoods;
  }

  test('the parts of a neighborhood are listed largest first', async () => {
    const coordinates = [[buildSquareRing(-90.3, 30, 0.01)], [buildSquareRing(-90.1, 30, 0.1)]];

    const neighborhoods = await readGeometry({ type: 'MultiPolygon', coordinates });

    expect(neighborhoods.map(({ polygon }) => polygon[0].lng)).toEqual([-90.1, -90.3]);
  });

  test('a detailed outline is simplified to the point limit', async () => {
    const ring = Array.from({ length: 3000 }, (_, index) => {
      const [angle, radius] = [(index / 3000) * 2 * Math.PI, 0.1 + (index % 2) * 0.0003];
      return [-90 + radius * Math.cos(angle), 30.05 + radius * Math.sin(angle)];
    });

    const [{ polygon }] = await readGeometry({ type: 'Polygon', coordinates: [[...ring, ring[0]]] });

    expect(polygon.length).toBeLessThanOrEqual(MAX_POLYGON_POINT_COUNT);
  });

  test('projected coordinates are refused', async () => {
    const geometry = { type: 'Polygon', coordinates: [buildSquareRing(3680000, 530000, 500)] };

    await expect(readGeometry(geometry)).rejects.toThrow(/feature 1: .* must be WGS84/);
  });
});

test.each([
  ['venues.csv has no column named lng', { 'venues.csv': 'name,category,lat\nSpin,bar,30' }],
  ['venues.csv has two columns named name', { 'venues.csv': `${HEADER},Name\n${ROW},Other` }],
  ['venues.csv is not UTF-8', { 'venues.csv': Buffer.from(`${HEADER}\n${ROW}`, 'latin1') }],
  ['venues.csv line 2: Quoted field unterminated', { 'venues.csv': `${HEADER}\n1,"Spin,bar,,30,-90\n${ROW}` }],
  ['addresses.csv has no rows', { 'addresses.csv': 'number,street,lat,lng\n' }],
  ['No row of the file is valid', { 'addresses.csv': 'number,street,lat,lng\n12,Dock St,30.02,90.03' }],
  ['city.json is not valid JSON', { 'city.json': '{' }],
  ['timezone must be an IANA name', { 'city.json': JSON.stringify({ ...CITY_SETTINGS, timezone: 'Central' }) }],
  ['id must be lowercase letters', { 'city.json': JSON.stringify({ ...CITY_SETTINGS, id: 'Port Example' }) }],
])('the import stops with "%s"', async (message, contentsByFileName) => {
  await expect(readFiles(contentsByFileName)).rejects.toThrow(message);
});
