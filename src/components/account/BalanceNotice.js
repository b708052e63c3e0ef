import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetBalanceState } from '../../hooks/account/useAccounts';
import { formatMoney, isolateLeftToRight } from '../../i18n/numbers';
import { Notice } from '../common/Notice';
import { CloseAccountDialog } from './CloseAccountDialog';

/** Explains a balance that is negative, below the withdrawal minimum or being paid out. */
export function BalanceNotice({ account }) {
  const { t } = useTranslation();
  const state = useGetBalanceState()(account);
  const [isClosing, setIsClosing] = useState(false);
  const action = {
    negative: { label: t('help.title'), onPress: () => router.push('/help') },
    remainder: { label: t('platforms.closeAccount'), onPress: () => setIsClosing(true) },
    closing: {
      label: t('accounts.viewPayout'),
      onPress: () => router.push(`/transaction/${account.closingWithdrawalId}`),
    },
  }[state];
  if (!action) return null;

  const amount = isolateLeftToRight(formatMoney(account.balance, account.currency));
  return (
    <>
      <Notice message={t(`accounts.balanceNotices.${state}`, { amount })} action={action} />
      {isClosing && <CloseAccountDialog account={account} onClose={() => setIsClosing(false)} />}
    </>
  );
}
