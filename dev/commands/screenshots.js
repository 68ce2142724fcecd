import { mkdir, readdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { UsageError } from '../../scripts/lib/usageError.js';
import { launchBrowser } from '../screenshots/browser.js';
import { DEVICES } from '../screenshots/previewPage.js';
import { OUTPUT_DIRECTORY, runScenario } from '../screenshots/runScenario.js';
import { getScreenshotTimeMs } from '../screenshots/screenshotTime.js';
import { startExpoServer } from './expoServers.js';
import { addCleanup, runCommand } from './runCommand.js';
import { startSeededBackend } from './seededBackend.js';

const SCENARIO_DIRECTORY = new URL('../screenshots/scenarios/', import.meta.url);

/** Each export of a file in SCENARIO_DIRECTORY is a scenario. A filter is `<file>` or `<file>/<export>`. */
async function loadScenarios(filters) {
  const fileNames = (await readdir(SCENARIO_DIRECTORY)).map((fileName) => fileName.replace(/\.js$/, ''));
  const scenarios = [];
  for (const filter of filters.length > 0 ? filters : fileNames) {
    const [fileName, exportName] = filter.split('/');
    if (!fileNames.includes(fileName))
      throw new UsageError(`No scenario file "${fileName}". Choose from ${fileNames.join(', ')}.`);
    const exported = Object.values(await import(new URL(`${fileName}.js`, SCENARIO_DIRECTORY)));
    scenarios.push(...exported.filter(({ name }) => !exportName || name === exportName));
  }
  return scenarios;
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { attach: { type: 'boolean' }, device: { type: 'string' } },
    allowPositionals: true,
  });
  const scenarios = await loadScenarios(positionals);
  const nowMs = getScreenshotTimeMs();
  const browser = await launchBrowser();
  addCleanup(() => browser.close());
  if (!values.attach) await Promise.all([startSeededBackend({ nowMs }), startExpoServer('preview')]);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });

  let failureCount = 0;
  for (const deviceName of values.device ? [values.device] : Object.keys(DEVICES)) {
    for (const scenario of scenarios) {
      try {
        await runScenario(browser, scenario, { deviceName, nowMs });
        console.log(`ok      ${scenario.name} (${deviceName})`);
      } catch (error) {
        failureCount += 1;
        console.error(`failed  ${scenario.name} (${deviceName})\n${error.stack}`);
      }
    }
  }
  return failureCount > 0 ? 1 : 0;
});
