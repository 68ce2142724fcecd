import { Linking } from 'react-native';
import { useDependencies } from '../contexts/DependenciesContext';
import { openDirections } from '../utils/directions';
import { shareBusiness, shareEvent } from '../utils/sharing';
import useToast from './useToast';

/** Actions that hand over to another app. Each says so when the device cannot. */
export default function useExternalActions() {
  const { webBaseUrl } = useDependencies().config;
  const showToast = useToast();
  const createFailureHandler = (message) => () => showToast(message, { isError: true });
  const handleShareFailure = createFailureHandler('We couldn’t share that. Try again.');

  return {
    callPhone: (phone) =>
      Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(
        createFailureHandler('This device can’t make calls'),
      ),
    openDirections: (position, label) =>
      openDirections(position, label).catch(createFailureHandler('We couldn’t open a maps app')),
    openLink: (url) => Linking.openURL(url).catch(createFailureHandler('We couldn’t open that link')),
    shareBusiness: (business) => shareBusiness({ business, webBaseUrl }).catch(handleShareFailure),
    shareEvent: (event, business) => shareEvent({ event, business, webBaseUrl }).catch(handleShareFailure),
  };
}
