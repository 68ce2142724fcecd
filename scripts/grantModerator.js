import { parseArgs } from 'node:util';
import { findAccount } from './lib/accountLookup.js';
import { PROJECT_OPTIONS, PROJECT_USAGE, connectProject } from './lib/connectProject.js';
import { runScript } from './lib/runScript.js';
import { UsageError } from './lib/usageError.js';

const USAGE = `Usage: npm run grant:moderator -- <email> [options]

Gives the moderator role to the account with that e-mail address. It must have signed in once.

  --revoke        Take the role away instead.
${PROJECT_USAGE}
  --help          Print this text.`;

async function grantModerator() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { ...PROJECT_OPTIONS, revoke: { type: 'boolean' }, help: { type: 'boolean' } },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  const project = await connectProject(values);
  const { uid, email } = await findAccount(project, positionals);
  const userRef = project.firestore.doc(`users/${uid}`);
  if (!(await userRef.get()).exists) throw new UsageError(`${email} has no profile. It must sign in once first.`);

  const role = values.revoke ? 'member' : 'moderator';
  await userRef.update({ role });
  console.log(`${email} is now a ${role} in ${project.description}.`);
}

await runScript(grantModerator);
