import { Stack, useUnstableGlobalHref } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { FirstRun } from '../src/components/onboarding/FirstRun';
import { AppProviders } from '../src/components/shell/AppProviders';
import { ScreenOverlays } from '../src/components/shell/ScreenOverlays';
import { usePushNotifications } from '../src/hooks/alerts/usePushNotifications';
import { useQuoteSnapshot } from '../src/hooks/market/useQuotes';
import { useSessionSync } from '../src/hooks/session/useSessionSync';
import { useStartup } from '../src/hooks/shell/useStartup';
import { reconcileDirection } from '../src/services/shell/language';

export { RenderErrorScreen as ErrorBoundary } from '../src/components/shell/RenderErrorScreen';

/** A screen that a deep link opens has the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };

const renderScreenLayout = ({ route, children }) => (
  <ScreenOverlays route={route}>{children}</ScreenOverlays>
);

/** Renders nothing, so that the state of these hooks never re-renders the navigator. */
function BackgroundWork() {
  const [initialPath] = useState(useUnstableGlobalHref());
  useEffect(() => {
    reconcileDirection(initialPath).finally(hideSplashScreen);
  }, [initialPath]);
  useQuoteSnapshot();
  useSessionSync();
  usePushNotifications();
  return null;
}

export default function RootLayout() {
  const animation = useReducedMotion() ? 'none' : 'default';
  if (!useStartup()) return null;
  return (
    <AppProviders>
      <FirstRun>
        <Stack
          screenOptions={{ headerShown: false, animation }}
          screenLayout={renderScreenLayout}
        />
      </FirstRun>
      <BackgroundWork />
    </AppProviders>
  );
}
