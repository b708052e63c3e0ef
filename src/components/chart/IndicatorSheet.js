import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { INDICATOR_TONES } from '../../hooks/chart/useIndicators';
import { useAppForm } from '../../hooks/common/useAppForm';
import { useTheme } from '../../hooks/common/useTheme';
import { updateIndicator, useChartStore } from '../../stores/chartStore';
import {
  INDICATOR_KINDS,
  MAX_PANE_COUNT,
  MAX_PERIOD,
  MIN_PERIOD,
} from '../../utils/chart/indicators';
import { FieldError } from '../common/Field';
import { ListRow } from '../common/ListRow';
import { NumberField } from '../common/NumberField';
import { SegmentedControl } from '../common/SegmentedControl';
import { Sheet } from '../common/Sheet';
import { Switch } from '../common/Switch';
import { Text } from '../common/Text';

const PERIOD_RULES = { min: MIN_PERIOD, max: MAX_PERIOD, maxDecimals: 0 };
const AVERAGE_IDS = ['average1', 'average2', 'average3'];
const PRICE_IDS = [...AVERAGE_IDS, 'bollinger', 'pivots', 'previousDay'];
const PANE_IDS = ['rsi', 'macd', 'atr'];
const AVERAGE_OPTIONS = ['sma', 'ema'].map((value) => ({
  value,
  label: INDICATOR_KINDS[value].name,
}));

/** Saves the periods as they are typed, whenever all are valid. */
function PeriodFields({ id, indicator: { kind, periods } }) {
  const { t } = useTranslation();
  const names = kind === 'macd' ? ['fast', 'slow', 'signal'] : ['period'];
  const form = useAppForm({
    numberRules: Object.fromEntries(names.map((name) => [name, PERIOD_RULES])),
    defaultValues: Object.fromEntries(names.map((name, index) => [name, String(periods[index])])),
  });
  const { numbers } = form;
  const isMisordered = kind === 'macd' && numbers?.fast.gte(numbers.slow);
  const typedText = numbers && !isMisordered ? names.map((name) => numbers[name]).join() : null;
  const savedText = periods.join();

  useEffect(() => {
    if (typedText && typedText !== savedText) {
      updateIndicator(id, { periods: typedText.split(',').map(Number) });
    }
  }, [id, typedText, savedText]);

  return (
    <View className="gap-1 pb-2 ps-6">
      <View className="flex-row items-start gap-2">
        {names.map((name) => (
          <View key={name} className="flex-1">
            <NumberField
              {...form.getFieldProps(name)}
              inputMode="numeric"
              label={t(`indicators.periods.${name}`)}
            />
          </View>
        ))}
        {AVERAGE_IDS.includes(id) && (
          <SegmentedControl
            numeric
            options={AVERAGE_OPTIONS}
            value={kind}
            onChange={(value) => updateIndicator(id, { kind: value })}
            className="mt-6 flex-1"
          />
        )}
      </View>
      {isMisordered && <FieldError message={t('indicators.fastTooLong')} />}
    </View>
  );
}

function IndicatorRow({ id, indicator, isFull }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isEnabled, kind, periods } = indicator;

  function getTitle() {
    if (PANE_IDS.includes(id)) return INDICATOR_KINDS[kind].name;
    if (!AVERAGE_IDS.includes(id)) return t(`indicators.kinds.${kind}`);
    return t('indicators.movingAverage', { number: AVERAGE_IDS.indexOf(id) + 1 });
  }

  return (
    <View className="border-b border-border">
      <ListRow
        title={getTitle()}
        leading={
          <View
            className="h-1 w-3 rounded-full"
            style={{ backgroundColor: colors[INDICATOR_TONES[id]] }}
          />
        }
        trailing={
          <Switch
            label={getTitle()}
            value={isEnabled}
            disabled={isFull && !isEnabled}
            onValueChange={(value) => updateIndicator(id, { isEnabled: value })}
          />
        }
      />
      {isEnabled && periods.length > 0 && <PeriodFields id={id} indicator={indicator} />}
    </View>
  );
}

export function IndicatorSheet({ onClose }) {
  const { t } = useTranslation();
  const indicators = useChartStore((state) => state.indicators);
  const paneCount = PANE_IDS.filter((id) => indicators[id].isEnabled).length;
  const groups = [
    { title: t('indicators.onPrice'), ids: PRICE_IDS, isFull: false },
    { title: t('indicators.inPanes'), ids: PANE_IDS, isFull: paneCount >= MAX_PANE_COUNT },
  ];
  return (
    <Sheet visible title={t('indicators.title')} onClose={onClose}>
      {groups.map(({ title, ids, isFull }) => (
        <View key={title}>
          <Text role="heading" variant="caption" weight="semibold" tone="textSecondary">
            {title}
          </Text>
          {ids.map((id) => (
            <IndicatorRow key={id} id={id} indicator={indicators[id]} isFull={isFull} />
          ))}
        </View>
      ))}
    </Sheet>
  );
}
