import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccounts, useGetBalanceState } from '../../hooks/account/useAccounts';
import { formatMoney, isolateLeftToRight } from '../../i18n/numbers';
import { describeAccount } from '../../utils/account/accounts';
import { CloseAccountDialog } from '../account/CloseAccountDialog';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';

const STEPS = {
  live_balance: { icon: Wallet, path: '/funds?kind=withdrawal' },
  open_transaction: { icon: Clock, path: '/funds' },
  active_follow: { icon: Users, path: '/strategies' },
};

function BlockerRow({ blocker }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={STEPS[blocker].icon}
      title={t(`deletion.steps.${blocker}`)}
      subtitle={t(`deletion.stepReasons.${blocker}`)}
      onPress={() => router.push(STEPS[blocker].path)}
    />
  );
}

function BalanceRow({ account, state }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isWithdrawable = state === 'withdrawable';
  const openWithdrawal = () => router.push(`${STEPS.live_balance.path}&accountId=${account.id}`);
  return (
    <>
      <ListRow
        icon={Wallet}
        title={
          isWithdrawable ? t('deletion.steps.live_balance') : t(`deletion.balanceSteps.${state}`)
        }
        subtitle={isolateLeftToRight(
          `${describeAccount(account)} · ${formatMoney(account.balance, account.currency)}`,
        )}
        onPress={isWithdrawable ? openWithdrawal : () => setIsOpen(true)}
      />
      {isOpen && <CloseAccountDialog account={account} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** The steps that precede a deletion. A balance has one for each account, once those are loaded. */
export function BlockerList({ blockers }) {
  const { t } = useTranslation();
  const getBalanceState = useGetBalanceState();
  const accountsWithBalance = (useAccounts().data ?? []).filter(getBalanceState);
  const rows = blockers.flatMap((blocker) =>
    blocker === 'live_balance' && accountsWithBalance.length > 0 ? (
      accountsWithBalance.map((account) => (
        <BalanceRow key={account.id} account={account} state={getBalanceState(account)} />
      ))
    ) : (
      <BlockerRow key={blocker} blocker={blocker} />
    ),
  );
  return (
    <>
      <Notice message={t('deletion.blocked', { count: rows.length })} />
      <ListCard>{rows}</ListCard>
    </>
  );
}
