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

/** The app's PushGateway. `deliver` and `open` act as the system does for an arrival and a tap. */
export function createFakePushGateway({ token }) {
  const receiveHandlers = new Set();
  const openHandlers = new Set();
  const addHandler = (handlers) => (handler) => {
    handlers.add(handler);
    return () => handlers.delete(handler);
  };
  return {
    register: async () => token,
    onReceive: addHandler(receiveHandlers),
    onOpen: addHandler(openHandlers),
    deliver: (notification) => receiveHandlers.forEach((handler) => handler(notification)),
    open: (notification) => openHandlers.forEach((handler) => handler(notification)),
  };
}
