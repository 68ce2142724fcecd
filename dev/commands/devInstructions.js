import { DEMO_ACCOUNTS } from '../demo/demoAccounts.js';
import { PORTS } from '../settings.js';

/** The emulators that the app connects to. */
export const EMULATOR_PORTS = [PORTS.auth, PORTS.firestore, PORTS.functions];

function listPhoneLines(lanAddress) {
  if (lanAddress) {
    return [
      `Open the development build and enter http://${lanAddress}:${PORTS.phone}`,
      'Anyone on this network can read and change the emulators’ data.',
    ];
  }
  return [
    `Open the development build and enter http://localhost:${PORTS.phone}`,
    'Android over USB, or its emulator, first needs:',
    `  for port in ${[PORTS.phone, ...EMULATOR_PORTS].join(' ')}; do adb reverse tcp:$port tcp:$port; done`,
    'For a phone on your Wi-Fi, run "npm run dev -- --lan" instead.',
  ];
}

export function formatInstructions({ lanAddress, previewUrl }) {
  const linesByHeading = {
    Phone: [...listPhoneLines(lanAddress), 'Expo Go cannot run this app. The README says how to get the build.'],
    'Browser preview': [`Open ${previewUrl} in a phone-sized window. The first load takes about a minute.`],
    'Sign in': [
      `One tap: ${DEMO_ACCOUNTS.map(({ label }) => label).join(', ')}.`,
      'Or enter any e-mail address. Its code is printed here.',
    ],
  };
  const sections = Object.entries(linesByHeading).map(([heading, lines]) => [heading, ...lines].join('\n  '));
  return ['\nFlambeau is running.', ...sections, 'Press Ctrl-C to stop everything.\n'].join('\n\n');
}
