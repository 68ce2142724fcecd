import { isInBounds } from '../../functions/shared/geo.js';
import { UsageError } from '../lib/usageError.js';
import { readCsvTable } from './csvTable.js';

export function formatRejection({ source, cause }) {
  return `${source.fileName} line ${source.line}: ${cause}`;
}

/** `readCsvTable` that also rejects rows outside `city`, and throws if that leaves none of the file's rows. */
export async function readLocatedRows(filePath, rowSchema, city) {
  const table = await readCsvTable(filePath, rowSchema);
  const rows = table.rows.filter(({ record }) => isInBounds(record, city.bounds));
  const outsideRejections = table.rows
    .filter(({ record }) => !isInBounds(record, city.bounds))
    .map(({ source, record }) => ({ source, cause: `lat ${record.lat}, lng ${record.lng} is outside ${city.name}` }));
  const rejections = [...table.rejections, ...outsideRejections].sort(
    (first, second) => first.source.line - second.source.line,
  );
  if (rows.length === 0) {
    throw new UsageError(`No row of the file is valid. The first is ${formatRejection(rejections[0])}`);
  }
  return { rows, rejections };
}
