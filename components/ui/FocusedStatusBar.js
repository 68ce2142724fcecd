import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Light status bar content, for a screen that is dark at the top, while that screen is focused. */
export default function FocusedStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
