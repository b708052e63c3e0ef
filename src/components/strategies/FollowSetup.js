import Big from 'big.js';
import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { isFundable } from '../../utils/account/accounts';
import { EmptyState } from '../common/EmptyState';
import { FollowForm } from './FollowForm';

/** Prefers an account that covers `minInvest`, and among those a live one. */
function selectDefaultAccount(accounts, minInvest) {
  const coveringAccounts = accounts.filter(({ availableBalance }) =>
    new Big(availableBalance).gte(minInvest),
  );
  return coveringAccounts.find(isFundable) ?? coveringAccounts[0] ?? accounts[0];
}

/** The follow form, or a link to Open Demo if none of `accounts` is active. */
export function FollowSetup({ strategy, accounts }) {
  const { t } = useTranslation();
  const activeAccounts = accounts.filter(({ status }) => status === 'active');
  if (activeAccounts.length === 0) {
    return (
      <EmptyState
        icon={Wallet}
        title={t('strategies.noAccountTitle')}
        message={t('strategies.noAccountMessage')}
        action={{
          label: t('accounts.openDemo'),
          onPress: () => router.push('/open-account?type=demo'),
        }}
      />
    );
  }
  return (
    <FollowForm
      strategy={strategy}
      accounts={activeAccounts}
      defaultAccountId={selectDefaultAccount(activeAccounts, strategy.minInvest).id}
    />
  );
}
