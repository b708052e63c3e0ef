import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LEFT_TO_RIGHT } from '../../constants/typography';
import { useDayRange, useDayRangeSubscription } from '../../hooks/market/useDayRange';
import { useInstruments } from '../../hooks/market/useInstruments';
import { useQuoteSubscription } from '../../hooks/market/useQuotes';
import { useQuoteStore } from '../../stores/quoteStore';
import { clamp } from '../../utils/common/clamp';
import { convertToPips } from '../../utils/market/prices';
import { listTopMovers } from '../../utils/overview/movers';
import { QueryBoundary } from '../common/QueryBoundary';
import { ListSkeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { DayChange } from '../market/Change';
import { ChartLink } from '../market/ChartLink';
import { InstrumentIcon } from '../market/InstrumentIcon';
import { Price } from '../market/Price';

/** Marks the live bid between the day's `low` and `high`. */
function RangeTrack({ symbol, low, high }) {
  const percent = useQuoteStore(({ quotes }) =>
    quotes[symbol] && high > low
      ? clamp(Math.round(((quotes[symbol].bid - low) / (high - low)) * 100), 0, 100)
      : null,
  );
  return (
    <View className="h-1 flex-1 rounded-full bg-border px-[5px]" style={LEFT_TO_RIGHT}>
      <View>
        {percent !== null && (
          <View
            className="absolute -top-[3px] h-2.5 w-2.5 rounded-full bg-text"
            style={{ left: `${percent}%`, transform: [{ translateX: -5 }] }}
          />
        )}
      </View>
    </View>
  );
}

function MoverRow({ mover }) {
  const { t } = useTranslation();
  const { instrument, symbol, usualPips } = mover;
  const { low, high } = useDayRange(symbol) ?? mover;
  const share = usualPips
    ? `${Math.round((100 * convertToPips(high - low, instrument)) / usualPips)}%`
    : '';
  return (
    <ChartLink
      instrument={instrument}
      detail={share && t('overview.rangeLabel', { share })}
      className="min-h-[52px] flex-row items-center gap-2 border-b border-border py-1"
    >
      <InstrumentIcon symbol={symbol} size={30} />
      <View className="min-w-[76px] items-start">
        <Text numeric variant="label" weight="bold">
          {symbol}
        </Text>
        <DayChange symbol={symbol} />
      </View>
      <RangeTrack symbol={symbol} low={low} high={high} />
      <Text numeric variant="caption" tone="textSecondary" align="end" className="min-w-9">
        {share}
      </Text>
      <View className="min-w-[68px] items-end">
        <Price instrument={instrument} />
      </View>
    </ChartLink>
  );
}

/** `query` has the day's ranges. It renders nothing on a day when no pair has moved. */
export function TopMovers({ query }) {
  const { t } = useTranslation();
  const instrumentsQuery = useInstruments();
  const movers = listTopMovers(query.data?.items ?? [], instrumentsQuery.data ?? []);
  const unloadedQuery = [query, instrumentsQuery].find(({ data }) => !data);
  useQuoteSubscription(movers.map(({ symbol }) => symbol));
  useDayRangeSubscription();
  if (movers.length === 0 && !unloadedQuery) return null;
  return (
    <View>
      <View className="flex-row items-center gap-3 pb-1 pt-2">
        <Text role="heading" variant="section" className="shrink">
          {t('overview.movers')}
        </Text>
        <Text
          variant="micro"
          weight="regular"
          tone="textSecondary"
          align="end"
          className="min-w-[40%] flex-1"
        >
          {t('overview.rangeTitle')}
        </Text>
      </View>
      {unloadedQuery && (
        <QueryBoundary inline query={unloadedQuery} skeleton={<ListSkeleton rowCount={2} />} />
      )}
      {movers.map((mover) => (
        <MoverRow key={mover.symbol} mover={mover} />
      ))}
    </View>
  );
}
