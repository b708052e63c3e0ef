import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSelectedAccount } from '../../hooks/account/useAccounts';
import { useIsReadingOld } from '../../hooks/positions/usePositions';
import { formatDate } from '../../i18n/dates';
import { isolateLeftToRight } from '../../i18n/numbers';
import { selectAccount } from '../../stores/accountStore';
import { getEquity } from '../../utils/account/accounts';
import { AccountField } from '../account/AccountField';
import { ChoiceField } from '../common/ChoiceField';
import { Field } from '../common/Field';
import { NumberField } from '../common/NumberField';
import { ListSkeleton } from '../common/Skeleton';
import { PositionResult } from './PositionResult';
import { SideField } from './TradeFields';

function RiskFields({ form, currency }) {
  const { t } = useTranslation();
  const riskName = form.values.riskUnit === 'percent' ? 'riskPercent' : 'riskAmount';
  return (
    <>
      <View className="flex-row gap-3">
        <NumberField
          key={riskName}
          {...form.getFieldProps(riskName)}
          label={t(`calculators.${riskName}`, { currency })}
          className="flex-1"
        />
        <NumberField
          {...form.getFieldProps('stopPips')}
          label={t('calculators.stopPips')}
          className="flex-1"
        />
      </View>
      <ChoiceField
        {...form.getFieldProps('riskUnit')}
        numeric
        label={t('calculators.riskUnit')}
        options={[
          { value: 'percent', label: '%' },
          { value: 'amount', label: currency },
        ]}
      />
    </>
  );
}

function EquityField({ accounts, account }) {
  const { t } = useTranslation();
  const name = account.equity ? t('positions.equity') : t('positions.funds.balance');
  const isOld = useIsReadingOld(account);
  return (
    <Field
      label={`${name} · ${isolateLeftToRight(`1:${account.leverage}`)}`}
      hint={isOld && t('positions.asOf', { time: formatDate(account.readAt, 'dayMonthTime') })}
    >
      <AccountField showsEquity accounts={accounts} account={account} onSelect={selectAccount} />
    </Field>
  );
}

function TypedAccountFields({ form }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3">
      <NumberField
        {...form.getFieldProps('balance')}
        label={t('calculators.balance')}
        className="flex-1"
      />
      <NumberField
        {...form.getFieldProps('leverage')}
        label={t('calculators.leverage')}
        className="flex-1"
      />
    </View>
  );
}

/** Sizes a trade for the selected account or, without one, for the values of `accountForm`. */
export function PositionCalculator({
  form,
  accountForm,
  instrument,
  instrumentField,
  currencyField,
}) {
  const { account, activeAccounts, query } = useSelectedAccount();
  if (query.isLoading) return <ListSkeleton rowCount={4} />;

  const { balance, leverage } = accountForm.numbers ?? {};
  const funds = account
    ? { ...account, equity: getEquity(account) }
    : { currency: accountForm.values.currency, equity: balance, freeMargin: balance, leverage };
  return (
    <>
      <PositionResult form={form} instrument={instrument} funds={funds} />
      {account ? (
        <EquityField accounts={activeAccounts} account={account} />
      ) : (
        <TypedAccountFields form={accountForm} />
      )}
      {instrumentField}
      <SideField form={form} />
      <RiskFields form={form} currency={funds.currency} />
      {!account && currencyField}
    </>
  );
}
