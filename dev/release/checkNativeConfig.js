import assert from 'node:assert/strict';
import { readExampleSettings, runExpo } from './productionBuild.js';

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCalendarsUsageDescription',
  'NSCalendarsWriteOnlyAccessUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

// expo-dev-client adds this key, and a build phase that strips it from release builds.
const DEBUG_ONLY_IOS_USAGE_KEY = 'NSLocalNetworkUsageDescription';

// expo-notifications adds POST_NOTIFICATIONS and RECEIVE_BOOT_COMPLETED from its own manifest.
const EXPECTED_ANDROID_PERMISSIONS = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET', 'VIBRATE'];

function introspectConfig(env) {
  return JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], env));
}

function checkProductionConfig() {
  const { ios, android } = introspectConfig()._internal.modResults;
  const host = new URL(readExampleSettings().EXPO_PUBLIC_WEB_BASE_URL).hostname;

  const usageKeys = Object.keys(ios.infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEBUG_ONLY_IOS_USAGE_KEY,
  );
  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.deepEqual(ios.entitlements['com.apple.developer.associated-domains'], [
    `applinks:${host}`,
    `webcredentials:${host}`,
  ]);
  assert.ok(ios.infoPlist.GMSApiKey, 'Info.plist has no GMSApiKey');

  const { manifest } = android.manifest;
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  for (const text of [host, 'com.google.android.geo.API_KEY']) {
    assert.ok(JSON.stringify(manifest.application).includes(text), `The Android manifest lacks ${text}`);
  }
}

export function checkNativeConfig() {
  checkProductionConfig();
  assert.equal(introspectConfig({ APP_VARIANT: 'development', EXPO_PUBLIC_SENTRY_DSN: '' }).name, 'Flambeau Dev');
  assert.throws(
    () => introspectConfig({ EXPO_PUBLIC_SENTRY_DSN: '' }),
    /Missing environment variable EXPO_PUBLIC_SENTRY_DSN/,
  );
  console.log('The native configuration has only the expected permissions, and its links and keys.');
}
