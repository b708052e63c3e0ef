import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { services } from '../../services/providedServices';
import { useBackHandler } from '../common/useBackHandler';

/** State that holds the phone in landscape while it is true. Leaving the screen resets it. */
export function useLandscape() {
  const [isLandscape, setIsLandscape] = useState(false);
  useBackHandler(isLandscape, () => setIsLandscape(false));
  useFocusEffect(
    useCallback(() => {
      if (!isLandscape) return undefined;
      services.screenOrientation.lockLandscape();
      return () => {
        services.screenOrientation.lockPortrait();
        setIsLandscape(false);
      };
    }, [isLandscape]),
  );
  return [isLandscape, setIsLandscape];
}
