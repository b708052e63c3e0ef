import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { requestPushPermission } from '../../services/session/pushRegistration';
import { usePushStore } from '../../stores/pushStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { Notice } from '../common/Notice';

/** Says why alerts will not reach this phone, and offers the remedy. */
export function PushNotice({ hasAlerts }) {
  const { t } = useTranslation();
  const status = usePushStore((state) => state.status);
  const actions = {
    off: {
      label: t('alerts.turnOn'),
      onPress: () => useSettingsStore.setState({ pushEnabled: true }),
    },
    denied: { label: t('common.openSettings'), onPress: () => Linking.openSettings() },
    undetermined: { label: t('alerts.allow'), onPress: requestPushPermission },
  };
  // Permission is first asked for with the first alert.
  if (status === null || status === 'remote' || (status === 'undetermined' && !hasAlerts))
    return null;
  return <Notice icon={BellOff} message={t(`alerts.push.${status}`)} action={actions[status]} />;
}
