import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONT_ASSETS } from '../../constants/typography';
import { restoreMarketSnapshot } from '../../services/cache/marketSnapshot';
import { services } from '../../services/providedServices';
import { startConnection } from '../../services/realtime/connection';
import { restoreSession } from '../../services/session/session';
import { restoreLanguage } from '../../services/shell/language';
import { useChartStore } from '../../stores/chartStore';
import { useSettingsStore } from '../../stores/settingsStore';

/** A part that cannot be restored starts empty; it must not keep the splash screen up. */
function restoreState() {
  return Promise.allSettled([
    useSettingsStore.persist.rehydrate().then(restoreLanguage),
    // A store is otherwise read at its first use, so the first chart would open with the defaults.
    useChartStore.persist.rehydrate(),
    restoreSession(),
    restoreMarketSnapshot(),
    services.screenOrientation.lockPortrait(),
  ]);
}

/** Loads fonts and stored state, then connects. Returns true once the app can render. */
export function useStartup() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    restoreState().then(() => setIsRestored(true));
  }, []);

  const isReady = isRestored && (areFontsLoaded || Boolean(fontError));
  useEffect(() => (isReady ? startConnection() : undefined), [isReady]);

  return isReady;
}
