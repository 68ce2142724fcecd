import fc from 'fast-check';
import {
  MAX_RESULT_COUNT,
  createNeighborhoodIndex,
  createSearchIndex,
  searchBusinesses,
  searchListings,
  searchNeighborhoods,
  updateSearchIndex,
} from '../../functions/shared/search';
import { normalizeText } from '../../functions/shared/text';
import { splitHighlights } from '../../utils/highlights';

const SEED = 20270115;

function searchNames(names, query) {
  const searchIndex = createSearchIndex(names.map((name) => ({ id: name, name })));
  return searchBusinesses(searchIndex, query).map(({ businessId }) => businessId);
}

describe('normalizeText', () => {
  test.each([
    ['Đông Phương', 'dong phuong'],
    ['Tujague’s', 'tujagues'],
    ['  Po-Boy & Café! ', 'po boy cafe'],
    ['Œuf Straße 🦞', 'oeuf strasse'],
    ['寿司 Bar', '寿司 bar'],
  ])('converts %s to %s', (text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });
});

describe('business names', () => {
  const NAMES = ["Tujague's", 'Đông Phương', 'The Copper Pelican', 'Verti Po-Boy Shop', 'Rum & Roux', 'N.O.L.A. Taps'];

  test.each([
    ['tujagues', "Tujague's"],
    ['Tujague’s', "Tujague's"],
    ['dong phuong', 'Đông Phương'],
    ['COPP', 'The Copper Pelican'],
    ['pelican copper', 'The Copper Pelican'],
    ['poboy', 'Verti Po-Boy Shop'],
    ['po boy', 'Verti Po-Boy Shop'],
    ['rum and roux', 'Rum & Roux'],
    ['nola', 'N.O.L.A. Taps'],
  ])('%s finds %s', (query, expectedName) => {
    expect(searchNames(NAMES, query)).toEqual([expectedName]);
  });

  test.each([
    ['substitution', 'copper pelikan'],
    ['deletion', 'coper pelican'],
    ['insertion', 'copper pellican'],
    ['transposition', 'copper peilcan'],
    ['transposition in a stop word', 'teh copper pelican'],
    ['missing space', 'the copperpelican'],
  ])('one %s is tolerated', (_, query) => {
    expect(searchNames(NAMES, query)).toEqual(['The Copper Pelican']);
  });

  test('an exact match excludes names that are one typo away', () => {
    expect(searchNames(['Wine Cellar', 'Wing Stop'], 'wine')).toEqual(['Wine Cellar']);
  });

  test('the whole name ranks above a longer name that contains it', () => {
    expect(searchNames(['Luna Park Grill', 'Cafe Luna', 'Luna'], 'luna')[0]).toBe('Luna');
  });

  test.each(['', 't', ' t ', '!?', '🦞🦞', 't'.repeat(101)])('the query "%s" finds nothing', (query) => {
    expect(searchNames(NAMES, query)).toEqual([]);
  });

  test.each(['constructor', '__proto__', 'toString'])('the Object property name %s is an ordinary word', (query) => {
    expect(searchNames(['Constructor Proto toString'], query)).toHaveLength(1);
  });

  test('any query returns only indexed businesses', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 120 }), (query) =>
        searchNames(NAMES, query).every((name) => NAMES.includes(name)),
      ),
      { seed: SEED },
    );
  });
});

describe('listings', () => {
  const PELICAN = {
    id: 'pelican',
    name: 'The Copper Pelican',
    category: 'bar',
    neighborhood: 'French Quarter',
    tags: ['crawfish'],
    upcomingItems: {
      specials: [
        { id: 'oysters', kind: 'happy_hour', title: 'After work', deal: '$1 oysters' },
        { id: 'french-75', kind: 'daily', title: 'Bubbles', deal: '$7 French 75' },
      ],
      events: [{ id: 'quiz', type: 'trivia', title: 'Gulf Coast quiz' }],
    },
  };

  test.each([
    ['crawfish', true, []],
    ['french quarter', true, []],
    ['oysters', false, ['oysters']],
    ['happy hour', false, ['oysters']],
    ['gulf coast', false, ['quiz']],
    ['trivia', false, ['quiz']],
    ['pelican trivia', false, ['quiz']],
  ])('%s has isProfileMatch %s and the items %j', (query, isProfileMatch, expectedItemIds) => {
    const [result] = searchListings(createSearchIndex([PELICAN]), query).results;

    expect(result.isProfileMatch).toBe(isProfileMatch);
    expect([...result.specials, ...result.events].map(({ id }) => id)).toEqual(expectedItemIds);
  });

  test('an updated business no longer matches its old text', () => {
    const searchIndex = createSearchIndex([PELICAN]);

    updateSearchIndex(searchIndex, { ...PELICAN, tags: ['gumbo'] });

    expect(searchBusinesses(searchIndex, 'crawfish')).toEqual([]);
    expect(searchBusinesses(searchIndex, 'gumbo')).toHaveLength(1);
  });

  test('a hidden business is not indexed', () => {
    expect(searchBusinesses(createSearchIndex([{ ...PELICAN, hidden: true }]), 'pelican')).toEqual([]);
  });

  test('results past MAX_RESULT_COUNT set isTruncated', () => {
    const businesses = Array.from({ length: MAX_RESULT_COUNT + 1 }, (_, id) => ({ id, name: `Taproom ${id}` }));

    const { results, isTruncated } = searchListings(createSearchIndex(businesses), 'taproom');

    expect(results).toHaveLength(MAX_RESULT_COUNT);
    expect(isTruncated).toBe(true);
  });
});

test('a neighborhood in several parts is found once, by its first part', () => {
  const parts = [{ name: 'Tremé', centerLat: 1 }, { name: 'Tremé', centerLat: 2 }, { name: 'Marigny' }];

  const matches = searchNeighborhoods(createNeighborhoodIndex(parts), 'treme');

  expect(matches.map(({ neighborhood }) => neighborhood)).toEqual([parts[0]]);
});

describe('splitHighlights', () => {
  test.each([
    ['Casa Marisol', 'mar', [], ['Mar']],
    ['Đông Phương', 'dong phu', [], ['Đông', 'Phư']],
    ["Tujague's", 'tujagues', [], ["Tujague's"]],
    ['Copper Pelican', 'pelikan', ['pelican'], ['Pelican']],
    ['Samaritan', 'mar', [], []],
  ])('in %s, %s with the terms %j marks %j', (text, query, terms, expected) => {
    const matches = splitHighlights(text, query, terms).filter(({ isMatch }) => isMatch);

    expect(matches.map((segment) => segment.text)).toEqual(expected);
  });

  test('the segments always join to the original text', () => {
    const textArbitrary = fc.string({ unit: 'grapheme' });
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const segments = splitHighlights(text, text.slice(0, 3), []);
        expect(segments.map((segment) => segment.text).join('')).toBe(text);
      }),
      { seed: SEED },
    );
  });
});
