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

/** While `isOn`, keeps the screen awake while its own screen is the visible one. */
export function KeepAwakeToggle({ isOn, onChange }) {
  const { t } = useTranslation();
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
        onPress={() => onChange(!isOn)}
        className={isOn ? 'bg-accentContainer' : 'bg-inset'}
      />
      {isOn && isFocused && <WakeLock />}
    </>
  );
}

/** A KeepAwakeToggle that is off whenever its screen opens. */
export function KeepAwakeButton() {
  const [isOn, setIsOn] = useState(false);
  return <KeepAwakeToggle isOn={isOn} onChange={setIsOn} />;
}
