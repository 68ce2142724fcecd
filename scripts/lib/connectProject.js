import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { UsageError } from './usageError.js';

const DEFAULT_EMULATOR_PROJECT_ID = 'demo-flambeau';
const DEFAULT_EMULATOR_HOSTS = {
  FIRESTORE_EMULATOR_HOST: '127.0.0.1:8080',
  FIREBASE_AUTH_EMULATOR_HOST: '127.0.0.1:9099',
};

/** The `parseArgs` options whose values `resolveProject` and `connectProject` take. */
export const PROJECT_OPTIONS = { emulator: { type: 'boolean' }, project: { type: 'string' } };

export const PROJECT_USAGE = `  --emulator      Use the local emulators (the default).
  --project <id>  Use this Firebase project, with Application Default Credentials.
                  An ID that starts with "demo-" exists only on the emulators.`;

/** Returns `{ projectId, isEmulator, description }`. Only an explicit `project` can select a real project. */
export function resolveProject({ emulator = false, project: projectId = DEFAULT_EMULATOR_PROJECT_ID }) {
  if (!/^[a-z][a-z0-9-]+$/.test(projectId)) {
    throw new UsageError(`--project must be a Firebase project ID; received "${projectId}".`);
  }
  const isEmulator = emulator || projectId.startsWith('demo-');
  const emulatorVariable = Object.keys(DEFAULT_EMULATOR_HOSTS).find((name) => process.env[name]);
  if (!isEmulator && emulatorVariable) {
    throw new UsageError(
      `${emulatorVariable} is set, so project "${projectId}" would not be reached. Unset it, or pass --emulator.`,
    );
  }
  return { projectId, isEmulator, description: `${isEmulator ? 'the emulator project' : 'project'} ${projectId}` };
}

async function selectEmulators() {
  for (const [name, host] of Object.entries(DEFAULT_EMULATOR_HOSTS)) process.env[name] ||= host;
  process.env.METADATA_SERVER_DETECTION = 'none';

  // The admin SDK retries a refused connection for minutes.
  const host = process.env.FIRESTORE_EMULATOR_HOST;
  await fetch(`http://${host}`).catch(() => {
    throw new UsageError(`No Firestore emulator answers at ${host}. Start "npm run dev", or pass --project <id>.`);
  });
}

/** Resolves to the admin SDK's `{ app, auth, firestore }` and the fields of `resolveProject`. */
export async function connectProject(options) {
  const project = resolveProject(options);
  if (project.isEmulator) await selectEmulators();
  const app = initializeApp({ projectId: project.projectId });
  return { ...project, app, auth: getAuth(app), firestore: getFirestore(app) };
}
