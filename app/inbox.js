import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InboxList } from '../src/components/alerts/InboxList';
import { Button } from '../src/components/common/Button';
import { QueryBoundary } from '../src/components/common/QueryBoundary';
import { Screen } from '../src/components/common/Screen';
import { Footer } from '../src/components/common/ScrollBody';
import { SignInGate } from '../src/components/common/SignInGate';
import { useInbox } from '../src/hooks/alerts/useInbox';

export default function InboxScreen() {
  const { t } = useTranslation();
  const query = useInbox();
  return (
    <Screen title={t('inbox.title')}>
      <SignInGate icon={Bell} title={t('alerts.guestTitle')} message={t('alerts.guestMessage')}>
        <View className="flex-1">
          <QueryBoundary query={query} errorTitle={t('inbox.loadError')}>
            {(entries) => <InboxList entries={entries} query={query} />}
          </QueryBoundary>
        </View>
        <Footer>
          <Button
            icon={BellRing}
            label={t('inbox.manage')}
            onPress={() => router.navigate('/alerts')}
          />
        </Footer>
      </SignInGate>
    </Screen>
  );
}
