import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n } from '../../i18n';
import { formatMoney, isolateLeftToRight } from '../../i18n/numbers';
import { describeAccount, getEquity } from '../../utils/account/accounts';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { OptionSheet } from '../common/OptionSheet';
import { AccountTypePill } from './AccountPills';

function createOption(account, showsEquity) {
  const amount = showsEquity ? getEquity(account) : account.balance;
  const description = isolateLeftToRight(describeAccount(account));
  return {
    value: account.id,
    label: isolateLeftToRight(formatMoney(amount, account.currency)),
    subtitle:
      account.status === 'active'
        ? description
        : `${description} · ${i18n.t(`accounts.statuses.${account.status}`)}`,
    leading: <AccountTypePill account={account} />,
  };
}

export function AccountSheet({ accounts, account, showsEquity, ...sheetProps }) {
  const { t } = useTranslation();
  return (
    <OptionSheet
      title={t('accounts.choose')}
      options={accounts.map((listedAccount) => createOption(listedAccount, showsEquity))}
      selectedValues={[account.id]}
      {...sheetProps}
    />
  );
}

/** Shows `account` with its balance or equity, and lets the user choose another of `accounts`. */
export function AccountField(props) {
  const [isOpen, setIsOpen] = useState(false);
  const { label, subtitle, leading } = createOption(props.account, props.showsEquity);
  return (
    <Card className="px-4 py-1">
      <ListRow
        title={label}
        subtitle={subtitle}
        leading={leading}
        trailingIcon={ChevronDown}
        onPress={props.accounts.length > 1 ? () => setIsOpen(true) : undefined}
      />
      <AccountSheet {...props} visible={isOpen} onClose={() => setIsOpen(false)} />
    </Card>
  );
}
