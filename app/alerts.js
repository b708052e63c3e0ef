import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { AlertList } from '../src/components/alerts/AlertList';
import { InboxBell } from '../src/components/alerts/InboxBell';
import { QueryBoundary } from '../src/components/common/QueryBoundary';
import { Screen } from '../src/components/common/Screen';
import { SignInGate } from '../src/components/common/SignInGate';
import { useAlerts } from '../src/hooks/alerts/useAlerts';

export default function AlertsScreen() {
  const { t } = useTranslation();
  const alertsQuery = useAlerts();
  return (
    <Screen title={t('alerts.title')} actions={<InboxBell />}>
      <SignInGate icon={BellRing} title={t('alerts.guestTitle')} message={t('alerts.guestMessage')}>
        <QueryBoundary query={alertsQuery} errorTitle={t('alerts.loadError')}>
          {(alerts) => <AlertList alerts={alerts} onRefresh={alertsQuery.refetch} />}
        </QueryBoundary>
      </SignInGate>
    </Screen>
  );
}
