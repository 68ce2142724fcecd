import { useQuery } from '@tanstack/react-query';
import { useDependencies } from '../contexts/DependenciesContext';

/** A one-time read through `fetchData(firebase)`, with the result that QueryView expects. */
export default function useFetchQuery({ fetchData, isEnabled = true, ...options }) {
  const { firebase } = useDependencies();
  const { data, error, isFetching, refetch } = useQuery({
    queryFn: () => fetchData(firebase),
    enabled: isEnabled,
    ...options,
  });
  return { data, error, isLoading: data === undefined && isFetching, retry: () => refetch() };
}
