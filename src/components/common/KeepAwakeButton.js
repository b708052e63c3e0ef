import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import Sun from 'lucide-react-native/icons/sun';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

function WakeLock() {
  // Android rejects the release when the activity is already gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** A toggle, off at first, that keeps the screen awake while its own screen is the visible one. */
export function KeepAwakeButton() {
  const { t } = useTranslation();
  const [isOn, setIsOn] = useState(false);
  const isFocused = useIsFocused();
  return (
    <>
      <IconButton
        plain
        role="switch"
        aria-checked={isOn}
        icon={Sun}
        tone={isOn ? 'accentText' : 'text'}
        label={t('news.stream.keepAwake')}
        onPress={() => setIsOn(!isOn)}
        className={isOn ? 'bg-accentContainer' : 'bg-inset'}
      />
      {isOn && isFocused && <WakeLock />}
    </>
  );
}
