import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { UsageError } from '../lib/usageError.js';

/** Resolves to the file's text, without a byte order mark and with "\n" line ends. */
export async function readTextFile(filePath) {
  const bytes = await readFile(filePath).catch((error) => {
    throw new UsageError(`Cannot read ${filePath}: ${error.code === 'ENOENT' ? 'it does not exist' : error.code}.`);
  });
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw new UsageError(`${path.basename(filePath)} is not UTF-8. Save it as UTF-8 ("CSV UTF-8" in a spreadsheet).`);
  }
}

export function formatIssues(zodError) {
  return zodError.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`.trim()).join('; ');
}

function parseJson(text, fileName) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new UsageError(`${fileName} is not valid JSON: ${error.message}`);
  }
}

/** Resolves to the JSON file's value as parsed by the zod `schema`. */
export async function readJsonFile(filePath, schema) {
  const fileName = path.basename(filePath);
  const result = schema.safeParse(parseJson(await readTextFile(filePath), fileName));
  if (!result.success) throw new UsageError(`${fileName}: ${formatIssues(result.error)}`);
  return result.data;
}
