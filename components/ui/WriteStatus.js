import useIsOnline from '../../hooks/useIsOnline';
import { OFFLINE_MESSAGE, getErrorMessage } from '../../utils/errors';
import InlineError from './InlineError';

/** Says why a control is disabled offline, or else shows the `error` of its last write. */
export default function WriteStatus({ error, style }) {
  return useIsOnline() ? (
    <InlineError message={getErrorMessage(error)} style={style} />
  ) : (
    <InlineError message={OFFLINE_MESSAGE} icon="cloud-offline" color="warning" style={style} />
  );
}
