import { requireSetting } from '../functions/shared/settings';

// Expo inlines a variable only where its full `process.env.EXPO_PUBLIC_…` name is written out.
export function readProductionConfig() {
  return {
    firebaseOptions: {
      apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
      appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
      projectId: requireSetting('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
    },
    sentryDsn: requireSetting('EXPO_PUBLIC_SENTRY_DSN', process.env.EXPO_PUBLIC_SENTRY_DSN),
    webBaseUrl: requireSetting('EXPO_PUBLIC_WEB_BASE_URL', process.env.EXPO_PUBLIC_WEB_BASE_URL),
    defaultCityId: requireSetting('EXPO_PUBLIC_DEFAULT_CITY_ID', process.env.EXPO_PUBLIC_DEFAULT_CITY_ID),
    isAdminBuild: process.env.EXPO_PUBLIC_ADMIN_BUILD === 'true',
  };
}
