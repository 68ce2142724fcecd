const POLL_INTERVAL_MS = 2000;

/** The server's PushGateway. Records each send in `sentMessages` and in the `devOutbox` collection. */
export function createFakePushSender(firestore) {
  const sentMessages = [];
  return {
    sentMessages,
    async send(token, title, body, data = {}) {
      const message = { token, title, body, data, sentAtMs: Date.now() };
      sentMessages.push(message);
      await firestore.collection('devOutbox').add(message);
    },
  };
}

/**
 * The app's PushGateway. Once registered, it polls `readOutbox(token)` for the sender's messages.
 * `deliver` and `open` act as the system does for an arrival and a tap.
 */
export function createFakePushGateway({ token, readOutbox }) {
  const receiveHandlers = new Set();
  const openHandlers = new Set();
  const deliveredIds = new Set();
  let isRegistered = false;

  function deliver(notification) {
    receiveHandlers.forEach((handler) => handler(notification));
  }

  async function deliverNewMessages() {
    if (!isRegistered) return;
    // A failed poll means that the device is offline, and the next one catches up.
    const messages = await readOutbox(token).catch(() => []);
    for (const message of messages.filter(({ id }) => !deliveredIds.has(id))) {
      deliveredIds.add(message.id);
      deliver(message);
    }
  }

  return {
    async register() {
      isRegistered = true;
      return token;
    },
    onReceive(handler) {
      const timer = setInterval(deliverNewMessages, POLL_INTERVAL_MS);
      receiveHandlers.add(handler);
      return () => {
        clearInterval(timer);
        receiveHandlers.delete(handler);
      };
    },
    onOpen(handler) {
      openHandlers.add(handler);
      return () => openHandlers.delete(handler);
    },
    deliver,
    open: (notification) => openHandlers.forEach((handler) => handler(notification)),
  };
}
