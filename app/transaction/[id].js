import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../src/components/common/Screen';
import { TransactionDetail } from '../../src/components/funds/TransactionDetail';
import { TransactionGate } from '../../src/components/funds/TransactionGate';
import { getTransactionTitle } from '../../src/components/funds/transactionText';
import { useTransaction } from '../../src/hooks/funds/useTransactions';

export default function TransactionScreen() {
  const { t } = useTranslation();
  const query = useTransaction(useLocalSearchParams().id);
  return (
    <Screen title={query.data ? getTransactionTitle(query.data) : t('funds.title')}>
      <TransactionGate query={query}>
        {(transaction) => <TransactionDetail transaction={transaction} onRefresh={query.refetch} />}
      </TransactionGate>
    </Screen>
  );
}
