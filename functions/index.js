import { fileURLToPath } from 'node:url';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret } from 'firebase-functions/params';
import { requireSetting } from './shared/settings.js';
import { readAddressFile } from './src/adapters/addressFiles.js';
import { createHttpPushGateway } from './src/adapters/httpPushGateway.js';
import { createSmtpMailer } from './src/adapters/smtpMailer.js';
import { createFunctions } from './src/createFunctions.js';

const ADDRESS_DIRECTORY = fileURLToPath(new URL('addresses', import.meta.url));

function readSetting(name) {
  return requireSetting(name, process.env[name]);
}

function getConfig() {
  return {
    webBaseUrl: readSetting('WEB_BASE_URL'),
    supportEmail: readSetting('SUPPORT_EMAIL'),
    iosAppId: readSetting('IOS_APP_ID'),
    androidPackage: readSetting('ANDROID_PACKAGE'),
    androidCertificateFingerprints: readSetting('ANDROID_CERTIFICATE_FINGERPRINTS').split(','),
    passkeyRpId: new URL(readSetting('WEB_BASE_URL')).hostname,
    // A secret is present only in the functions that list it, so it is read where it is used.
    getSignInCodeSecret: () => readSetting('SIGN_IN_CODE_SECRET'),
  };
}

initializeApp();

export const {
  acceptInvitation,
  decideClaim,
  deleteAccount,
  deleteUnusedEventPhotos,
  editMedia,
  endLive,
  finishPasskeyRegistration,
  finishPasskeySignIn,
  geocode,
  goLive,
  listPasskeys,
  manageOwners,
  moderate,
  onBroadcastCreated,
  onEventWritten,
  onFollowWritten,
  onPopupWritten,
  onSpecialWritten,
  readModerationData,
  refreshUpcomingItems,
  registerPushToken,
  removePasskey,
  requestSignInCode,
  searchCity,
  serveHttp,
  startPasskeyRegistration,
  startPasskeySignIn,
  submitClaim,
  submitReport,
  syncMapEntryOfBusiness,
  syncNewSavedEvent,
  syncSavedEventsOfBusiness,
  syncSavedEventsOfEvent,
  unregisterPushToken,
  updateBusinessProfile,
  uploadPhoto,
  verifySignInCode,
} = createFunctions({
  firestore: getFirestore(),
  auth: getAuth(),
  clock: { getNowMs: Date.now },
  getConfig,
  secrets: {
    signIn: [defineSecret('SMTP_URL'), defineSecret('SIGN_IN_CODE_SECRET')],
    push: [defineSecret('PUSH_GATEWAY_SECRET')],
  },
  mailer: createSmtpMailer(() => ({ smtpUrl: readSetting('SMTP_URL'), mailFrom: readSetting('MAIL_FROM') })),
  pushGateway: createHttpPushGateway(() => ({
    url: process.env.PUSH_GATEWAY_URL,
    secret: process.env.PUSH_GATEWAY_SECRET,
  })),
  loadAddresses: (cityId) => readAddressFile(ADDRESS_DIRECTORY, cityId),
});
