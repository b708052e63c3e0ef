import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCloseAccount, useGetBalanceState } from '../../hooks/account/useAccounts';
import { getErrorMessage } from '../../i18n/errors';
import { formatMoney, isolateLeftToRight } from '../../i18n/numbers';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { RemainderForm } from './RemainderForm';

function ClosureConfirmation({ account, onClose }) {
  const { t } = useTranslation();
  const { error, isPending, mutate } = useCloseAccount();
  return (
    <ConfirmDialog
      visible
      destructive
      title={t('platforms.closeAccount')}
      message={t('platforms.closeWarning', { login: account.login })}
      error={error && getErrorMessage(error)}
      confirmLabel={t('platforms.closeAccount')}
      loading={isPending}
      onConfirm={() => mutate(account.id)}
      onCancel={onClose}
    />
  );
}

/** Explains the balance `state` that prevents closing, and links to the screens that change it. */
function BalanceExplanation({ account, state, onClose }) {
  const { t } = useTranslation();
  const createFundsLink = (kind) => ({
    label: t(`funds.kinds.${kind}`),
    path: `/funds?kind=${kind}&accountId=${account.id}`,
  });
  const links = {
    withdrawable: [createFundsLink('withdrawal')],
    negative: [createFundsLink('deposit'), { label: t('help.title'), path: '/help' }],
    closing: [
      { label: t('accounts.viewPayout'), path: `/transaction/${account.closingWithdrawalId}` },
    ],
  }[state];
  const amount = isolateLeftToRight(formatMoney(account.balance, account.currency));

  function openPath(path) {
    onClose();
    router.push(path);
  }

  return (
    <>
      <Text tone="textSecondary">{t(`accounts.balanceNotices.${state}`, { amount })}</Text>
      {links.map(({ label, path }, index) => (
        <Button
          key={path}
          variant={index === 0 ? 'primary' : 'secondary'}
          label={label}
          onPress={() => openPath(path)}
        />
      ))}
    </>
  );
}

/** Confirms the closure of `account`, or shows what its balance requires first. */
export function CloseAccountDialog({ account, onClose }) {
  const { t } = useTranslation();
  const state = useGetBalanceState()(account);
  if (!state) return <ClosureConfirmation account={account} onClose={onClose} />;
  return (
    <Sheet visible title={t('platforms.closeAccount')} onClose={onClose}>
      {state === 'remainder' ? (
        <RemainderForm account={account} />
      ) : (
        <BalanceExplanation account={account} state={state} onClose={onClose} />
      )}
    </Sheet>
  );
}
