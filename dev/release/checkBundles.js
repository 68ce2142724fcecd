import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../commands/rootDirectory.js';
import { assertNoDevelopmentMarker } from './developmentMarkers.js';
import { exportBundles } from './productionBuild.js';

const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|__tests__|benchmarks)\//;

export function checkBundles() {
  for (const { platform, bundlePath } of exportBundles(path.join(ROOT_DIRECTORY, 'dist'))) {
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    assert.ok(sources.includes('/App.js'), `The ${platform} source map does not list /App.js`);
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
      [],
    );
    assertNoDevelopmentMarker(bundlePath);
    console.log(
      `The ${platform} bundle is ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB and has no development code.`,
    );
  }
}
