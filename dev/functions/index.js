import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { readAddressFile } from '../../functions/src/adapters/addressFiles.js';
import { createSmtpMailer } from '../../functions/src/adapters/smtpMailer.js';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { ADDRESS_DIRECTORY } from '../demo/generatedFiles.js';
import { retryUnknownCommitErrors } from '../emulators/commitRetry.js';
import { retryAbortedTransactions } from '../emulators/transactionRetry.js';
import { createFakePushSender } from '../fakePush.js';
import { LOOPBACK_HOST, PORTS, getServerConfig } from '../settings.js';
import { createDevLoginFunctions } from './devLogins.js';
import { createDevOutboxFunctions } from './devOutbox.js';

initializeApp();
retryUnknownCommitErrors();

const dependencies = {
  firestore: retryAbortedTransactions(getFirestore()),
  auth: getAuth(),
  clock: { getNowMs: Date.now },
  getConfig: getServerConfig,
  secrets: { signIn: [], push: [] },
  mailer: createSmtpMailer(() => ({
    smtpUrl: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
    mailFrom: 'Flambeau <hello@flambeau.test>',
  })),
  pushGateway: createFakePushSender(getFirestore()),
  loadAddresses: (cityId) => readAddressFile(ADDRESS_DIRECTORY, cityId),
};

const functions = {
  ...createFunctions(dependencies),
  ...createDevLoginFunctions(dependencies),
  ...createDevOutboxFunctions(dependencies),
};

// The emulator loads this module with require(), and Node returns the export of this name.
export { functions as 'module.exports' };
