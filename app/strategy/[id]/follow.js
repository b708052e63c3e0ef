import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../../src/components/common/QueryBoundary';
import { Screen } from '../../../src/components/common/Screen';
import { FollowSetup } from '../../../src/components/strategies/FollowSetup';
import { StrategyGate } from '../../../src/components/strategies/StrategyGate';
import { useAccounts } from '../../../src/hooks/account/useAccounts';
import { useStrategy } from '../../../src/hooks/strategies/useStrategies';

export default function FollowScreen() {
  const { t } = useTranslation();
  const strategyQuery = useStrategy(useLocalSearchParams().id);
  const accountsQuery = useAccounts();
  return (
    <Screen title={t('strategies.followTitle')}>
      <StrategyGate query={strategyQuery}>
        {({ strategy }) => (
          <QueryBoundary query={accountsQuery} errorTitle={t('accounts.loadError')}>
            {(accounts) => <FollowSetup strategy={strategy} accounts={accounts} />}
          </QueryBoundary>
        )}
      </StrategyGate>
    </Screen>
  );
}
