/** Returns `value`, or throws an error that names the environment variable `name`. */
export function requireSetting(name, value) {
  if (!value) throw new Error(`Missing environment variable ${name}. See .env.example.`);
  return value;
}
