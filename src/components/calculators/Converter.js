import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useTranslation } from 'react-i18next';

import { useExchangeRate } from '../../hooks/calculators/useExchangeRate';
import { useAppForm } from '../../hooks/common/useAppForm';
import { formatAmount, isolateLeftToRight } from '../../i18n/numbers';
import { convertAmount } from '../../utils/calculators/calculators';
import { IconButton } from '../common/IconButton';
import { NumberField } from '../common/NumberField';
import { CurrencyField } from './CurrencyField';
import { ResultCard } from './ResultCard';

const AMOUNT_RULES = { maxDecimals: 2, max: 1_000_000_000 };
const RATE_SIGNIFICANT_DIGITS = 6;

export function Converter({ instruments }) {
  const { t } = useTranslation();
  const form = useAppForm({
    numberRules: { amount: AMOUNT_RULES },
    defaultValues: { amount: '100', from: 'EUR', to: 'USD' },
  });
  const { from, to } = form.values;
  const exchange = useExchangeRate(from, to);
  const currencies = [...new Set(instruments.flatMap(({ symbol }) => symbol.split('/')))];
  // Metals, whose codes start with X, are converted to fractions of an ounce.
  const decimals = to.startsWith('X') ? 4 : 2;
  const result = form.numbers &&
    exchange.rate && {
      figure: formatAmount(convertAmount(form.numbers.amount, exchange.rate), { decimals }),
      unit: to,
      detail: t('calculators.rateDetail', {
        rate: isolateLeftToRight(
          `1 ${from} = ${convertAmount(1, exchange.rate).prec(RATE_SIGNIFICANT_DIGITS).toFixed()} ${to}`,
        ),
      }),
    };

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
