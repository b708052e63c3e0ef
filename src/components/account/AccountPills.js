import { useTranslation } from 'react-i18next';

import { Pill } from '../common/Pill';

const STATUS_TINTS = {
  pending: 'accent',
  active: 'positive',
  closing: 'accent',
  closed: 'neutral',
};

export function AccountTypePill({ account }) {
  const { t } = useTranslation();
  return (
    <Pill
      label={t(`accounts.types.${account.type}`)}
      tint={account.type === 'live' ? 'accent' : 'neutral'}
    />
  );
}

export function AccountStatusPill({ account }) {
  const { t } = useTranslation();
  const status =
    account.status === 'active' && account.closingWithdrawalId ? 'closing' : account.status;
  return <Pill label={t(`accounts.statuses.${status}`)} tint={STATUS_TINTS[status]} />;
}
