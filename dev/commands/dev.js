import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { printCityData, writeCityData } from '../../scripts/cityImport/importSteps.js';
import { readCityDirectory } from '../../scripts/cityImport/readCityDirectory.js';
import { resolveArgumentPath } from '../../scripts/lib/argumentPaths.js';
import { UsageError } from '../../scripts/lib/usageError.js';
import { readCityBaseMapFeatures } from '../demo/cityBaseMap.js';
import { ADDRESS_DIRECTORY, writeBaseMap } from '../demo/generatedFiles.js';
import { PORTS } from '../settings.js';
import { EMULATOR_PORTS, formatInstructions } from './devInstructions.js';
import { PREVIEW_URL, startExpoServer } from './expoServers.js';
import { forwardPort, selectLanAddress } from './lanAccess.js';
import { requireFreePort } from './prerequisites.js';
import { runCommand } from './runCommand.js';
import { startSeededBackend } from './seededBackend.js';

const USAGE = `Usage: npm run dev -- [options]

  --lan                    Let a phone on this network reach the app and the emulators.
  --lan-address <address>  The same, on the network where this computer has that address.
  --city-data <directory>  Also import that city, and draw its base map in the preview.`;

const OPTIONS = {
  lan: { type: 'boolean' },
  'lan-address': { type: 'string' },
  'city-data': { type: 'string' },
  help: { type: 'boolean' },
};

/** Reads the files now, so that a mistake shows before anything starts. Resolves to the function that writes them. */
async function prepareCityImport(directory) {
  const cityData = await readCityDirectory(directory);
  const baseMapFeatures = await readCityBaseMapFeatures(directory, cityData.city.id);
  printCityData(cityData);
  return async (firestore) => {
    console.log(`Importing ${cityData.city.name}…`);
    await writeCityData(firestore, cityData, ADDRESS_DIRECTORY);
    await writeBaseMap(baseMapFeatures);
  };
}

function startPhoneServer(lanAddress) {
  if (!lanAddress) return startExpoServer('phone', { flags: ['--dev-client', '--localhost'] });
  return startExpoServer('phone', {
    flags: ['--dev-client', '--lan'],
    env: { EXPO_PUBLIC_EMULATOR_HOST: lanAddress, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
  });
}

function printMail({ to, subject }) {
  console.log(`Mail to ${to}: ${subject}`);
}

async function rejectOnExit([name, child]) {
  if (child.exitCode === null) await once(child, 'exit');
  throw new UsageError(`${name} stopped unexpectedly.`);
}

await runCommand(async () => {
  const { values } = parseArgs({ options: OPTIONS });
  if (values.help) return console.log(USAGE);
  const lanAddress = values.lan || values['lan-address'] ? selectLanAddress(values['lan-address']) : null;
  const seedExtraData = values['city-data'] ? await prepareCityImport(resolveArgumentPath(values['city-data'])) : null;
  for (const name of ['phone', 'preview']) await requireFreePort(PORTS[name], name);

  console.log('Starting the Firebase emulators and seeding the demo city…');
  const { emulators } = await startSeededBackend({ nowMs: Date.now(), seedExtraData, onMail: printMail });
  if (lanAddress) await Promise.all(EMULATOR_PORTS.map((port) => forwardPort(lanAddress, port)));

  console.log('Starting Metro…');
  const [phoneServer, previewServer] = await Promise.all([startPhoneServer(lanAddress), startExpoServer('preview')]);
  console.log(formatInstructions({ lanAddress, previewUrl: PREVIEW_URL }));

  const children = {
    'The Firebase CLI': emulators,
    'Metro for the phone': phoneServer,
    'Metro for the preview': previewServer,
  };
  return Promise.race(Object.entries(children).map(rejectOnExit));
});
