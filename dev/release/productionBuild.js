import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { ROOT_DIRECTORY } from '../commands/rootDirectory.js';

const PLATFORMS = ['ios', 'android'];

// The Hermes compiler has no build for Linux on Arm.
const HAS_BYTECODE_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

// Metro caches inlined settings under TMPDIR. A separate one keeps the example values out of a real export.
const TEMPORARY_DIRECTORY = path.join(tmpdir(), 'flambeau-release-check');

export function readExampleSettings() {
  return parseEnv(readFileSync(path.join(ROOT_DIRECTORY, '.env.example'), 'utf8'));
}

/** Runs the Expo CLI on the production entry with the values of .env.example, and returns its output. */
export function runExpo(cliArguments, env) {
  mkdirSync(TEMPORARY_DIRECTORY, { recursive: true });
  return execFileSync(process.execPath, ['node_modules/expo/bin/cli', ...cliArguments], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      TMPDIR: TEMPORARY_DIRECTORY,
      ...readExampleSettings(),
      ...env,
    },
  });
}

/** Exports both platforms, and returns `[{ platform, bundlePath }]`. Each bundle has a `.map` beside it. */
export function exportBundles(outputDirectory) {
  const flags = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(HAS_BYTECODE_COMPILER ? [] : ['--no-bytecode']),
  ];
  runExpo(['export', '--source-maps', '--output-dir', outputDirectory, ...flags]);
  const { fileMetadata } = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return PLATFORMS.map((platform) => ({
    platform,
    bundlePath: path.join(outputDirectory, fileMetadata[platform].bundle),
  }));
}
