import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenAccount } from '../../hooks/useAccounts';
import { useIsOffline } from '../../hooks/useConnection';
import { useNumberForm } from '../../hooks/useNumberForm';
import { getErrorMessage } from '../../i18n/errors';
import { showSuccess } from '../../services/feedback';
import { goBack } from '../../services/navigation';
import { createMoneyRules } from '../../utils/accounts';
import { Button } from '../common/Button';
import { Chip, ChipGroup } from '../common/Chip';
import { Field, FieldError } from '../common/Field';
import { ScrollBody } from '../common/ScrollBody';
import { SegmentedControl } from '../common/SegmentedControl';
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
  const [platform, setPlatform] = useState(options.platforms.at(-1));
  const [currency, setCurrency] = useState(options.currencies[0]);
  const [leverage, setLeverage] = useState(
    options.leverages.findLast((value) => value <= MAX_PRESELECTED_LEVERAGE) ??
      options.leverages[0],
  );
  const form = useNumberForm(
    { amount: createMoneyRules(options.demoBalanceLimits) },
    { amount: '10000' },
  );

  function handleOpened() {
    showSuccess(isDemo ? t('openAccount.demoOpened') : t('openAccount.liveRequested'));
    goBack();
  }

  function submit() {
    const startingBalance = isDemo ? form.values.amount.toFixed(2) : undefined;
    mutation.mutate(
      { type, platform, currency, leverage, startingBalance },
      { onSuccess: handleOpened },
    );
  }

  const footer = (
    <>
      {mutation.error && <FieldError message={getErrorMessage(mutation.error)} />}
      <Button
        label={t(`openAccount.submit.${type}`)}
        loading={mutation.isPending}
        disabled={isOffline || !form.values}
        onPress={submit}
      />
    </>
  );

  return (
    <ScrollBody footer={footer} className="gap-4 px-4">
      <Text tone="textSecondary">{t(`openAccount.introduction.${type}`)}</Text>
      <Field label={t('openAccount.platform')}>
        <SegmentedControl
          numeric
          options={createOptions(options.platforms)}
          value={platform}
          onChange={setPlatform}
        />
      </Field>
      <Field label={t('calculators.accountCurrency')}>
        <SegmentedControl
          numeric
          options={createOptions(options.currencies)}
          value={currency}
          onChange={setCurrency}
        />
      </Field>
      <Field label={t('openAccount.leverage')} hint={t('openAccount.leverageHint')}>
        <ChipGroup>
          {options.leverages.map((value) => (
            <Chip
              key={value}
              numeric
              label={`1:${value}`}
              selected={value === leverage}
              onPress={() => setLeverage(value)}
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
