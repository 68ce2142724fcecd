import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST, PORTS } from '../settings.js';
import { connectAdmin } from './admin.js';

/** Starts an SMTP server that stores each message in the `devMail` collection and calls `onMessage`. */
export async function startMailServer(onMessage) {
  async function storeMessage(stream, session) {
    const { subject, text, html } = await simpleParser(stream);
    const message = { to: session.envelope.rcptTo[0].address, subject, text, html, receivedAtMs: Date.now() };
    await connectAdmin().firestore.collection('devMail').add(message);
    onMessage?.(message);
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) => storeMessage(stream, session).then(() => callback(), callback),
  });
  await once(server.listen(PORTS.smtp, LOOPBACK_HOST), 'listening');
  return { stop: () => new Promise((resolve) => server.close(resolve)) };
}
