import { isSameDay } from 'date-fns/isSameDay';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '../../hooks/common/useClock';
import { useIsOffline } from '../../hooks/common/useConnection';
import { useShownDataTime } from '../../hooks/common/useShownData';
import { formatDate } from '../../i18n/dates';
import { Icon } from './Icon';
import { Text } from './Text';

function OfflineMessage() {
  const { t } = useTranslation();
  const now = useNow();
  const updatedAt = useShownDataTime();
  const time =
    updatedAt && formatDate(updatedAt, isSameDay(updatedAt, now) ? 'time' : 'dayMonthTime');
  return (
    <View
      role="status"
      aria-live="polite"
      className="mb-2 flex-row items-center gap-2 bg-accentContainer px-4 py-2"
    >
      <Icon icon={WifiOff} size={16} tone="accentText" />
      <Text variant="secondary" weight="semibold" className="flex-1">
        {time ? t('connection.offlineSince', { time }) : t('connection.offline')}
      </Text>
    </View>
  );
}

export function OfflineBanner() {
  return useIsOffline() ? <OfflineMessage /> : null;
}
