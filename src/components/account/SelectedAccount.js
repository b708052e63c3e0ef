import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline } from '../../hooks/common/useConnection';
import { usePositions, useValuations } from '../../hooks/positions/usePositions';
import { selectAccount } from '../../stores/accountStore';
import { isFundable } from '../../utils/account/accounts';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { OpenPlatformButton } from '../platforms/OpenPlatformButton';
import { AccountFunds } from '../positions/AccountFunds';
import { PositionList } from '../positions/PositionList';
import { AccountHeading } from './AccountCard';
import { AccountSheet } from './AccountField';
import { BalanceNotice } from './BalanceNotice';

function AccountPicker({ account, accounts }) {
  const [isOpen, setIsOpen] = useState(false);
  if (accounts.length === 1) return <AccountHeading account={account} />;
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} className="-my-2.5 min-h-11 justify-center">
        <AccountHeading account={account}>
          <Icon icon={ChevronDown} size={16} tone="textSecondary" />
        </AccountHeading>
      </Touchable>
      <AccountSheet
        showsEquity
        visible={isOpen}
        accounts={accounts}
        account={account}
        onSelect={selectAccount}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function AccountActions({ account }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const kinds = isFundable(account) ? ['deposit', 'withdrawal'] : [];
  return (
    <View className="flex-row flex-wrap gap-2">
      {kinds.map((kind) => (
        <Button
          key={kind}
          variant={kind === 'deposit' ? 'primary' : 'secondary'}
          label={t(`funds.kinds.${kind}`)}
          disabled={isOffline}
          onPress={() =>
            router.push({ pathname: '/funds', params: { accountId: account.id, kind } })
          }
          className="grow"
        />
      ))}
      <OpenPlatformButton
        account={account}
        compact={kinds.length > 0}
        variant={kinds.length > 0 ? 'secondary' : 'primary'}
        className="grow"
      />
    </View>
  );
}

/** The card and the open positions of `account`, which is one of the active `accounts`. */
export function SelectedAccount({ account, accounts }) {
  const query = usePositions(account);
  const valuations = useValuations(query.data);
  return (
    <>
      <View className="gap-2.5 rounded-2xl border border-accent bg-card p-4 pt-3">
        <AccountPicker account={account} accounts={accounts} />
        <AccountFunds account={query.data?.account ?? account} valuations={valuations} />
        <BalanceNotice account={account} />
        <AccountActions account={account} />
      </View>
      <PositionList query={query} valuations={valuations} />
    </>
  );
}
