import { Linking, TextInput } from 'react-native';

const ROBOTO_FILES = {
  400: require('@fontsource/roboto/files/roboto-latin-400-normal.woff2'),
  600: require('@fontsource/roboto/files/roboto-latin-600-normal.woff2'),
  700: require('@fontsource/roboto/files/roboto-latin-700-normal.woff2'),
  800: require('@fontsource/roboto/files/roboto-latin-800-normal.woff2'),
};

// A covered screen keeps its layout on a phone. The browser gives it no size, which collapses the map's sheet.
class VisibleResizeObserver extends ResizeObserver {
  constructor(callback) {
    // MapLibre skips an element's first entry, so that one is delivered even while hidden.
    const reportedElements = new WeakSet();
    const isFirstMapEntry = (target) => target.classList.contains('maplibregl-map') && !reportedElements.has(target);
    const shouldReport = ({ target }) => target.getClientRects().length > 0 || isFirstMapEntry(target);
    super((entries, observer) => {
      const reportedEntries = entries.filter(shouldReport);
      reportedEntries.forEach(({ target }) => reportedElements.add(target));
      if (reportedEntries.length > 0) callback(reportedEntries, observer);
    });
  }
}

/** Gives the browser Android's system font and a phone's lack of focus rings and scroll bars. */
export function setUpBrowser() {
  for (const [weight, url] of Object.entries(ROBOTO_FILES)) {
    document.fonts.add(new FontFace('Roboto', `url(${url})`, { weight }));
  }
  const style = document.createElement('style');
  style.textContent = '* { outline: none !important; scrollbar-width: none; }';
  document.head.append(style);

  window.ResizeObserver = VisibleResizeObserver;

  Linking.openSettings = async () => console.info('A phone would open its settings here.');

  // BottomSheetTextInput calls this on blur, and react-native-web has only the older name.
  TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();
}
