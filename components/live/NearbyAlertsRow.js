import useIsOnline from '../../hooks/useIsOnline';
import { useNearbyAlertsSetting } from '../../hooks/useNearbyAlerts';
import { getErrorMessage } from '../../utils/errors';
import InlineError from '../ui/InlineError';
import SwitchRow from '../ui/SwitchRow';

export default function NearbyAlertsRow() {
  const { isOptedIn, setOptedIn, error, isLocationMissing } = useNearbyAlertsSetting();
  return (
    <>
      <SwitchRow
        icon="navigate"
        title="Nearby alerts"
        subtitle={
          isLocationMissing
            ? 'Turn on location in Settings to get these'
            : 'Up to 3 a day. Stores your rough location while on.'
        }
        value={isOptedIn}
        onChange={setOptedIn}
        isDisabled={!useIsOnline()}
      />
      <InlineError message={getErrorMessage(error)} />
    </>
  );
}
