import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AccountGate } from '../src/components/account/AccountGate';
import { QueryBoundary } from '../src/components/common/QueryBoundary';
import { Screen } from '../src/components/common/Screen';
import { Funds } from '../src/components/funds/Funds';
import { useAccounts } from '../src/hooks/account/useAccounts';

export default function FundsScreen() {
  const { t } = useTranslation();
  const { accountId, kind } = useLocalSearchParams();
  const query = useAccounts();
  return (
    <Screen title={t('funds.title')}>
      <AccountGate>
        {(options) => (
          <QueryBoundary query={query} errorTitle={t('accounts.loadError')}>
            {(accounts) => (
              <Funds
                accounts={accounts}
                options={options}
                initialAccountId={accountId}
                initialKind={kind}
              />
            )}
          </QueryBoundary>
        )}
      </AccountGate>
    </Screen>
  );
}
