import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { useAccountOptions } from '../../hooks/account/useAccounts';
import { QueryBoundary } from '../common/QueryBoundary';
import { SignInGate } from '../common/SignInGate';

/** Requires a signed-in user, and passes the broker's account options to the `children` function. */
export function AccountGate({ children }) {
  const { t } = useTranslation();
  const query = useAccountOptions();
  return (
    <SignInGate icon={Wallet} title={t('accounts.guestTitle')} message={t('accounts.guestMessage')}>
      <QueryBoundary query={query} errorTitle={t('accounts.loadError')}>
        {children}
      </QueryBoundary>
    </SignInGate>
  );
}
