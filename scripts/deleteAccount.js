import { parseArgs } from 'node:util';
import { deleteAccount } from '../functions/src/accounts/deleteAccount.js';
import { findAccount } from './lib/accountLookup.js';
import { PROJECT_OPTIONS, PROJECT_USAGE, connectProject } from './lib/connectProject.js';
import { runScript } from './lib/runScript.js';

const USAGE = `Usage: npm run delete:account -- <email> [options]

Deletes an account as the app does, for a request that arrived by e-mail.

  --confirm       Delete it. Without this, only print which account would be deleted.
${PROJECT_USAGE}
  --help          Print this text.`;

const OPTIONS = { ...PROJECT_OPTIONS, confirm: { type: 'boolean' }, help: { type: 'boolean' } };

/** Resolves to the text to print. */
async function runDeletion({ values, positionals }) {
  if (values.help) return USAGE;

  const project = await connectProject(values);
  const { uid, email } = await findAccount(project, positionals);
  const account = `${email} (${uid}) in ${project.description}`;
  if (!values.confirm) return `Would delete ${account}. Pass --confirm to do so; it cannot be undone.`;

  await deleteAccount({ ...project, clock: { getNowMs: Date.now } }, { userId: uid });
  return `Deleted ${account}.`;
}

await runScript(async () => console.log(await runDeletion(parseArgs({ allowPositionals: true, options: OPTIONS }))));
