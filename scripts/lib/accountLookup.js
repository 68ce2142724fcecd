import { UsageError } from './usageError.js';

/** Resolves to the auth user whose address is the command's only positional argument. */
export async function findAccount({ auth, description }, positionals) {
  if (positionals.length !== 1) throw new UsageError(`Expected one e-mail address; received ${positionals.length}.`);
  const email = positionals[0].trim().toLowerCase();
  try {
    return await auth.getUserByEmail(email);
  } catch (error) {
    const causes = {
      'auth/invalid-email': `"${email}" is not an e-mail address.`,
      'auth/user-not-found': `No account in ${description} has the address ${email}.`,
    };
    throw error.code in causes ? new UsageError(causes[error.code]) : error;
  }
}
