import path from 'node:path';
import Papa from 'papaparse';
import { z } from 'zod';
import { UsageError } from '../lib/usageError.js';
import { formatIssues, readTextFile } from './inputFiles.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_COUNT = 20;

export const requiredCellSchema = z.string('is empty');

/** A number between `-limit` and `limit`. No thousands separator fits that range, so a comma is a decimal mark. */
function createDegreesSchema(limit) {
  return requiredCellSchema
    .transform((text) => text.replace(',', '.').replace('−', '-'))
    .refine((text) => /^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i.test(text) && Math.abs(text) <= limit, {
      error: ({ input }) => `must be a number between -${limit} and ${limit}; received "${input}"`,
    })
    .transform(Number);
}

export const POSITION_COLUMNS = { lat: createDegreesSchema(90), lng: createDegreesSchema(180) };

function cleanCell(cell) {
  return cell
    .normalize()
    .replace(/\u200B|\uFEFF/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** 'Opening Hours' → 'opening_hours' */
function toColumnName(cell) {
  return cleanCell(cell).toLowerCase().replace(/[ -]/g, '_');
}

/** The delimiter is the one that yields the header, since a title row misleads detection by frequency. */
function findHeader(text, requiredColumns, fileName) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse(text, { delimiter, preview: MAX_HEADER_ROW_COUNT }).data.map((cells, rowIndex) => {
      const columns = cells.map(toColumnName);
      return { delimiter, rowIndex, columns, missing: requiredColumns.filter((name) => !columns.includes(name)) };
    }),
  );
  const [header] = candidates.sort((first, second) => first.missing.length - second.missing.length);
  const missing = header?.missing ?? requiredColumns;
  if (missing.length > 0) {
    throw new UsageError(
      `${fileName} has no column named ${missing.join(', ')}. Its header row needs ${requiredColumns.join(', ')}.`,
    );
  }
  return header;
}

/** Lists `{ line, cells }`. A quoted cell can span lines, so a row's line is not its index. */
function splitRows(text, delimiter, fileName) {
  const rows = [];
  let line = 1;
  let offset = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      // An unbalanced quote swallows the rows after it, so rejecting only this row would hide them.
      if (errors.length > 0) throw new UsageError(`${fileName} line ${line}: ${errors[0].message}. Check its quotes.`);
      rows.push({ line, cells: data.map(cleanCell) });
      line += text.slice(offset, meta.cursor).split('\n').length - 1;
      offset = meta.cursor;
    },
  });
  return rows;
}

function parseRow(cells, columns, rowSchema) {
  if (cells.slice(columns.length).some(Boolean)) {
    return { cause: `has ${cells.length} cells but the header has ${columns.length}; quote cells with a delimiter` };
  }
  const result = rowSchema.safeParse(
    Object.fromEntries(columns.map((name, index) => [name, cells[index] || undefined])),
  );
  return result.success ? { record: result.data } : { cause: formatIssues(result.error) };
}

/**
 * Reads a CSV file whose columns are the fields of the zod object `rowSchema`. An empty cell is undefined.
 * Resolves to `{ rows: [{ source, record }], rejections: [{ source, cause }] }`, where `source` is
 * `{ fileName, line }`.
 */
export async function readCsvTable(filePath, rowSchema) {
  const fileName = path.basename(filePath);
  const text = await readTextFile(filePath);
  const knownColumns = Object.keys(rowSchema.shape);
  const requiredColumns = knownColumns.filter((name) => !rowSchema.shape[name].safeParse(undefined).success);
  const { delimiter, rowIndex, columns } = findHeader(text, requiredColumns, fileName);
  const repeatedColumn = knownColumns.find((name) => columns.indexOf(name) !== columns.lastIndexOf(name));
  if (repeatedColumn) throw new UsageError(`${fileName} has two columns named ${repeatedColumn}. Remove one.`);

  const results = splitRows(text, delimiter, fileName)
    .slice(rowIndex + 1)
    .filter(({ cells }) => cells.some(Boolean))
    .map(({ line, cells }) => ({ source: { fileName, line }, ...parseRow(cells, columns, rowSchema) }));
  if (results.length === 0) throw new UsageError(`${fileName} has no rows below its header. Fill or remove it.`);
  return { rows: results.filter(({ record }) => record), rejections: results.filter(({ cause }) => cause) };
}
