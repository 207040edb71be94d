import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { createQueryClient, settingsQueryKey } from '../hooks/queryClient';
import { AppReactContext } from '../hooks/useAppContext';
import { createAppContext, type AppContext } from '../services/appContext';
import type { AppServices } from '../services/types';
import { readSettings } from '../storage/settings';

interface Props {
  services: AppServices;
  children: ReactNode;
}

/** Renders `children` once the database is open. The splash screen stays visible until then. */
export function AppContextProvider({ services, children }: Props) {
  const [queryClient] = useState(createQueryClient);
  const [context, setContext] = useState<AppContext | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    async function initializeContext() {
      const createdContext = await createAppContext(services);
      queryClient.setQueryData(settingsQueryKey, await readSettings(createdContext.database));
      setContext(createdContext);
    }
    initializeContext().catch(showBoundary);
  }, [services, queryClient, showBoundary]);

  if (!context) return null;
  return (
    <AppReactContext value={context}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AppReactContext>
  );
}
