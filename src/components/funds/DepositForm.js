import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppForm } from '../../hooks/common/useAppForm';
import { useIsOffline } from '../../hooks/common/useConnection';
import { useCreateTransaction } from '../../hooks/funds/useTransactions';
import { createMoneyRules, describeAccount } from '../../utils/account/accounts';
import { AmountField } from '../account/AmountField';
import { RiskWarning } from '../account/RiskWarning';
import { Button } from '../common/Button';
import { ChoiceField } from '../common/ChoiceField';
import { DetailRow } from '../common/DetailRow';
import { ReviewSheet } from '../common/ReviewSheet';
import { SubmissionNotice } from '../common/SubmissionNotice';

const AMOUNT_PRESETS = [100, 250, 500, 1000];
const METHODS = ['card', 'bank'];

export function DepositForm({ account, limits }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isReviewing, setIsReviewing] = useState(false);
  const form = useAppForm({
    numberRules: { amount: createMoneyRules(limits) },
    defaultValues: { amount: '', method: METHODS[0] },
  });
  const { method } = form.values;
  const mutation = useCreateTransaction();
  const amount = form.numbers?.amount.toFixed(2);

  function openReview() {
    mutation.reset();
    setIsReviewing(true);
  }

  function handleCreated({ id, checkoutUrl }) {
    setIsReviewing(false);
    form.resetField('amount');
    router.push(`/transaction/${id}`);
    if (checkoutUrl) router.push(`/checkout/${id}`);
  }

  return (
    <>
      <AmountField form={form} currency={account.currency} presets={AMOUNT_PRESETS} />
      <ChoiceField
        {...form.getFieldProps('method')}
        label={t('funds.method')}
        hint={t(`funds.methodHints.${method}`)}
        options={METHODS.map((value) => ({ value, label: t(`funds.methods.${value}`) }))}
      />
      <SubmissionNotice mutation={mutation} />
      <Button
        label={t('funds.reviewDeposit')}
        loading={mutation.isPending}
        disabled={isOffline || !amount || mutation.isBlocked}
        onPress={openReview}
      />
      <RiskWarning />
      {isReviewing && amount && (
        <ReviewSheet
          title={t('funds.reviewDeposit')}
          amount={amount}
          currency={account.currency}
          note={t(`funds.depositNotes.${method}`)}
          confirmLabel={t(`funds.confirmDeposit.${method}`)}
          mutation={mutation}
          onConfirm={() =>
            mutation.mutate(
              { kind: 'deposit', accountId: account.id, amount, method },
              { onSuccess: handleCreated },
            )
          }
          onClose={() => setIsReviewing(false)}
        >
          <DetailRow numeric label={t('funds.toAccount')} value={describeAccount(account)} />
          <DetailRow label={t('funds.method')} value={t(`funds.methods.${method}`)} />
        </ReviewSheet>
      )}
    </>
  );
}
