import { parseArgs } from 'node:util';
import { PROJECT_OPTIONS, PROJECT_USAGE, connectProject } from './lib/connectProject.js';
import { runScript } from './lib/runScript.js';
import { UsageError } from './lib/usageError.js';

const USAGE = `Usage: npm run grant:moderator -- <email> [options]

Gives the moderator role to the account with that e-mail address.

  --revoke        Take the role away instead.
${PROJECT_USAGE}
  --help          Print this text.`;

async function findUserId({ auth, description }, email) {
  try {
    return (await auth.getUserByEmail(email)).uid;
  } catch (error) {
    if (error.code === 'auth/invalid-email') throw new UsageError(`"${email}" is not an e-mail address.`);
    if (error.code === 'auth/user-not-found') {
      throw new UsageError(`No account in ${description} has the address ${email}. It must sign in once first.`);
    }
    throw error;
  }
}

async function grantModerator() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { ...PROJECT_OPTIONS, revoke: { type: 'boolean' }, help: { type: 'boolean' } },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  if (positionals.length !== 1)
    throw new UsageError(`Expected one e-mail address; received ${positionals.length}.\n\n${USAGE}`);

  const email = positionals[0].trim().toLowerCase();
  const project = await connectProject(values);
  const userRef = project.firestore.doc(`users/${await findUserId(project, email)}`);
  if (!(await userRef.get()).exists) throw new UsageError(`${email} has no profile. It must sign in once first.`);

  const role = values.revoke ? 'member' : 'moderator';
  await userRef.update({ role });
  console.log(`${email} is now a ${role} in ${project.description}.`);
}

await runScript(grantModerator);
