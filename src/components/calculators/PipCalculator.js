import { useTranslation } from 'react-i18next';

import { useAppForm } from '../../hooks/common/useAppForm';
import { formatAmount } from '../../i18n/numbers';
import { calculatePipValue, LOT_RULES } from '../../utils/calculators/calculators';
import { ResultCard } from './ResultCard';
import { LotsField } from './TradeFields';

export function PipCalculator({ instrument, exchange, instrumentField, currencyField }) {
  const { t } = useTranslation();
  const form = useAppForm({ numberRules: { lots: LOT_RULES }, defaultValues: { lots: '1.00' } });
  const result = form.numbers &&
    exchange.rate && {
      figure: formatAmount(
        calculatePipValue({ instrument, lots: form.numbers.lots, rate: exchange.rate }),
      ),
      unit: exchange.to,
      detail: t('calculators.pipDetail', {
        pipSize: instrument.pipSize,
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
