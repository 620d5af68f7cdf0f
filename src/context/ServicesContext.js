import {
  QueryCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';

const ServicesContext = createContext(null);

function createQueryClient({ errors }) {
  return new QueryClient({
    queryCache: new QueryCache({ onError: errors.logError }),
    defaultOptions: {
      // Queries read local storage, so only a commit makes them stale. Results are not
      // kept for closed screens, which would show them out of date on reopening.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
      },
    },
  });
}

/** Provides the services, and reloads every query after each commit. */
export function ServicesProvider({ services, children }) {
  const [queryClient] = useState(() => createQueryClient(services));

  useEffect(
    () =>
      services.database.onCommit(async () => {
        // Invalidation alone would keep a first load that started before the commit.
        await queryClient.cancelQueries();
        await queryClient.invalidateQueries();
      }),
    [services, queryClient],
  );

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

/** The result of `createServices`. */
export function useServices() {
  return useContext(ServicesContext);
}
