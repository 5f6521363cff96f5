import { type Query, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  type Context,
  createContext,
  type PropsWithChildren,
  use,
  useEffect,
  useState,
} from 'react';
import type { AppServices } from '../services/createAppServices';
import type { Services } from '../services/createServices';
import type { Table } from '../services/database/recordWriter';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables: readonly Table[] };
  }
}

export const AppServicesContext = createContext<AppServices | null>(null);
const ServicesContext = createContext<Services | null>(null);

function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (!value) throw new Error('These services are used outside their provider.');
  return value;
}

export const useAppServices = () => useProvided(AppServicesContext);
export const useServices = () => useProvided(ServicesContext);

/** Reads are local, so none waits for a network, and none outlives the screen that shows it. */
const createReadClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });

/** Provides an account's services, and repeats each live read when one of its tables changes. */
export function AccountProvider({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [client] = useState(createReadClient);

  useEffect(
    () =>
      services.onChange(changed => {
        const predicate = ({ meta }: Query) =>
          meta?.tables.some(table => changed.has(table)) ?? false;
        // A first read that is still under way would otherwise keep its older answer.
        void client
          .cancelQueries({ predicate })
          .then(() => client.invalidateQueries({ predicate }));
      }),
    [services, client]
  );

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
