import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';

import { useNewsStore } from '../../stores/newsStore';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Switch } from '../common/Switch';

function WakeLock() {
  // Android rejects the release when the activity is already gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen awake only while the switch is on and its screen is the visible one. */
export function KeepAwakeSwitch() {
  const { t } = useTranslation();
  const isOn = useNewsStore((state) => state.isKeepAwakeOn);
  const isFocused = useIsFocused();
  const label = t('news.stream.keepAwake');
  return (
    <>
      <ListCard className="mx-4 mb-2">
        <ListRow
          icon={Sun}
          title={label}
          trailing={
            <Switch
              label={label}
              value={isOn}
              onValueChange={(isKeepAwakeOn) => useNewsStore.setState({ isKeepAwakeOn })}
            />
          }
        />
      </ListCard>
      {isOn && isFocused && <WakeLock />}
    </>
  );
}
