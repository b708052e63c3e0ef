import { useTranslation } from 'react-i18next';

import { useExchangeRate } from '../../hooks/calculators/useExchangeRate';
import { formatAmount, formatDecimal } from '../../i18n/numbers';
import { calculatePipValue } from '../../utils/calculators/calculators';
import { ResultCard } from './ResultCard';
import { LotsField } from './TradeFields';

export function PipCalculator({ form, instrument, currency, instrumentField, currencyField }) {
  const { t } = useTranslation();
  const exchange = useExchangeRate(instrument.symbol.split('/')[1], currency);
  const result = form.numbers &&
    exchange.rate && {
      figure: formatAmount(
        calculatePipValue({ instrument, lots: form.numbers.lots, rate: exchange.rate }),
        { showsTinyValues: true },
      ),
      unit: exchange.to,
      detail: t('calculators.pipDetail', {
        pipSize: formatDecimal(instrument.pipSize),
        contractSize: formatAmount(instrument.contractSize, { decimals: 0 }),
      }),
    };

  return (
    <>
      <ResultCard title={t('calculators.pipValue')} result={result} exchange={exchange} />
      {instrumentField}
      <LotsField form={form} />
      {currencyField}
    </>
  );
}
