import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './components/ErrorBoundary';
import { ClockProvider } from './contexts/ClockContext';
import { DependenciesContext } from './contexts/DependenciesContext';
import QueryProvider from './contexts/QueryProvider';
import { ThemeProvider } from './contexts/ThemeContext';
import { ToastProvider } from './contexts/ToastContext';
import useStoreHydration from './hooks/useStoreHydration';
import RootNavigator from './navigation/RootNavigator';

export default function App({ dependencies }) {
  const isHydrated = useStoreHydration();
  if (!isHydrated) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <DependenciesContext value={dependencies}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <ErrorBoundary crashReporter={dependencies.crashReporter}>
                <ClockProvider>
                  <QueryProvider>
                    <ToastProvider>
                      <RootNavigator />
                    </ToastProvider>
                  </QueryProvider>
                </ClockProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </DependenciesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
