import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/useConnection';
import { useNumberForm } from '../../hooks/useNumberForm';
import { useCreateTransaction } from '../../hooks/useTransactions';
import { createMoneyRules, describeAccount } from '../../utils/accounts';
import { AmountField } from '../account/AmountField';
import { RiskWarning } from '../account/RiskWarning';
import { Button } from '../common/Button';
import { DetailRow } from '../common/DetailRow';
import { Field } from '../common/Field';
import { ReviewSheet } from '../common/ReviewSheet';
import { SegmentedControl } from '../common/SegmentedControl';

const AMOUNT_PRESETS = [100, 250, 500, 1000];
const METHODS = ['card', 'bank'];

export function DepositForm({ account, limits }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [method, setMethod] = useState(METHODS[0]);
  const [isReviewing, setIsReviewing] = useState(false);
  const form = useNumberForm({ amount: createMoneyRules(limits) }, { amount: '' });
  const mutation = useCreateTransaction();
  const amount = form.values?.amount.toFixed(2);

  function closeReview() {
    setIsReviewing(false);
    if (!mutation.isPending) mutation.reset();
  }

  function handleCreated({ id, checkoutUrl }) {
    setIsReviewing(false);
    form.reset();
    router.push(`/transaction/${id}`);
    if (checkoutUrl) router.push(`/checkout/${id}`);
  }

  return (
    <>
      <AmountField form={form} currency={account.currency} presets={AMOUNT_PRESETS} />
      <Field label={t('funds.method')} hint={t(`funds.methodHints.${method}`)}>
        <SegmentedControl
          options={METHODS.map((value) => ({ value, label: t(`funds.methods.${value}`) }))}
          value={method}
          onChange={setMethod}
        />
      </Field>
      <Button
        label={t('funds.reviewDeposit')}
        disabled={isOffline || !amount}
        onPress={() => setIsReviewing(true)}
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
          onClose={closeReview}
        >
          <DetailRow numeric label={t('funds.toAccount')} value={describeAccount(account)} />
          <DetailRow label={t('funds.method')} value={t(`funds.methods.${method}`)} />
        </ReviewSheet>
      )}
    </>
  );
}
