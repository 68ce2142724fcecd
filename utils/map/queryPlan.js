import { geohashForLocation } from 'geofire-common';

// A `cell` is a geohash prefix. The empty prefix is the whole city.
const WHOLE_CITY = '';

// Finest first: about 1 by 0.6 km, 4 by 5 km and 34 by 20 km. `offsiteGeohashes` holds the same lengths.
const CELL_PRECISIONS = [6, 5, 4];

// Within the 30 values that array-contains-any accepts.
const MAX_CELL_COUNT = 24;

function listCellsAtPrecision({ north, south, east, west }, precision) {
  // A geohash character holds 5 bits, which alternate between longitude and latitude.
  const cellHeight = 180 / 2 ** Math.floor((5 * precision) / 2);
  const cellWidth = 360 / 2 ** Math.ceil((5 * precision) / 2);
  const firstRow = Math.floor(Math.max(south, -89) / cellHeight);
  const lastRow = Math.floor(Math.min(north, 89) / cellHeight);
  const firstColumn = Math.floor(Math.max(west, -179.999) / cellWidth);
  const lastColumn = Math.floor(Math.min(east, 179.999) / cellWidth);
  if ((lastRow - firstRow + 1) * (lastColumn - firstColumn + 1) > MAX_CELL_COUNT) return null;

  const cells = [];
  for (let row = firstRow; row <= lastRow; row += 1) {
    for (let column = firstColumn; column <= lastColumn; column += 1) {
      cells.push(geohashForLocation([(row + 0.5) * cellHeight, (column + 0.5) * cellWidth], precision));
    }
  }
  return cells;
}

/** Lists the finest cells that cover `bounds` without exceeding MAX_CELL_COUNT. */
export function listCells(bounds) {
  for (const precision of CELL_PRECISIONS) {
    const cells = listCellsAtPrecision(bounds, precision);
    if (cells) return cells;
  }
  return [WHOLE_CITY];
}

// A query of a larger cell stands in for a smaller one unless it reached its limit.
function isCellCovered(cell, { cells, isTruncated }) {
  return cells.some((openCell) => openCell === cell || (!isTruncated && cell.startsWith(openCell)));
}

/**
 * Returns the `{ cityId, kind, cells }` queries that load `area`, reusing the objects of `openQueries`
 * for every cell that they cover. The kinds are:
 * - 'withItems': the businesses in one cell that have upcoming items
 * - 'withoutItems': the other businesses in one cell, when `shouldIncludeAll` is true
 * - 'offsite': businesses with a popup or an off-site event in any of the cells
 * - 'live': the city's live businesses
 */
export function planQueries({ cityId, bounds, shouldIncludeAll }, openQueries = []) {
  function planKind(kind, cells) {
    const candidates = openQueries.filter((query) => query.cityId === cityId && query.kind === kind);
    const reusedQueries = new Set();
    const missingCells = [];
    for (const cell of cells) {
      const coveringQuery = candidates.find((query) => isCellCovered(cell, query));
      if (coveringQuery) reusedQueries.add(coveringQuery);
      else missingCells.push(cell);
    }
    const isBatched = kind === 'offsite' && missingCells.length > 0;
    const cellGroups = isBatched ? [missingCells] : missingCells.map((cell) => [cell]);
    return [...reusedQueries, ...cellGroups.map((group) => ({ cityId, kind, cells: group }))];
  }

  const cells = listCells(bounds);
  return [
    ...planKind('withItems', cells),
    ...(shouldIncludeAll ? planKind('withoutItems', cells) : []),
    ...(cells.includes(WHOLE_CITY) ? [] : planKind('offsite', cells)),
    ...planKind('live', [WHOLE_CITY]),
  ];
}
