import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/** Renders `children(query.data)`, or the loading or error state until there is data. */
export function QueryView({ query, children }) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.isError ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}
