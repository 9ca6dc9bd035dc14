import {
  focusManager,
  MutationCache,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useServices } from './ServicesContext';
import { useToast } from './ToastContext';

declare module '@tanstack/react-query' {
  interface Register {
    /** A mutation that shows or retries its own error sets `handlesError` to skip the toast. */
    mutationMeta: { handlesError?: boolean };
  }
}

/** The defaults suit the device's storage: available offline, and changed only by this app. */
function createQueryClient(onSaveError: () => void): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false },
      // No screen reads a finished mutation after it unmounts, so none stays cached for long.
      mutations: { networkMode: 'always', gcTime: 1000 },
    },
    mutationCache: new MutationCache({
      onError: (_error, _variables, _context, mutation) => {
        if (!mutation.meta?.handlesError) onSaveError();
      },
    }),
  });
}

export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const { networkStatus } = useServices();
  const { i18n } = useTranslation();
  const showToast = useToast();
  const [queryClient] = useState(() =>
    createQueryClient(() => showToast({ message: i18n.t('common.saveFailed') })),
  );

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => networkStatus.subscribe(setOnline));
    // When Android recreates the activity, `focusManager` keeps its state and this component can
    // mount after the change to `active`.
    focusManager.setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, [networkStatus]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
