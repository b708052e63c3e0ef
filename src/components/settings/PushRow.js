import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { disablePush, enablePush } from '../../services/session/pushRegistration';
import { usePushStore } from '../../stores/pushStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { ListRow } from '../common/ListRow';
import { Switch } from '../common/Switch';

/** The switch is on only while both the app's setting and the system's permission allow push. */
export function PushRow() {
  const { t } = useTranslation();
  const pushEnabled = useSettingsStore((state) => state.pushEnabled);
  const status = usePushStore((state) => state.status);
  return (
    <ListRow
      icon={Bell}
      title={t('settings.push')}
      subtitle={['denied', 'local'].includes(status) && t(`alerts.push.${status}`)}
      trailing={
        <Switch
          label={t('settings.push')}
          value={pushEnabled && !['denied', 'undetermined'].includes(status)}
          onValueChange={(isOn) => (isOn ? enablePush() : disablePush())}
        />
      }
    />
  );
}
