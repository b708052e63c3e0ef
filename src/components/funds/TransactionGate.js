import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../common/QueryBoundary';
import { SignInGate } from '../common/SignInGate';

/** The signed-out, loading and error states of a screen of one transaction. */
export function TransactionGate({ query, children }) {
  const { t } = useTranslation();
  return (
    <SignInGate icon={Wallet} title={t('accounts.guestTitle')} message={t('accounts.guestMessage')}>
      <QueryBoundary query={query} errorTitle={t('funds.transactionError')}>
        {children}
      </QueryBoundary>
    </SignInGate>
  );
}
