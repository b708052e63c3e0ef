import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useQuote } from '../../hooks/market/useQuotes';
import { useLiveProfit } from '../../hooks/positions/usePositions';
import { formatAmount, isolateLeftToRight } from '../../i18n/numbers';
import { formatPositionPrice, formatTrade } from '../../i18n/positions';
import { convertToPips, getChangeTone } from '../../utils/market/prices';
import { getChartPath } from '../../utils/market/symbols';
import { getClosePrice } from '../../utils/positions/valuation';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { InstrumentIcon } from '../market/InstrumentIcon';

const MIN_WHOLE_PIPS = 1000;

function formatPipGain({ position, instrument }, quote) {
  const move = convertToPips(getClosePrice(position, quote) - position.openPrice, instrument);
  const decimals = Math.abs(move) < MIN_WHOLE_PIPS ? 1 : 0;
  return formatAmount(position.side === 'buy' ? move : -move, { signed: true, decimals });
}

function PositionProfit({ valuation, isOld }) {
  const { t } = useTranslation();
  const profit = useLiveProfit([valuation]);
  const quote = useQuote(valuation.position.symbol);
  return (
    <View className="items-end">
      <Text
        numeric
        weight="semibold"
        tone={isOld ? 'textSecondary' : getChangeTone(Number(profit))}
      >
        {formatAmount(profit, { signed: true })}
      </Text>
      {quote && valuation.instrument && (
        <Text variant="caption" tone="textSecondary">
          {t('positions.pips', { pips: isolateLeftToRight(formatPipGain(valuation, quote)) })}
        </Text>
      )}
    </View>
  );
}

function PositionTerms({ position: { stopLoss, takeProfit, swap }, instrument }) {
  const { t } = useTranslation();
  const formatLevel = (key, price) =>
    price && isolateLeftToRight(t(key, { price: formatPositionPrice(price, instrument) }));
  const terms = [
    formatLevel('positions.stopLossAt', stopLoss),
    formatLevel('positions.takeProfitAt', takeProfit),
    Number(swap) !== 0 &&
      t('positions.swap', { amount: isolateLeftToRight(formatAmount(swap, { signed: true })) }),
  ].filter(Boolean);
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {!stopLoss && (
        <Text variant="caption" weight="medium" tone="accentText">
          {t('positions.noStopLoss')}
        </Text>
      )}
      {terms.length > 0 && (
        <Text variant="caption" tone="textSecondary" className="shrink">
          {terms.join(' · ')}
        </Text>
      )}
    </View>
  );
}

/** Links to the chart, unless the position's symbol is outside the catalogue. */
export function PositionRow({ valuation, isOld }) {
  const { t } = useTranslation();
  const { position, instrument } = valuation;
  const Container = instrument ? Touchable : View;
  return (
    <Container
      {...(instrument && {
        role: 'link',
        onPress: () => router.push(getChartPath(position.symbol)),
      })}
      className="min-h-14 flex-row items-center gap-3 border-b border-border py-2"
    >
      {instrument ? (
        <InstrumentIcon symbol={position.symbol} size={30} />
      ) : (
        <View className="h-[30px] w-[30px] items-center justify-center rounded-full bg-inset">
          <Icon icon={ChartLine} size={16} tone="textSecondary" />
        </View>
      )}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Text numeric weight="semibold" className="shrink">
            {position.symbol}
          </Text>
          <Text variant="caption" className="shrink">
            {t('positions.entry', {
              trade: formatTrade(position),
              price: formatPositionPrice(position.openPrice, instrument),
            })}
          </Text>
        </View>
        <PositionTerms position={position} instrument={instrument} />
      </View>
      <PositionProfit valuation={valuation} isOld={isOld} />
    </Container>
  );
}
