import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useExchangeRate } from '../../hooks/calculators/useExchangeRate';
import { formatAmount, isolateLeftToRight } from '../../i18n/numbers';
import { convertAmount, getDecimalCount } from '../../utils/calculators/calculators';
import { IconButton } from '../common/IconButton';
import { NumberField } from '../common/NumberField';
import { CurrencyField } from './CurrencyField';
import { ResultCard } from './ResultCard';

const RATE_SIGNIFICANT_DIGITS = 6;

function formatRate({ from, to, rate }) {
  const unitValue = convertAmount(1, rate).prec(RATE_SIGNIFICANT_DIGITS);
  return isolateLeftToRight(`1 ${from} = ${unitValue.toFixed()} ${to}`);
}

export function Converter({ form, instruments }) {
  const { t } = useTranslation();
  const { from, to } = form.values;
  const exchange = useExchangeRate(from, to);
  const currencies = [...new Set(instruments.flatMap(({ symbol }) => symbol.split('/')))];
  const result = form.numbers &&
    exchange.rate && {
      figure: formatAmount(convertAmount(form.numbers.amount, exchange.rate), {
        decimals: getDecimalCount(to),
        showsTinyValues: true,
      }),
      unit: to,
      detail: t('calculators.rateDetail', { rate: formatRate(exchange) }),
    };

  const { trigger } = form;
  useEffect(() => {
    trigger('amount');
  }, [from, trigger]);

  function swapCurrencies() {
    form.setValue('from', to);
    form.setValue('to', from);
  }

  return (
    <>
      <ResultCard title={t('calculators.converted')} result={result} exchange={exchange} />
      <NumberField
        {...form.getFieldProps('amount')}
        variant="headline"
        label={t('calculators.amount')}
      />
      <CurrencyField
        label={t('calculators.from')}
        currencies={currencies}
        value={from}
        onSelect={(currency) => form.setValue('from', currency)}
      />
      <IconButton
        icon={ArrowUpDown}
        tone="accentText"
        label={t('calculators.swap')}
        onPress={swapCurrencies}
        className="z-10 -mb-6 self-center"
      />
      <CurrencyField
        label={t('calculators.to')}
        currencies={currencies}
        value={to}
        onSelect={(currency) => form.setValue('to', currency)}
      />
    </>
  );
}
