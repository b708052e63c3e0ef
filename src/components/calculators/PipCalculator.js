import { useTranslation } from 'react-i18next';

import { useAppForm } from '../../hooks/common/useAppForm';
import { formatAmount, formatDecimal } from '../../i18n/numbers';
import { calculatePipValue, LOT_RULES } from '../../utils/calculators/calculators';
import { ResultCard } from './ResultCard';
import { LotsField } from './TradeFields';

export function PipCalculator({ instrument, exchange, instrumentField, currencyField }) {
  const { t } = useTranslation();
  const form = useAppForm({
    numberRules: { lots: LOT_RULES },
    defaultValues: { lots: formatDecimal(1, 2) },
  });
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
