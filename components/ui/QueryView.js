import ErrorState from './ErrorState';
import SkeletonRows from './SkeletonRows';

/** Renders `children(data)` once the `useLiveQuery` result `query` has data, and its other states until then. */
export default function QueryView({ query, skeleton = <SkeletonRows />, isCompact, children }) {
  if (query.data !== undefined) return children(query.data);
  return query.isLoading ? skeleton : <ErrorState onRetry={query.retry} isCompact={isCompact} />;
}
