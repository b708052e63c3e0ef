import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../src/components/common/Screen';
import { Checkout } from '../../src/components/funds/Checkout';
import { TransactionGate } from '../../src/components/funds/TransactionGate';
import { useTransaction } from '../../src/hooks/funds/useTransactions';

/** The checkout's address comes from the server, never from the link. */
export default function CheckoutScreen() {
  const { t } = useTranslation();
  const query = useTransaction(useLocalSearchParams().id);
  return (
    <Screen title={t('funds.checkoutTitle')}>
      <TransactionGate query={query}>
        {(transaction) => <Checkout transaction={transaction} />}
      </TransactionGate>
    </Screen>
  );
}
