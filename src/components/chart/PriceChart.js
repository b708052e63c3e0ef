import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LEFT_TO_RIGHT } from '../../constants/typography';
import { useCandleHistory, useCandleSeries } from '../../hooks/chart/useCandles';
import { useIsOffline } from '../../hooks/common/useConnection';
import { loadNextPage } from '../../services/cache/paging';
import { getServerTime } from '../../stores/clockStore';
import { CANDLE_PAGE_SIZE, FRAME_DURATIONS } from '../../utils/chart/frames';
import { EmptyState } from '../common/EmptyState';
import { NextPageFooter } from '../common/NextPageFooter';
import { QueryBoundary } from '../common/QueryBoundary';
import { MarketStatus } from '../market/MarketStatus';
import { ChartPlot } from './ChartPlot';
import { ChartSkeleton } from './ChartSkeleton';
import { MarkerSheet } from './MarkerSheet';

const NO_CANDLES = [];

/** Returns where the history around `focusTime` ends, or null when that reaches the present. */
function getHistoryEnd(focusTime, frame) {
  const end = focusTime + (CANDLE_PAGE_SIZE / 2) * FRAME_DURATIONS[frame];
  return focusTime && end < getServerTime() ? new Date(end).toISOString() : null;
}

/** Loads and draws the candles of one instrument and frame; give it a `key` of both and `focusTime`. */
export function PriceChart({ instrument, frame, focusTime, onLeaveFocus, ...plotProps }) {
  const { t } = useTranslation();
  const { symbol } = instrument;
  const [size, setSize] = useState(null);
  const [cluster, setCluster] = useState(null);
  const closeCluster = useCallback(() => setCluster(null), []);
  const [before] = useState(() => getHistoryEnd(focusTime, frame));
  const query = useCandleHistory({ symbol, frame, before });
  const history = query.data ?? NO_CANDLES;
  const series = useCandleSeries({ symbol, frame, history, isLive: !before });
  // Without older candles to wait for, indicators make do with a shorter warm-up.
  const isComplete = useIsOffline() || query.isError || !query.hasNextPage;
  const [originTime, setOriginTime] = useState(null);
  // A refetch can replace a history from the phone's cache with one that starts after the origin.
  if (series.length > 0 && (originTime === null || originTime < series.getCandle(0).time)) {
    setOriginTime(series.getCandle(series.length - 1).time);
  }

  function renderPlot() {
    if (series.length > 0) {
      return (
        size && (
          <ChartPlot
            key={originTime}
            {...plotProps}
            history={history}
            isComplete={isComplete}
            originTime={originTime}
            instrument={instrument}
            frame={frame}
            series={series}
            size={size}
            focusTime={focusTime}
            onNearOldest={() => loadNextPage(query)}
            onLeaveFocus={onLeaveFocus}
            onSelectCluster={setCluster}
          />
        )
      );
    }
    const action = focusTime
      ? { label: t('chart.showLatest'), onPress: onLeaveFocus }
      : { label: t('common.retry'), onPress: () => query.refetch() };
    return (
      <EmptyState icon={ChartCandlestick} title={t('chart.empty', { frame })} action={action} />
    );
  }

  return (
    <View
      testID="chart"
      className="flex-1 overflow-hidden"
      style={LEFT_TO_RIGHT}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <QueryBoundary query={query} errorTitle={t('chart.loadError')} skeleton={<ChartSkeleton />}>
        {renderPlot}
      </QueryBoundary>
      {!focusTime && (
        <View pointerEvents="none" className="absolute bottom-0 right-1">
          <MarketStatus symbol={symbol} />
        </View>
      )}
      {query.isFetchNextPageError && <NextPageFooter query={query} />}
      {cluster && (
        <MarkerSheet symbol={symbol} frame={frame} cluster={cluster} onClose={closeCluster} />
      )}
    </View>
  );
}
