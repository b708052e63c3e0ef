import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../src/components/common/EmptyState';
import { Screen } from '../src/components/common/Screen';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon={Compass}
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
