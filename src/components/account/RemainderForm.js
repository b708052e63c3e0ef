import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useClosurePreview, useCloseWithRemainder } from '../../hooks/account/useAccounts';
import { useIsOffline } from '../../hooks/common/useConnection';
import { useBankAccountForm } from '../../hooks/funds/useBankAccountForm';
import { getErrorMessage } from '../../i18n/errors';
import { formatAmount } from '../../i18n/numbers';
import { Button } from '../common/Button';
import { FieldError } from '../common/Field';
import { Figure } from '../common/Figure';
import { QueryBoundary } from '../common/QueryBoundary';
import { ListSkeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { BankAccountFields } from '../funds/BankAccountFields';
import { PayoutList } from '../funds/PayoutList';

function PayoutForm({ account, plan }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const bank = useBankAccountForm(plan.previousBankAccount);
  const { error, isPending, mutate } = useCloseWithRemainder();
  const hasFieldErrors = Boolean(error?.details?.fields?.bankAccount);

  function showFieldErrors({ details }) {
    for (const name of Object.keys(details?.fields?.bankAccount ?? {}))
      bank.form.setError(name, { message: t(`funds.bankFieldErrors.${name}`) });
  }

  const submitClosure = bank.form.handleSubmit(() => {
    const bankAccount = plan.needsBankAccount ? bank.bankAccount : undefined;
    mutate({ id: account.id, bankAccount }, { onError: showFieldErrors });
  });

  return (
    <>
      <PayoutList payouts={plan.payouts} currency={account.currency} />
      {plan.needsBankAccount && <BankAccountFields {...bank} />}
      <Text variant="secondary" tone="textSecondary">
        {t('accounts.remainderNote', { login: account.login })}
      </Text>
      {error && !hasFieldErrors && <FieldError message={getErrorMessage(error)} />}
      <Button
        variant="danger"
        label={t('accounts.payOutAndClose')}
        loading={isPending}
        disabled={isOffline}
        onPress={submitClosure}
      />
    </>
  );
}

/** Requests the payout of a balance below the withdrawal minimum, after which `account` closes. */
export function RemainderForm({ account }) {
  const { t } = useTranslation();
  return (
    <>
      <View className="items-center">
        <Figure value={formatAmount(account.balance)} unit={account.currency} />
      </View>
      <QueryBoundary
        compact
        query={useClosurePreview(account.id)}
        errorTitle={t('accounts.closureError')}
        skeleton={<ListSkeleton rowCount={2} />}
      >
        {(plan) => <PayoutForm account={account} plan={plan} />}
      </QueryBoundary>
    </>
  );
}
