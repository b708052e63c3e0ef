import { useTranslation } from 'react-i18next';

import { useOpenAccount } from '../../hooks/account/useAccounts';
import { useAppForm } from '../../hooks/common/useAppForm';
import { useIsOffline } from '../../hooks/common/useConnection';
import { getErrorMessage } from '../../i18n/errors';
import { showSuccess } from '../../services/shell/feedback';
import { goBack } from '../../services/shell/navigation';
import { createMoneyRules } from '../../utils/account/accounts';
import { Button } from '../common/Button';
import { Chip, ChipGroup } from '../common/Chip';
import { ChoiceField } from '../common/ChoiceField';
import { Field, FieldError } from '../common/Field';
import { ScrollBody } from '../common/ScrollBody';
import { SubmissionNotice } from '../common/SubmissionNotice';
import { Text } from '../common/Text';
import { AmountField } from './AmountField';
import { RiskWarning } from './RiskWarning';

const BALANCE_PRESETS = [1000, 10_000, 50_000, 100_000];
/** The usual limit for retail clients. */
const MAX_PRESELECTED_LEVERAGE = 30;

const createOptions = (values) => values.map((value) => ({ value, label: value }));

export function OpenAccountForm({ type, options }) {
  const { t } = useTranslation();
  const isDemo = type === 'demo';
  const isOffline = useIsOffline();
  const mutation = useOpenAccount();
  const form = useAppForm({
    numberRules: { amount: createMoneyRules(options.demoBalanceLimits) },
    defaultValues: {
      amount: '10000',
      platform: options.platforms.at(-1),
      currency: options.currencies[0],
      leverage:
        options.leverages.findLast((value) => value <= MAX_PRESELECTED_LEVERAGE) ??
        options.leverages[0],
    },
  });
  const { platform, currency, leverage } = form.values;

  function handleOpened() {
    showSuccess(isDemo ? t('openAccount.demoOpened') : t('openAccount.liveRequested'));
    goBack();
  }

  function submitAccount() {
    const startingBalance = isDemo ? form.numbers.amount.toFixed(2) : undefined;
    mutation.mutate(
      { type, platform, currency, leverage, startingBalance },
      { onSuccess: handleOpened },
    );
  }

  const footer = (
    <>
      {mutation.error && <FieldError message={getErrorMessage(mutation.error)} />}
      <SubmissionNotice mutation={mutation} />
      <Button
        label={t(`openAccount.submit.${type}`)}
        loading={mutation.isPending}
        disabled={isOffline || !form.numbers || mutation.isBlocked}
        onPress={submitAccount}
      />
    </>
  );

  return (
    <ScrollBody footer={footer} className="gap-4 px-4">
      <Text tone="textSecondary">{t(`openAccount.introduction.${type}`)}</Text>
      <ChoiceField
        {...form.getFieldProps('platform')}
        numeric
        label={t('openAccount.platform')}
        options={createOptions(options.platforms)}
      />
      <ChoiceField
        {...form.getFieldProps('currency')}
        numeric
        label={t('calculators.accountCurrency')}
        options={createOptions(options.currencies)}
      />
      <Field label={t('openAccount.leverage')} hint={t('openAccount.leverageHint')}>
        <ChipGroup>
          {options.leverages.map((value) => (
            <Chip
              key={value}
              numeric
              label={`1:${value}`}
              selected={value === leverage}
              onPress={() => form.setValue('leverage', value)}
            />
          ))}
        </ChipGroup>
      </Field>
      {isDemo && (
        <AmountField
          form={form}
          label={t('openAccount.startingBalance')}
          currency={currency}
          presets={BALANCE_PRESETS}
        />
      )}
      <RiskWarning />
    </ScrollBody>
  );
}
