const REDACTED = '[redacted]';

// "arguments" holds the objects that a console breadcrumb logged, which can be anything.
const SENSITIVE_KEY_PATTERN =
  /^(arguments|e-?mail|code|(push)?token|phone|(center)?(lat|lng)|latitude|longitude|geohash|north|south|east|west)$/i;

const SENSITIVE_TEXT_PATTERNS = [
  // An e-mail address, plain or URL-encoded
  /[\w.%+'-]{1,64}(@|%40)[\w-]+(\.[\w-]+)*\.[a-z]{2,}/gi,
  // A coordinate with a precision of about 100 m or finer
  /-?\b\d{1,3}\.\d{3,}\b/g,
  // A sign-in code
  /\b\d{6}\b/g,
];

// Source maps and grouping need these fields, in which a number can look like a sign-in code.
// sdkProcessingMetadata holds cyclic objects, and the SDK removes it before sending.
const PRESERVED_KEYS = ['stacktrace', 'debug_meta', 'sdk', 'release', 'dist', 'sdkProcessingMetadata'];

function scrubText(text) {
  return SENSITIVE_TEXT_PATTERNS.reduce((result, pattern) => result.replace(pattern, REDACTED), text);
}

function scrubField(key, value) {
  if (PRESERVED_KEYS.includes(key)) return value;
  return SENSITIVE_KEY_PATTERN.test(key) ? REDACTED : scrubCrashReport(value);
}

/** Returns a copy of a Sentry event or breadcrumb without e-mail addresses, sign-in codes and coordinates. */
export function scrubCrashReport(value) {
  if (typeof value === 'string') return scrubText(value);
  if (value === null || typeof value !== 'object') return value;
  if (Array.isArray(value)) return value.map(scrubCrashReport);
  return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, scrubField(key, field)]));
}
