import express from 'express';
import { getWebBaseUrl } from '../../dev/settings';
import { DAY_MS } from '../../functions/shared/durations';
import { startHttpServer } from '../support/httpServer';
import { setUpServer } from '../support/server';

const { seed, functions } = setUpServer();

const MARKUP = '"><script>alert(1)</script>';
const ESCAPED_MARKUP = '&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt;';

let baseUrl;
let city;

beforeAll(async () => {
  baseUrl = await startHttpServer(express().use(functions.serveHttp));
});

beforeEach(async () => {
  city = await seed.addCity();
});

async function fetchPage(path) {
  const response = await fetch(`${baseUrl}${path}`);
  return { status: response.status, body: await response.text() };
}

describe('a business page', () => {
  test('has preview metadata and a link into the app', async () => {
    const business = await seed.addBusiness(city, { photoUrls: ['/photos/cover'] });

    const { status, body } = await fetchPage(`/business/${business.id}`);

    expect(status).toBe(200);
    expect(body).toContain('<meta property="og:title" content="The Copper Pelican">');
    expect(body).toContain('<meta property="og:description" content="Bar · French Quarter · 600 Royal St">');
    expect(body).toContain(`<meta property="og:image" content="${getWebBaseUrl()}/photos/cover">`);
    expect(body).toContain(`href="flambeau://business/${business.id}"`);
  });

  test('lists visible items only', async () => {
    const business = await seed.addBusiness(city);
    await seed.addSpecial(business, { deal: '$1 oysters' });
    await seed.addSpecial(business, { deal: 'Hidden deal', hidden: true });
    await seed.addEvent(business, { title: 'Hidden show', hidden: true });

    const { body } = await fetchPage(`/business/${business.id}`);

    expect(body).toContain('$1 oysters');
    expect(body).not.toContain('Hidden');
  });

  test('escapes the owner’s text', async () => {
    const business = await seed.addBusiness(city, { name: MARKUP, address: MARKUP });
    await seed.addSpecial(business, { title: MARKUP, deal: MARKUP });
    await seed.addEvent(business, { title: MARKUP });
    await seed.addPopup(business, { label: MARKUP });

    const { body } = await fetchPage(`/business/${business.id}`);

    expect(body).toContain(`<h1>${ESCAPED_MARKUP}</h1>`);
    expect(body).not.toContain('<script');
  });

  test('reveals nothing of a hidden business', async () => {
    const business = await seed.addBusiness(city, { hidden: true });

    expect(await fetchPage(`/business/${business.id}`)).toEqual(await fetchPage('/business/unknown'));
  });
});

describe('an event page', () => {
  test('escapes the owner’s text', async () => {
    const business = await seed.addBusiness(city, { name: MARKUP });
    const location = { lat: 29.95, lng: -90.06, locationLabel: MARKUP };
    const event = await seed.addEvent(business, { title: MARKUP, description: MARKUP, ...location });

    const { body } = await fetchPage(`/event/${event.id}`);

    expect(body).toContain(`<meta property="og:title" content="${ESCAPED_MARKUP} at ${ESCAPED_MARKUP}">`);
    expect(body).not.toContain('<script');
  });

  test.each([
    ['This event was cancelled.', { status: 'cancelled' }],
    ['This event has ended.', { startMs: Date.now() - DAY_MS }],
  ])('says "%s"', async (notice, fields) => {
    const event = await seed.addEvent(await seed.addBusiness(city), fields);

    expect((await fetchPage(`/event/${event.id}`)).body).toContain(notice);
  });

  test.each([
    ['a hidden event', {}, { hidden: true }],
    ['an event of a hidden business', { hidden: true }, {}],
  ])('reveals nothing of %s', async (_, businessFields, eventFields) => {
    const event = await seed.addEvent(await seed.addBusiness(city, businessFields), eventFields);

    expect(await fetchPage(`/event/${event.id}`)).toEqual(await fetchPage('/event/unknown'));
  });
});

test.each(['/business/unknown', '/business/a%2Fb', '/event/__name__', `/event/${'a'.repeat(2000)}`])(
  'unknown or malformed ID %# gets the unavailable page',
  async (path) => {
    const { status, body } = await fetchPage(path);

    expect(status).toBe(404);
    expect(body).toContain('No longer available');
  },
);
