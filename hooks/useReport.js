import { useNavigation } from '@react-navigation/native';
import { submitReport } from '../services/moderationService';
import { useRequireSignIn } from './useSession';
import useStableId from './useStableId';
import useWrite from './useWrite';

/**
 * Returns `openReport({ businessId, targetType, targetId, reason })`, which opens the report sheet,
 * after sign-in for a guest. `reason` preselects one of REPORT_REASONS.
 */
export function useReport() {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return (params) => requireSignIn('report', () => navigation.navigate('Report', params));
}

export function useSubmitReport({ businessId, targetType, targetId = businessId }, options) {
  const reportId = useStableId();
  return useWrite(
    (firebase, values) => submitReport(firebase, { ...values, reportId, businessId, targetType, targetId }),
    options,
  );
}
