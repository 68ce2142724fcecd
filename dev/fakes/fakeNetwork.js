export function createFakeNetwork(isInitiallyOnline = true) {
  const listeners = new Set();
  let isOnline = isInitiallyOnline;
  return {
    subscribe(onChange) {
      listeners.add(onChange);
      onChange(isOnline);
      return () => listeners.delete(onChange);
    },
    setOnline(newIsOnline) {
      isOnline = newIsOnline;
      listeners.forEach((onChange) => onChange(isOnline));
    },
  };
}
