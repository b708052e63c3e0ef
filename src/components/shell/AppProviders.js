import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { createPersistOptions, queryClient } from '../../services/cache/queryClient';
import { ThemeProvider } from './ThemeProvider';
import { ToastHost } from './ToastHost';

/** The stored cache is written at intervals, so even recent data may miss the last change. */
function markRestoredDataStale() {
  queryClient.invalidateQueries({ refetchType: 'none' });
}

export function AppProviders({ children }) {
  const [persistOptions] = useState(createPersistOptions);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PersistQueryClientProvider
          client={queryClient}
          persistOptions={persistOptions}
          onSuccess={markRestoredDataStale}
        >
          <ThemeProvider>
            {children}
            <ToastHost />
          </ThemeProvider>
        </PersistQueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
