import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { enablePush } from '../../services/session/pushRegistration';
import { usePushStore } from '../../stores/pushStore';
import { Notice } from '../common/Notice';

/** Shows why alerts cannot reach this phone, with the action that enables them. */
export function PushNotice({ hasAlerts }) {
  const { t } = useTranslation();
  const status = usePushStore((state) => state.status);
  const labels = {
    off: t('alerts.turnOn'),
    denied: t('common.openSettings'),
    undetermined: t('alerts.allow'),
  };
  const action = labels[status] && { label: labels[status], onPress: enablePush };
  // Saving the first alert requests the permission.
  if (status === null || status === 'remote' || (status === 'undetermined' && !hasAlerts))
    return null;
  return <Notice icon={BellOff} message={t(`alerts.push.${status}`)} action={action} />;
}
