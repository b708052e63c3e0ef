import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useQuoteSubscription } from '../../hooks/market/useQuotes';
import { useLiveSpread } from '../../hooks/market/useSpreads';
import { useBasePrices, useElapsedCount } from '../../hooks/releases/useReleases';
import { formatPips } from '../../i18n/numbers';
import { SpreadAlertButton } from '../alerts/SpreadAlertButton';
import { INSET_CLASS_NAME } from '../common/Card';
import { Icon } from '../common/Icon';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { Price } from '../market/Price';
import { PairHeadings, PairRow } from './PairRow';
import { PipMove } from './PipMove';
import { ReleaseChart } from './ReleaseChart';

const PRICE_CLASS_NAME = 'w-[23%] items-end';
const MOVE_CLASS_NAME = 'w-[18%] items-end';
const SPREAD_CLASS_NAME = 'w-[25%] items-end';

function LiveSpread({ instrument }) {
  const { t } = useTranslation();
  const { pips, isWide } = useLiveSpread(instrument);
  if (isWide) {
    return <Pill tint="accent" label={t('spreads.wideShort', { pips: formatPips(pips) })} />;
  }
  return (
    <Text numeric variant="secondary" tone="textSecondary">
      {formatPips(pips)}
    </Text>
  );
}

function SpreadRecovery({ event, symbol, spread }) {
  const { t } = useTranslation();
  const minutes = spread?.recoveryMinutes;
  return (
    <View
      className={`min-h-11 flex-row items-center gap-2 rounded-xl px-3 py-1 ${INSET_CLASS_NAME}`}
    >
      <Icon icon={Timer} size={16} tone="accentText" />
      {typeof minutes === 'number' ? (
        <Text variant="secondary" className="flex-1">
          {minutes > 0 ? t('spreads.recovery', { minutes }) : t('spreads.staysNormal')}
          <Text variant="caption" tone="textSecondary">
            {` · ${t('reactions.sampleSize', { count: spread.recoverySampleSize })}`}
          </Text>
        </Text>
      ) : (
        <Text variant="secondary" className="flex-1">
          {t('alerts.spread.summary')}
        </Text>
      )}
      <SpreadAlertButton key={symbol} event={event} symbol={symbol} />
    </View>
  );
}

/** The chart of `instrument`, whose past reactions are `summary`, above the live `pairs`. */
export function LiveMarket({ event, pairs, instrument, summary, onSelectSymbol }) {
  const { t } = useTranslation();
  const symbols = pairs.map(({ symbol }) => symbol);
  const { data: basePrices } = useBasePrices(event.time);
  const isReleased = useElapsedCount(event.time, [0]) > 0;
  const columns = [
    { label: t('markets.bid'), className: PRICE_CLASS_NAME },
    isReleased && { label: t('releases.columns.pips'), className: MOVE_CLASS_NAME },
    { label: t('reactions.columns.spread'), className: SPREAD_CLASS_NAME },
  ];
  useQuoteSubscription(symbols);

  return (
    <View testID="liveMarket" className="gap-1.5">
      <ReleaseChart
        key={instrument.symbol}
        instrument={instrument}
        time={event.time}
        basePrice={basePrices?.[instrument.symbol]}
        summary={summary}
      />
      <View role="radiogroup">
        <PairHeadings title={t('releases.columns.pairs')} columns={columns.filter(Boolean)} />
        {pairs.map((pair) => (
          <PairRow
            key={pair.symbol}
            role="radio"
            testID="livePair"
            aria-checked={pair === instrument}
            symbol={pair.symbol}
            isHighlighted={pair === instrument}
            onPress={() => onSelectSymbol(pair.symbol)}
          >
            <View className={PRICE_CLASS_NAME}>
              <Price instrument={pair} />
            </View>
            {isReleased && (
              <View className={MOVE_CLASS_NAME}>
                <PipMove hasUnit={false} instrument={pair} basePrice={basePrices?.[pair.symbol]} />
              </View>
            )}
            <View className={SPREAD_CLASS_NAME}>
              <LiveSpread instrument={pair} />
            </View>
          </PairRow>
        ))}
      </View>
      <SpreadRecovery event={event} symbol={instrument.symbol} spread={summary?.spread} />
    </View>
  );
}
