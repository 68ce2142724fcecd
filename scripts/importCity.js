import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { printCityData, writeCityData } from './cityImport/importSteps.js';
import { readCityDirectory } from './cityImport/readCityDirectory.js';
import { resolveArgumentPath } from './lib/argumentPaths.js';
import { PROJECT_OPTIONS, PROJECT_USAGE, connectProject } from './lib/connectProject.js';
import { runScript } from './lib/runScript.js';
import { UsageError } from './lib/usageError.js';

const USAGE = `Usage: npm run import:city -- <directory> [options]

<directory> holds city.json and neighborhoods.geojson, and optionally *venues.csv and addresses.csv.

${PROJECT_USAGE}
  --dry-run       Validate the files and print the totals, without connecting or writing.
  --credit <text> Add a data credit to those of city.json. Can be repeated.
  --address-directory <directory>
                  Write the address index there instead of where the functions read it.`;

const OPTIONS = {
  ...PROJECT_OPTIONS,
  'dry-run': { type: 'boolean' },
  credit: { type: 'string', multiple: true, default: [] },
  'address-directory': { type: 'string' },
  help: { type: 'boolean' },
};

function getAddressDirectory(values, { isEmulator }) {
  if (values['address-directory']) return resolveArgumentPath(values['address-directory']);
  return fileURLToPath(new URL(isEmulator ? '../dev/.cache/addresses' : '../functions/addresses', import.meta.url));
}

await runScript(async () => {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (values.help) return console.log(USAGE);
  if (positionals.length !== 1) throw new UsageError(USAGE);

  const cityData = await readCityDirectory(resolveArgumentPath(positionals[0]));
  cityData.city.credits.push(...values.credit);
  printCityData(cityData);
  // Without the "--" separator, npm consumes --dry-run and passes it on only as this variable.
  if (values['dry-run'] || process.env.npm_config_dry_run) return console.log('Dry run: nothing was written.');

  const project = await connectProject(values);
  console.log(`Writing to ${project.description}…`);
  const counts = await writeCityData(project.firestore, cityData, getAddressDirectory(values, project));
  if (cityData.addresses && !project.isEmulator) console.log('Deploy the functions to publish the address index.');
  return counts.conflicting > 0 ? 1 : 0;
});
