import fc from 'fast-check';
import { codeRequestSchema } from '../../functions/shared/schemas/signIn';
import { scrubCrashReport } from '../../utils/crashReportScrubbing';

const PROPERTY_OPTIONS = { seed: 3 };

function scrubMessage(message) {
  return scrubCrashReport({ exception: { values: [{ value: message }] } }).exception.values[0].value;
}

test.each([
  ['No account for Ana.B+bar@mail.example.com.', 'No account for [redacted].'],
  ['GET /verify?email=ana%40example.com&x=1', 'GET /verify?email=[redacted]&x=1'],
  ['Code 042917 was refused', 'Code [redacted] was refused'],
  ['Cannot open geo:29.9574,-90.0665', 'Cannot open geo:[redacted],[redacted]'],
  ['{"lat":29.958,"lng":-90.065}', '{"lat":[redacted],"lng":[redacted]}'],
])('scrubs the message %j', (message, expectedMessage) => {
  expect(scrubMessage(message)).toBe(expectedMessage);
});

test.each([
  'No server snapshot within 15000 ms',
  'Failed at 2027-01-15T18:35:07.123Z',
  'Unable to load @shopify/flash-list@2.0.2',
])('keeps the message %j', (message) => {
  expect(scrubMessage(message)).toBe(message);
});

test('removes every address that sign-in accepts', () => {
  const acceptedEmail = fc.emailAddress().filter((email) => codeRequestSchema.safeParse({ email }).success);

  fc.assert(
    fc.property(acceptedEmail, (email) => scrubMessage(`to <${email}>`) === 'to <[redacted]>'),
    PROPERTY_OPTIONS,
  );
});

test('removes sensitive fields at any depth, whatever their type', () => {
  const event = { extra: { calls: [{ code: 42917, position: { lat: 29.9, lng: -90 }, count: 2 }] } };

  expect(scrubCrashReport(event).extra.calls).toEqual([
    { code: '[redacted]', position: { lat: '[redacted]', lng: '[redacted]' }, count: 2 },
  ]);
});

test('drops the logged objects of a console breadcrumb, even cyclic ones', () => {
  const loggedObject = {};
  loggedObject.self = loggedObject;

  expect(scrubCrashReport({ message: 'ana@example.com', data: { arguments: [loggedObject] } })).toEqual({
    message: '[redacted]',
    data: { arguments: '[redacted]' },
  });
});

test('keeps the stack trace and the release', () => {
  const event = {
    release: 'app.flambeau@1.0.0+100234',
    exception: { values: [{ stacktrace: { frames: [{ filename: 'app:///index.bundle', colno: 123456 }] } }] },
  };

  expect(scrubCrashReport(event)).toEqual(event);
});
