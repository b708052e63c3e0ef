import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { useUnreadCount } from '../../hooks/alerts/useInbox';
import { IconButton } from '../common/IconButton';

const MAX_BADGE_COUNT = 99;

export function InboxBell() {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? t('inbox.unreadLabel', { value: unreadCount }) : t('inbox.title')}
      badgeCount={Math.min(unreadCount, MAX_BADGE_COUNT)}
      onPress={() => router.navigate('/inbox')}
    />
  );
}
