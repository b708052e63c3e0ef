import { router } from 'expo-router';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline } from '../../hooks/common/useConnection';
import { formatAmount, isolateLeftToRight } from '../../i18n/numbers';
import { describeAccount, isFundable } from '../../utils/account/accounts';
import { Button } from '../common/Button';
import { CARD_CLASS_NAME } from '../common/Card';
import { Figure } from '../common/Figure';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { AccountStatusPill, AccountTypePill } from './AccountPills';
import { BalanceNotice } from './BalanceNotice';

export function AccountHeading({ account }) {
  return (
    <View className="flex-row items-center gap-2">
      <AccountTypePill account={account} />
      <Text numeric variant="secondary" tone="textSecondary" className="flex-1">
        {`${describeAccount(account)} · 1:${account.leverage}`}
      </Text>
      <AccountStatusPill account={account} />
    </View>
  );
}

function FundableAccountCard({ account }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const openFunds = (kind) =>
    router.push({ pathname: '/funds', params: { accountId: account.id, kind } });
  return (
    <View className="gap-3 rounded-2xl border border-accent bg-card p-4">
      <AccountHeading account={account} />
      <View className="items-start">
        <Figure value={formatAmount(account.balance)} unit={account.currency} />
        <Text variant="secondary" tone="textSecondary">
          {t('accounts.available', {
            amount: isolateLeftToRight(formatAmount(account.availableBalance)),
          })}
        </Text>
      </View>
      <BalanceNotice account={account} />
      <View className="flex-row gap-2">
        <Button
          icon={ArrowDownToLine}
          label={t('funds.kinds.deposit')}
          disabled={isOffline}
          onPress={() => openFunds('deposit')}
          className="flex-1"
        />
        <Button
          variant="secondary"
          icon={ArrowUpFromLine}
          label={t('funds.kinds.withdrawal')}
          disabled={isOffline}
          onPress={() => openFunds('withdrawal')}
          className="flex-1"
        />
      </View>
    </View>
  );
}

/** An active live account has Deposit and Withdraw; any other links to Platforms. */
export function AccountCard({ account }) {
  const { t } = useTranslation();
  if (isFundable(account)) return <FundableAccountCard account={account} />;
  return (
    <Touchable
      onPress={() => router.push('/platforms')}
      className={`${CARD_CLASS_NAME} gap-2 px-4 py-3`}
    >
      <AccountHeading account={account} />
      <View className="flex-row items-center gap-3">
        <Figure variant="heading" value={formatAmount(account.balance)} unit={account.currency} />
        {account.status === 'pending' && (
          <Text variant="secondary" tone="textSecondary" align="end" className="flex-1">
            {t('accounts.pendingMessage')}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
