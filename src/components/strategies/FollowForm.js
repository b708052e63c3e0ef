import Big from 'big.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAppForm } from '../../hooks/common/useAppForm';
import { useIsOffline } from '../../hooks/common/useConnection';
import { useStartFollow } from '../../hooks/strategies/useStrategies';
import { formatAmount, formatMoney, isolateLeftToRight } from '../../i18n/numbers';
import { showSuccess } from '../../services/shell/feedback';
import { createMoneyRules, describeAccount } from '../../utils/account/accounts';
import { AccountField } from '../account/AccountField';
import { AmountField } from '../account/AmountField';
import { RiskWarning } from '../account/RiskWarning';
import { Button } from '../common/Button';
import { DetailRow } from '../common/DetailRow';
import { Field } from '../common/Field';
import { Notice } from '../common/Notice';
import { ReviewSheet } from '../common/ReviewSheet';
import { ScrollBody } from '../common/ScrollBody';
import { SubmissionNotice } from '../common/SubmissionNotice';
import { formatRisk, RiskScore } from './RiskScore';
import { StrategyHeader } from './StrategyHeader';

const PRESET_MULTIPLES = [1, 2, 5, 10];

function listPresets(minInvest, availableBalance) {
  return PRESET_MULTIPLES.map((multiple) => multiple * Math.ceil(minInvest)).filter(
    (preset) => preset > 0 && preset <= Number(availableBalance),
  );
}

/** Shows a notice if `account` is a demo, or has less available than `minInvest`. */
function AccountNotice({ account, minInvest }) {
  const { t } = useTranslation();
  if (account.type === 'demo') return <Notice message={t('strategies.demoNotice')} />;
  if (new Big(account.availableBalance).gte(minInvest)) return null;
  return (
    <Notice
      message={t('strategies.lowBalance')}
      action={{
        label: t('funds.kinds.deposit'),
        onPress: () => router.push(`/funds?accountId=${account.id}`),
      }}
    />
  );
}

function FollowReview({ strategy, account, amount, mutation, onClose }) {
  const { t } = useTranslation();
  const request = { strategyId: strategy.id, accountId: account.id, amount };

  function handleStarted() {
    onClose();
    showSuccess(t('strategies.started', { name: strategy.managerAlias }));
    router.dismissTo(`/strategy/${strategy.id}`);
  }

  return (
    <ReviewSheet
      title={t('strategies.reviewTitle')}
      amount={amount}
      currency={account.currency}
      note={t('strategies.reviewNote')}
      confirmLabel={t('strategies.confirmFollow')}
      mutation={mutation}
      onConfirm={() => mutation.mutate(request, { onSuccess: handleStarted })}
      onClose={onClose}
    >
      <DetailRow label={t('strategies.detailTitle')} value={strategy.managerAlias} />
      <DetailRow numeric label={t('strategies.risk')} value={formatRisk(strategy.risk)} />
      <DetailRow numeric label={t('funds.fromAccount')} value={describeAccount(account)} />
      <DetailRow label={t('strategies.accountType')} value={t(`accounts.types.${account.type}`)} />
    </ReviewSheet>
  );
}

export function FollowForm({ strategy, accounts, defaultAccountId }) {
  const { t } = useTranslation();
  const { minInvest } = strategy;
  const isOffline = useIsOffline();
  const mutation = useStartFollow();
  // Frozen on opening the review, so that Retry sends the same request whatever was refetched.
  const [review, setReview] = useState(null);
  const form = useAppForm({
    numberRules: { amount: createMoneyRules({ minimum: minInvest }) },
    defaultValues: { amount: '', accountId: defaultAccountId },
  });
  const account = accounts.find(({ id }) => id === form.values.accountId) ?? accounts[0];
  const { currency, availableBalance } = account;
  const amount = form.numbers?.amount;
  // While the review is open, availableBalance may already exclude this follow's own amount.
  const exceedsBalance = !review && amount?.gt(availableBalance);
  const formatLimit = (limit) => isolateLeftToRight(formatMoney(limit, currency));

  function openReview() {
    Keyboard.dismiss();
    mutation.reset();
    setReview({ account, amount: amount.toFixed(2) });
  }

  const footer = (
    <>
      <SubmissionNotice mutation={mutation} />
      <Button
        label={t('strategies.review')}
        loading={mutation.isPending}
        disabled={isOffline || !amount || exceedsBalance || mutation.isBlocked}
        onPress={openReview}
      />
    </>
  );

  return (
    <ScrollBody footer={footer} className="gap-4 px-4">
      <StrategyHeader strategy={strategy} trailing={<RiskScore risk={strategy.risk} />} />
      <Field label={t('funds.fromAccount')}>
        <AccountField
          accounts={accounts}
          account={account}
          onSelect={(id) => form.setValue('accountId', id)}
        />
      </Field>
      <AccountNotice account={account} minInvest={minInvest} />
      <AmountField
        form={form}
        currency={currency}
        presets={listPresets(minInvest, availableBalance)}
        maxAmount={availableBalance}
        hint={t('strategies.amountHint', {
          minimum: formatLimit(minInvest),
          available: formatLimit(availableBalance),
        })}
        error={
          exceedsBalance &&
          t('refusals.exceeds_balance', { available: formatAmount(availableBalance), currency })
        }
      />
      <RiskWarning />
      {review && (
        <FollowReview
          {...review}
          strategy={strategy}
          mutation={mutation}
          onClose={() => setReview(null)}
        />
      )}
    </ScrollBody>
  );
}
