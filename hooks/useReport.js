import { useNavigation } from '@react-navigation/native';
import { useRequireSignIn } from './useSession';

/**
 * Returns `openReport({ businessId, targetType, targetId, reason })`, which opens the report sheet,
 * after sign-in for a guest. `reason` preselects one of REPORT_REASONS.
 */
export function useReport() {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return (params) => requireSignIn('report', () => navigation.navigate('Report', params));
}

export default useReport;
