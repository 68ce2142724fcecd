import { format } from 'node:util';

const LIBRARY_NOTICES = [
  // @gorhom/bottom-sheet looks for a native view, and Jest has none.
  "Couldn't find the scrollable node handle id",
  // @gluestack-ui/toast renders React Native's SafeAreaView.
  'SafeAreaView has been deprecated',
];

const messages = [];

for (const method of ['warn', 'error']) {
  console[method] = (...values) => {
    const message = format(...values);
    if (!LIBRARY_NOTICES.some((notice) => message.includes(notice))) messages.push(message);
  };
}

// A warning fails the test that caused it. A test that expects one spies on the console.
afterEach(() => expect(messages.splice(0)).toEqual([]));
