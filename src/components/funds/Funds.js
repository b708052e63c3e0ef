import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/common/useConnection';
import { refetchUserResources } from '../../services/cache/queryClient';
import { isFundable } from '../../utils/account/accounts';
import { AccountField } from '../account/AccountField';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { ScrollBody } from '../common/ScrollBody';
import { SegmentedControl } from '../common/SegmentedControl';
import { DepositForm } from './DepositForm';
import { TransactionHistory } from './TransactionHistory';
import { WithdrawalForm } from './WithdrawalForm';

const KINDS = ['deposit', 'withdrawal'];

/** Shows a live account's forms and history; a pending or closed account has no forms. */
export function Funds({ accounts, options, initialAccountId, initialKind }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [accountId, setAccountId] = useState(initialAccountId);
  const [kind, setKind] = useState(KINDS.includes(initialKind) ? initialKind : KINDS[0]);
  const liveAccounts = accounts.filter(({ type }) => type === 'live');
  const account =
    liveAccounts.find(({ id }) => id === accountId) ??
    liveAccounts.find(isFundable) ??
    liveAccounts[0];

  if (!account) {
    const action = {
      icon: Plus,
      label: t('accounts.openLive'),
      onPress: () => router.push('/open-account?type=live'),
    };
    return (
      <EmptyState
        icon={Wallet}
        title={t('funds.noAccountTitle')}
        message={t('funds.noAccountMessage')}
        action={action}
      />
    );
  }

  return (
    <ScrollBody onRefresh={() => refetchUserResources('accounts', 'transactions')}>
      <AccountField accounts={liveAccounts} account={account} onSelect={setAccountId} />
      {isOffline && <Notice tint="neutral" message={t('connection.needsConnection')} />}
      {isFundable(account) ? (
        <>
          <SegmentedControl
            options={KINDS.map((value) => ({ value, label: t(`funds.kinds.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
          {kind === 'deposit' ? (
            <DepositForm account={account} limits={options.depositLimits} />
          ) : (
            <WithdrawalForm account={account} limits={options.withdrawalLimits} />
          )}
        </>
      ) : (
        <Notice
          message={t(
            account.status === 'pending'
              ? 'accounts.pendingMessage'
              : 'refusals.account_not_active',
          )}
        />
      )}
      <TransactionHistory accountId={account.id} />
    </ScrollBody>
  );
}
