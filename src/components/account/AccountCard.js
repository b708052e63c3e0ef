import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatAmount } from '../../i18n/numbers';
import { describeAccount, getEquity } from '../../utils/account/accounts';
import { CARD_CLASS_NAME } from '../common/Card';
import { Figure } from '../common/Figure';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { AccountStatusPill, AccountTypePill } from './AccountPills';

/** `children` follow the account's description. */
export function AccountHeading({ account, children }) {
  return (
    <View className="flex-row items-center gap-2">
      <AccountTypePill account={account} />
      <View className="flex-1 flex-row items-center gap-1">
        <Text numeric variant="secondary" tone="textSecondary" className="shrink">
          {`${describeAccount(account)} · 1:${account.leverage}`}
        </Text>
        {children}
      </View>
      <AccountStatusPill account={account} />
    </View>
  );
}

/** An account other than the selected one. A tap selects it; a pending one links to Platforms. */
export function AccountCard({ account, onSelect }) {
  const { t } = useTranslation();
  const isPending = account.status === 'pending';
  const positionText =
    account.positionCount > 0 && t('exposure.positionCount', { count: account.positionCount });
  const detail = isPending ? t('accounts.pendingMessage') : positionText;
  return (
    <Touchable
      onPress={() => (isPending ? router.push('/platforms') : onSelect(account.id))}
      className={`${CARD_CLASS_NAME} gap-2 px-4 py-3`}
    >
      <AccountHeading account={account} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Figure
          variant="heading"
          value={formatAmount(getEquity(account))}
          unit={account.currency}
        />
        {detail && (
          <Text variant="secondary" tone="textSecondary" className="shrink">
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
