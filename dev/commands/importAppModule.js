import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { build } from 'esbuild';
import { ROOT_DIRECTORY } from './rootDirectory.js';

/** Imports a module that depends on app code, whose imports have no extensions and so do not resolve in Node. */
export async function importAppModule(modulePath) {
  const outfile = path.join(ROOT_DIRECTORY, 'dev/.cache/bundles', modulePath.replace(/\.js$/, '.mjs'));
  await build({
    entryPoints: [path.join(ROOT_DIRECTORY, modulePath)],
    outfile,
    bundle: true,
    format: 'esm',
    platform: 'node',
    packages: 'external',
  });
  return import(pathToFileURL(outfile));
}
