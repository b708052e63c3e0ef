import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppForm } from '../../hooks/common/useAppForm';
import { useIsOffline } from '../../hooks/common/useConnection';
import { useBankAccountForm } from '../../hooks/funds/useBankAccountForm';
import { useCreateTransaction, useWithdrawalPreview } from '../../hooks/funds/useTransactions';
import { getErrorMessage } from '../../i18n/errors';
import { formatMoney, isolateLeftToRight } from '../../i18n/numbers';
import { showSuccess } from '../../services/shell/feedback';
import { createMoneyRules, describeAccount } from '../../utils/account/accounts';
import { AmountField } from '../account/AmountField';
import { BalanceNotice } from '../account/BalanceNotice';
import { Button } from '../common/Button';
import { DetailRow } from '../common/DetailRow';
import { Field } from '../common/Field';
import { Notice } from '../common/Notice';
import { ReviewSheet } from '../common/ReviewSheet';
import { SubmissionNotice } from '../common/SubmissionNotice';
import { BankAccountFields } from './BankAccountFields';
import { PayoutList } from './PayoutList';
import { describeMethod } from './transactionText';

export function WithdrawalForm({ account, limits }) {
  const { t } = useTranslation();
  const { currency } = account;
  const isOffline = useIsOffline();
  const amountForm = useAppForm({
    numberRules: { amount: createMoneyRules(limits) },
    defaultValues: { amount: '' },
  });
  const amount = amountForm.numbers?.amount.toFixed(2);
  const preview = useWithdrawalPreview(account.id, amount);
  const refusal = preview.error?.isRefusal ? preview.error : null;
  const plan = preview.isSuccess ? preview.data : null;
  const bank = useBankAccountForm(plan?.previousBankAccount);
  const mutation = useCreateTransaction();
  // Frozen on opening the review, since the preview changes once the amount is reserved.
  const [review, setReview] = useState(null);

  const openReview = bank.form.handleSubmit(() => {
    const bankAccount = plan.needsBankAccount ? bank.bankAccount : undefined;
    mutation.reset();
    setReview({
      payouts: plan.payouts,
      request: { kind: 'withdrawal', accountId: account.id, amount, bankAccount },
    });
  });

  function handleCreated({ id }) {
    setReview(null);
    amountForm.reset();
    showSuccess(t('funds.withdrawalRequested'));
    router.push(`/transaction/${id}`);
  }

  function showBankFieldErrors(error) {
    for (const name of Object.keys(error.details?.fields?.bankAccount ?? {})) {
      bank.form.setError(name, { message: t(`funds.bankFieldErrors.${name}`) });
      setReview(null);
    }
  }

  return (
    <>
      <BalanceNotice account={account} />
      <AmountField
        form={amountForm}
        currency={currency}
        maxAmount={account.availableBalance}
        hint={t('accounts.available', {
          amount: isolateLeftToRight(formatMoney(account.availableBalance, currency)),
        })}
        error={refusal && getErrorMessage(refusal)}
      />
      <Field label={t('funds.destination')} hint={t('funds.destinationHint')}>
        {plan && <PayoutList payouts={plan.payouts} currency={currency} />}
      </Field>
      {plan?.needsBankAccount && <BankAccountFields {...bank} />}
      {preview.isError && !refusal && !isOffline && (
        <Notice
          tint="negative"
          message={getErrorMessage(preview.error)}
          action={{ label: t('common.retry'), onPress: () => preview.refetch() }}
        />
      )}
      <SubmissionNotice mutation={mutation} />
      <Button
        label={t('funds.reviewWithdrawal')}
        loading={preview.isLoading || mutation.isPending}
        disabled={isOffline || !plan || mutation.isBlocked}
        onPress={openReview}
      />
      {review && (
        <ReviewSheet
          title={t('funds.reviewWithdrawal')}
          amount={review.request.amount}
          currency={currency}
          note={t('funds.withdrawalNote')}
          confirmLabel={t('funds.confirmWithdrawal')}
          mutation={mutation}
          onConfirm={() =>
            mutation.mutate(review.request, {
              onSuccess: handleCreated,
              onError: showBankFieldErrors,
            })
          }
          onClose={() => setReview(null)}
        >
          <DetailRow numeric label={t('funds.fromAccount')} value={describeAccount(account)} />
          {review.payouts.map((payout, index) => (
            <DetailRow
              key={index}
              numeric
              label={describeMethod(payout)}
              value={formatMoney(payout.amount, currency)}
            />
          ))}
          {Object.entries(review.request.bankAccount ?? {}).map(([name, value]) => (
            <DetailRow key={name} numeric label={t(`funds.bankFields.${name}`)} value={value} />
          ))}
        </ReviewSheet>
      )}
    </>
  );
}
