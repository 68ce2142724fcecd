import { HOUR_MS } from '../../functions/shared/durations';
import { buildFollowingRows } from '../../utils/followingRows';
import { buildBusiness, buildEvent, buildSpecial, parseFridayTime } from '../support/mapModels';

const NOW_MS = parseFridayTime('18:35');
const HAPPY_HOUR = buildSpecial();

function buildFollow(name, fields) {
  return { id: name, business: buildBusiness({ name, ...fields }) };
}

function getOnlyFollowRow(follow) {
  return buildFollowingRows([follow], NOW_MS)[1];
}

test('live businesses come first, then the others by what is on next', () => {
  const follows = [
    buildFollow('Idle'),
    buildFollow('Sunday', { events: [buildEvent('2027-01-17 20:00', '2027-01-17 21:00')] }),
    buildFollow('Tonight at 9', { events: [buildEvent('21:00', '22:00')] }),
    buildFollow('Happy hour', { specials: [HAPPY_HOUR] }),
    buildFollow('Live', { liveUntilMs: NOW_MS + HOUR_MS }),
  ];

  expect(buildFollowingRows(follows, NOW_MS).map((row) => row.title ?? row.name)).toEqual([
    'Live now',
    'Live',
    'On now',
    'Happy hour',
    'Coming up',
    'Tonight at 9',
    'Sunday',
    'Nothing posted',
    'Idle',
  ]);
});

test('a business stops being live at liveUntil', () => {
  expect(getOnlyFollowRow(buildFollow('Pelican', { liveUntilMs: NOW_MS })).state).not.toBe('live');
});

test('a row shows the deal and when it ends', () => {
  const row = getOnlyFollowRow(buildFollow('Pelican', { specials: [HAPPY_HOUR] }));

  expect(row).toMatchObject({ text: '$1 oysters', status: { label: 'Ends in 25 min' } });
});

test.each([
  ['is sold out', { specials: [{ ...HAPPY_HOUR, soldOutDate: '2027-01-15' }] }],
  ['is on a closed date', { specials: [HAPPY_HOUR], closedDates: ['2027-01-15'] }],
])('a row skips to tomorrow when today’s special %s', (_, fields) => {
  expect(getOnlyFollowRow(buildFollow('Pelican', fields)).status.label).toMatch(/^Tomorrow/);
});

test('a hidden business is unavailable to its own owner too', () => {
  expect(getOnlyFollowRow(buildFollow('Pelican', { hidden: true })).state).toBe('unavailable');
});
