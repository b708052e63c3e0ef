import { useTranslation } from 'react-i18next';

import { Logo } from '../../src/components/common/Logo';
import { Screen } from '../../src/components/common/Screen';
import { ScrollBody } from '../../src/components/common/ScrollBody';
import { DashboardRates } from '../../src/components/dashboard/DashboardRates';
import { queryClient } from '../../src/services/queryClient';

export default function DashboardScreen() {
  const { t } = useTranslation();
  return (
    <Screen tab title={t('common.appName')} leading={<Logo />}>
      <ScrollBody className="gap-2" onRefresh={() => queryClient.invalidateQueries()}>
        <DashboardRates />
      </ScrollBody>
    </Screen>
  );
}
