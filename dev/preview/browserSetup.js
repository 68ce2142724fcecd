import { Linking, TextInput } from 'react-native';

const ROBOTO_FILES = {
  400: require('@fontsource/roboto/files/roboto-latin-400-normal.woff2'),
  600: require('@fontsource/roboto/files/roboto-latin-600-normal.woff2'),
  700: require('@fontsource/roboto/files/roboto-latin-700-normal.woff2'),
  800: require('@fontsource/roboto/files/roboto-latin-800-normal.woff2'),
};

/** Gives the browser Android's system font and a phone's lack of focus rings and scroll bars. */
export function setUpBrowser() {
  for (const [weight, url] of Object.entries(ROBOTO_FILES)) {
    document.fonts.add(new FontFace('Roboto', `url(${url})`, { weight }));
  }
  const style = document.createElement('style');
  style.textContent = '* { outline: none !important; scrollbar-width: none; }';
  document.head.append(style);

  Linking.openSettings = async () => console.info('A phone would open its settings here.');

  // BottomSheetTextInput calls this on blur, and react-native-web has only the older name.
  TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();
}
