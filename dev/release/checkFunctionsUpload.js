import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../commands/rootDirectory.js';
import { assertNoDevelopmentMarker } from './developmentMarkers.js';

const LOAD_SCRIPT = `
  await import('sharp');
  const { createFunctions } = await import('./src/createFunctions.js');
  const exportedNames = Object.keys(await import('./index.js'));
  const definedNames = Object.keys(createFunctions({ secrets: { signIn: [], push: [] } }));
  console.log(JSON.stringify({ exportedNames, definedNames }));
`;

/** Installs and loads a copy of functions/ outside the repository, as Cloud Functions does. */
export function checkFunctionsUpload() {
  const uploadDirectory = mkdtempSync(path.join(tmpdir(), 'flambeau-functions-'));
  const env = { ...process.env, GCLOUD_PROJECT: 'demo-upload-check', METADATA_SERVER_DETECTION: 'none' };
  const run = (command, commandArguments) =>
    execFileSync(command, commandArguments, { cwd: uploadDirectory, env, encoding: 'utf8' });
  try {
    cpSync(path.join(ROOT_DIRECTORY, 'functions'), uploadDirectory, {
      recursive: true,
      filter: (source) => path.basename(source) !== 'node_modules',
    });
    readdirSync(uploadDirectory, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .forEach((entry) => assertNoDevelopmentMarker(path.join(entry.parentPath, entry.name)));

    run(process.execPath, [path.join(ROOT_DIRECTORY, 'scripts/lockFunctions.js'), uploadDirectory]);
    run('npm', ['ci', '--omit=dev', '--no-audit', '--no-fund']);
    const { exportedNames, definedNames } = JSON.parse(
      run(process.execPath, ['--input-type=module', '--eval', LOAD_SCRIPT]),
    );
    assert.deepEqual(exportedNames.sort(), definedNames.sort());
    console.log(
      `The functions' upload has no development code, installs by itself and loads ${exportedNames.length} functions.`,
    );
  } finally {
    rmSync(uploadDirectory, { recursive: true });
  }
}
