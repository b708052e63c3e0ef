import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppForm } from '../../hooks/common/useAppForm';
import { formatAmount, formatDecimal, formatMoney, isolateLeftToRight } from '../../i18n/numbers';
import {
  calculatePipValue,
  calculatePositionSize,
  LOT_RULES,
} from '../../utils/calculators/calculators';
import { NumberField } from '../common/NumberField';
import { ResultCard } from './ResultCard';

const DEFAULT_STOP_PIPS = 30;
const RULES = {
  balance: { maxDecimals: 2, max: 1_000_000_000 },
  riskPercent: { maxDecimals: 2, max: 100 },
  stopPips: { maxDecimals: 1, max: 1_000_000 },
};

export function PositionCalculator({
  instrument,
  exchange,
  instrumentField,
  currencyField,
  initialStopPips,
}) {
  const { t } = useTranslation();
  const form = useAppForm({
    numberRules: RULES,
    defaultValues: {
      balance: '10000',
      riskPercent: '1',
      stopPips: formatDecimal(
        Number.isFinite(initialStopPips) ? initialStopPips : DEFAULT_STOP_PIPS,
      ),
    },
  });

  function describePosition(inputs) {
    const uncappedLots = calculatePositionSize(inputs);
    if (uncappedLots.lt(LOT_RULES.min)) return { detail: t('calculators.belowMinimumLot') };
    const isCapped = uncappedLots.gt(LOT_RULES.max);
    const lots = isCapped ? LOT_RULES.max : uncappedLots;
    const pipValue = calculatePipValue({ ...inputs, lots });
    const amounts = {
      risk: isolateLeftToRight(formatMoney(pipValue.times(inputs.stopPips), exchange.to)),
      pipValue: isolateLeftToRight(formatMoney(pipValue, exchange.to, { showsTinyValues: true })),
    };
    return {
      figure: formatAmount(lots),
      unit: t('calculators.lotsUnit'),
      detail: isCapped
        ? t('calculators.cappedLots', amounts)
        : t('calculators.positionDetail', amounts),
    };
  }

  const result =
    form.numbers &&
    exchange.rate &&
    describePosition({ ...form.numbers, instrument, rate: exchange.rate });
  return (
    <>
      <ResultCard title={t('calculators.positionSize')} result={result} exchange={exchange} />
      {instrumentField}
      <NumberField {...form.getFieldProps('balance')} label={t('calculators.balance')} />
      <View className="flex-row gap-3">
        <NumberField
          {...form.getFieldProps('riskPercent')}
          label={t('calculators.riskPercent')}
          className="flex-1"
        />
        <NumberField
          {...form.getFieldProps('stopPips')}
          label={t('calculators.stopPips')}
          className="flex-1"
        />
      </View>
      {currencyField}
    </>
  );
}
