import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';

const RuntimeContext = createContext(null);

function createQueryClient() {
  // All data is local, so a query needs no connection and a retry would fail again.
  return new QueryClient({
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
        await queryClient.cancelQueries();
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
