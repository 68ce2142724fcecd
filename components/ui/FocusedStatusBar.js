import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Light status bar content, for a screen with a dark header, while that screen is focused. */
export default function FocusedStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
