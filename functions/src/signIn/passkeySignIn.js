import { readModel } from '../core/access.js';
import { createRefusal } from '../core/refusal.js';
import { CHALLENGE_LIFETIME_MS, finishCeremony, loadWebAuthn, startCeremony } from './passkeyCeremonies.js';
import { getPasskeyRef } from './passkeyStorage.js';
import { createSession } from './sessions.js';

export async function startPasskeySignIn(dependencies) {
  const { generateAuthenticationOptions } = await loadWebAuthn();
  const options = await generateAuthenticationOptions({
    rpID: dependencies.getConfig().passkeyRpId,
    timeout: CHALLENGE_LIFETIME_MS,
    userVerification: 'required',
  });
  return startCeremony(dependencies, { options, userId: null });
}

export async function finishPasskeySignIn(dependencies, { input: { challengeId, credential, homeCity } }) {
  const passkeyRef = getPasskeyRef(dependencies.firestore, credential.id);
  const [{ verifyAuthenticationResponse }, passkey] = await Promise.all([loadWebAuthn(), readModel(passkeyRef)]);
  if (!passkey) throw createRefusal('not-found', 'That passkey was removed. Sign in with your e-mail instead.');

  const { authenticationInfo } = await finishCeremony(dependencies, { challengeId, userId: null }, (expectations) =>
    verifyAuthenticationResponse({
      ...expectations,
      response: credential,
      credential: { id: passkey.credentialId, publicKey: new Uint8Array(passkey.publicKey), counter: passkey.counter },
    }),
  );
  await passkeyRef.update({
    counter: authenticationInfo.newCounter,
    lastUsedAt: new Date(dependencies.clock.getNowMs()),
  });
  return createSession(dependencies, { userId: passkey.userId, homeCity });
}
