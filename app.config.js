const { requireSetting } = require('./functions/shared/settings.js');

const LINKED_PATH_PREFIXES = ['/business/', '/event/'];

// A development build loads dev/phone from Metro, so it needs none of these.
const BUNDLE_SETTING_NAMES = [
  'EXPO_PUBLIC_DEFAULT_CITY_ID',
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_SENTRY_DSN',
  'EXPO_PUBLIC_WEB_BASE_URL',
];

function readSetting(name) {
  return requireSetting(name, process.env[name]);
}

function addMaps(config) {
  const keys = {
    iosGoogleMapsApiKey: readSetting('GOOGLE_MAPS_IOS_API_KEY'),
    androidGoogleMapsApiKey: readSetting('GOOGLE_MAPS_ANDROID_API_KEY'),
  };
  return { ...config, plugins: [...config.plugins, ['react-native-maps', keys]] };
}

function addHostedServices(config) {
  BUNDLE_SETTING_NAMES.forEach(readSetting);
  const host = new URL(readSetting('EXPO_PUBLIC_WEB_BASE_URL')).hostname;
  const appLinks = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: LINKED_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
  };
  const sentryProject = { organization: readSetting('SENTRY_ORG'), project: readSetting('SENTRY_PROJECT') };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`, `webcredentials:${host}`] },
    android: { ...config.android, intentFilters: [appLinks], googleServicesFile: process.env.GOOGLE_SERVICES_JSON },
    plugins: [...config.plugins, ['@sentry/react-native/expo', sentryProject]],
  };
}

/** Extends app.json with what depends on the environment. eas.json sets the variant. */
module.exports = ({ config }) => {
  const baseConfig = { ...addMaps(config), extra: { eas: { projectId: process.env.EAS_PROJECT_ID } } };
  if (process.env.APP_VARIANT === 'development') return { ...baseConfig, name: 'Flambeau Dev' };
  return {
    ...addHostedServices(baseConfig),
    name: process.env.EXPO_PUBLIC_ADMIN_BUILD === 'true' ? 'Flambeau Admin' : config.name,
  };
};
