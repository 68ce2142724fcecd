import { Linking } from 'react-native';
import { useDependencies } from '../contexts/DependenciesContext';

/** Returns `openWebPage(path)`, which opens one of the app's own pages, such as '/terms', in the browser. */
export default function useOpenWebPage() {
  const { config, crashReporter } = useDependencies();
  return (path) => Linking.openURL(`${config.webBaseUrl}${path}`).catch(crashReporter.captureError);
}
