import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import { logError } from '../utils/logError';

const RuntimeContext = createContext(null);

function createQueryClient() {
  // All data is local, so a query needs no connection and a retry would fail again.
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => logError(error) }),
    defaultOptions: { queries: { networkMode: 'always', retry: false } },
  });
}

/** Provides `runtime`, and a query cache that is invalidated whenever stored data changes. */
export function RuntimeProvider({ runtime, children }) {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      runtime.dataChanges.addListener(async () => {
        // invalidateQueries alone keeps the outdated result of a first load that is in flight.
        await queryClient.cancelQueries({ predicate: (query) => !query.isStatic() });
        await queryClient.invalidateQueries();
      }),
    [runtime, queryClient],
  );

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}

export function useRuntime() {
  return useContext(RuntimeContext);
}
