import path from 'node:path';

/** `npm run` changes to the package's directory, and keeps the caller's in INIT_CWD. */
export function resolveArgumentPath(argument) {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}
