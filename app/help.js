import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../src/components/common/EmptyState';
import { QueryBoundary } from '../src/components/common/QueryBoundary';
import { Screen } from '../src/components/common/Screen';
import { ScrollBody } from '../src/components/common/ScrollBody';
import { SupportContacts } from '../src/components/settings/SupportContacts';
import { useSupportContacts } from '../src/hooks/settings/useBrokerLinks';

export default function HelpScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('help.title')}>
      <QueryBoundary query={useSupportContacts()} errorTitle={t('help.loadError')}>
        {(contacts) => (
          <ScrollBody>
            <EmptyState
              compact
              icon={LifeBuoy}
              title={t('help.heading')}
              message={t('help.message')}
            />
            <SupportContacts contacts={contacts} />
          </ScrollBody>
        )}
      </QueryBoundary>
    </Screen>
  );
}
