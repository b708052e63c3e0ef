import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n } from '../../i18n';
import { formatMoney, isolateLeftToRight } from '../../i18n/numbers';
import { describeAccount } from '../../utils/account/accounts';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { OptionSheet } from '../common/OptionSheet';
import { AccountTypePill } from './AccountPills';

function createOption(account) {
  const description = isolateLeftToRight(describeAccount(account));
  return {
    value: account.id,
    label: isolateLeftToRight(formatMoney(account.balance, account.currency)),
    subtitle:
      account.status === 'active'
        ? description
        : `${description} · ${i18n.t(`accounts.statuses.${account.status}`)}`,
    leading: <AccountTypePill account={account} />,
  };
}

/** Shows `account` with its balance, and lets the user choose another of `accounts`. */
export function AccountField({ accounts, account, onSelect }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { label, subtitle, leading } = createOption(account);
  return (
    <Card className="px-4 py-1">
      <ListRow
        title={label}
        subtitle={subtitle}
        leading={leading}
        trailingIcon={ChevronDown}
        onPress={accounts.length > 1 ? () => setIsOpen(true) : undefined}
      />
      <OptionSheet
        visible={isOpen}
        title={t('accounts.choose')}
        options={accounts.map(createOption)}
        selectedValues={[account.id]}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </Card>
  );
}
