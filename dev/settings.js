export const PROJECT_ID = 'demo-flambeau';
export const LOOPBACK_HOST = '127.0.0.1';
export const DEMO_CITY_ID = 'new-orleans';
export const PASSKEY_RP_ID = 'flambeau.test';

// The emulator ports repeat firebase.dev.json, which the Firebase CLI reads.
export const PORTS = { auth: 9099, firestore: 8080, functions: 5001, smtp: 2525, phone: 8081, preview: 8082 };

export function getWebBaseUrl(host = LOOPBACK_HOST) {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/us-central1/serveHttp`;
}

export function getServerConfig() {
  return {
    webBaseUrl: getWebBaseUrl(),
    supportEmail: 'support@flambeau.test',
    iosAppId: 'DEVTEAM000.app.flambeau',
    androidPackage: 'app.flambeau',
    androidCertificateFingerprints: [Array(32).fill('AB').join(':')],
    passkeyRpId: PASSKEY_RP_ID,
    getSignInCodeSecret: () => 'development-secret',
  };
}
