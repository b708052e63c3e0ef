import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LEFT_TO_RIGHT } from '../../constants/typography';
import { useCurrencyStrength } from '../../hooks/overview/useOverview';
import { getCurrencyName } from '../../i18n/names';
import { formatPercent } from '../../i18n/numbers';
import { getChangeTone } from '../../utils/market/prices';
import { Card } from '../common/Card';
import { QueryBoundary } from '../common/QueryBoundary';
import { SegmentedControl } from '../common/SegmentedControl';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { CurrencyIcon } from '../market/InstrumentIcon';

const PERIODS = ['hour', 'today', 'week'];
const CURRENCY_COUNT = 8;
/** A quiet hour's bars stay short. */
const MIN_SCALE_PCT = 0.1;

/** A bar from the centre line; `ratio` is from -1 to 1. */
function StrengthBar({ ratio }) {
  const width = Math.abs(ratio) * 50;
  return (
    <View className="flex-1 justify-center self-stretch" style={LEFT_TO_RIGHT}>
      <View className="absolute bottom-0 left-1/2 top-0 w-px bg-border" />
      <View
        className={`h-3 rounded ${ratio < 0 ? 'bg-negative' : 'bg-positive'}`}
        style={{ width: `${width}%`, left: `${ratio < 0 ? 50 - width : 50}%` }}
      />
    </View>
  );
}

function StrengthRows({ strengths, onSelectCurrency }) {
  const { t } = useTranslation();
  const scale = Math.max(MIN_SCALE_PCT, ...strengths.map(({ changePct }) => Math.abs(changePct)));
  if (strengths.length === 0) {
    return (
      <Text variant="secondary" tone="textSecondary" align="center" className="py-6">
        {t('overview.noStrength')}
      </Text>
    );
  }
  return strengths.map(({ currency, changePct }) => (
    <Touchable
      key={currency}
      label={`${getCurrencyName(currency)}, ${formatPercent(changePct)}`}
      onPress={() => onSelectCurrency(currency)}
      className="min-h-11 flex-row items-center gap-2"
    >
      <CurrencyIcon currency={currency} size={20} />
      <Text numeric variant="label" weight="semibold" className="w-11">
        {currency}
      </Text>
      <StrengthBar ratio={changePct / scale} />
      <View className="w-[68px] items-end">
        <Text
          numeric
          variant="secondary"
          weight="semibold"
          tone={getChangeTone(Number(changePct.toFixed(2)))}
        >
          {formatPercent(changePct)}
        </Text>
      </View>
    </Touchable>
  ));
}

const skeleton = (
  <Skeleton>
    {Array.from({ length: CURRENCY_COUNT }, (_, index) => (
      <SkeletonBlock key={index} className="my-3.5 h-4" />
    ))}
  </Skeleton>
);

export function CurrencyStrength({ isWeekend, onSelectCurrency }) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState('today');
  const query = useCurrencyStrength(period);
  const options = PERIODS.map((value) => ({
    value,
    label: t(`overview.periods.${value === 'today' && isWeekend ? 'friday' : value}`),
  }));
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <Text role="heading" variant="section" className="flex-1">
          {t('overview.strength')}
        </Text>
        <SegmentedControl
          options={options}
          value={period}
          onChange={setPeriod}
          className="min-w-[176px]"
        />
      </View>
      <Card className="px-3.5">
        <QueryBoundary
          compact
          query={query}
          errorTitle={t('overview.loadError')}
          skeleton={skeleton}
        >
          {({ items }) => <StrengthRows strengths={items} onSelectCurrency={onSelectCurrency} />}
        </QueryBoundary>
      </Card>
    </View>
  );
}
