import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import LiveAlerts from '../components/live/LiveAlerts';
import { useDependencies } from '../contexts/DependenciesContext';
import { DialogProvider } from '../contexts/DialogContext';
import { useTheme } from '../contexts/ThemeContext';
import { useLocationUpdates } from '../hooks/useLocation';
import { useSessionUpdates } from '../hooks/useSession';
import { createLinking } from './linking';
import { navigationRef } from './navigationRef';
import { ROUTES } from './routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

function getNavigationTheme({ colors, isDark }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background, primary: colors.brand } };
}

function renderLayout({ children }) {
  return (
    <>
      {children}
      <LiveAlerts />
    </>
  );
}

function renderScreenLayout({ children }) {
  return <DialogProvider>{children}</DialogProvider>;
}

export default function RootNavigator() {
  const { config } = useDependencies();
  const theme = useTheme();
  const routes = ROUTES.filter(({ isAdminOnly }) => config.isAdminBuild || !isAdminOnly);
  useSessionUpdates();
  useLocationUpdates();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={getNavigationTheme(theme)}
      linking={createLinking(routes, config.webBaseUrl)}
    >
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <Stack.Navigator screenOptions={{ headerShown: false }} layout={renderLayout} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {routes.map(({ name, component, isSheet, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={isSheet ? SHEET_OPTIONS : options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
