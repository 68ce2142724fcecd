import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { UsageError } from '../../scripts/lib/usageError.js';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const FLAGS = [
  '--use-angle=swiftshader',
  '--enable-unsafe-swiftshader',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
];

export function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    PROGRAM_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new UsageError('Missing prerequisite: install Chromium, or set CHROMIUM_PATH to it.');
  return executablePath;
}

export function launchBrowser() {
  return chromium.launch({ executablePath: findChromium(), args: FLAGS, handleSIGINT: false });
}
