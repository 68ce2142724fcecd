import { onCall } from 'firebase-functions/https';

export function createDevOutboxFunctions({ firestore }) {
  return {
    readDevOutbox: onCall(async ({ data: { token } }) => {
      const messages = await firestore.collection('devOutbox').where('token', '==', token).get();
      return messages.docs.map((message) => ({ id: message.id, ...message.data() }));
    }),
  };
}
