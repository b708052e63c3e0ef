import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LEFT_TO_RIGHT } from '../../constants/typography';
import { useCandleHistory, useCandleSeries } from '../../hooks/chart/useCandles';
import { loadNextPage } from '../../services/cache/paging';
import { getServerTime } from '../../stores/clockStore';
import { CANDLE_PAGE_SIZE, FRAME_DURATIONS } from '../../utils/chart/frames';
import { EmptyState } from '../common/EmptyState';
import { NextPageFooter } from '../common/NextPageFooter';
import { QueryBoundary } from '../common/QueryBoundary';
import { ChartPlot } from './ChartPlot';
import { ChartSkeleton } from './ChartSkeleton';
import { MarkerSheet } from './MarkerSheet';

const NO_CANDLES = [];

/** Returns where the history around `moment` ends, or null when that reaches the present. */
function getHistoryEnd(moment, frame) {
  const end = moment + (CANDLE_PAGE_SIZE / 2) * FRAME_DURATIONS[frame];
  return moment && end < getServerTime() ? new Date(end).toISOString() : null;
}

/** Loads and draws the candles of one instrument and frame; give it a `key` of both and `moment`. */
export function PriceChart({ instrument, frame, moment, onLeaveMoment, ...plotProps }) {
  const { t } = useTranslation();
  const { symbol } = instrument;
  const [size, setSize] = useState(null);
  const [cluster, setCluster] = useState(null);
  const closeCluster = useCallback(() => setCluster(null), []);
  const [before] = useState(() => getHistoryEnd(moment, frame));
  const query = useCandleHistory({ symbol, frame, before });
  const series = useCandleSeries({
    symbol,
    frame,
    history: query.data ?? NO_CANDLES,
    isLive: !before,
  });

  function renderPlot() {
    if (series.length > 0) {
      return (
        size && (
          <ChartPlot
            {...plotProps}
            instrument={instrument}
            frame={frame}
            series={series}
            size={size}
            moment={moment}
            onNearOldest={() => loadNextPage(query)}
            onLeaveMoment={onLeaveMoment}
            onSelectCluster={setCluster}
          />
        )
      );
    }
    const action = moment
      ? { label: t('chart.showLatest'), onPress: onLeaveMoment }
      : { label: t('common.retry'), onPress: () => query.refetch() };
    return (
      <EmptyState icon={ChartCandlestick} title={t('chart.empty', { frame })} action={action} />
    );
  }

  return (
    <View
      testID="chart"
      className="flex-1"
      style={LEFT_TO_RIGHT}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <QueryBoundary query={query} errorTitle={t('chart.loadError')} skeleton={<ChartSkeleton />}>
        {renderPlot}
      </QueryBoundary>
      {query.isFetchNextPageError && <NextPageFooter query={query} />}
      {cluster && (
        <MarkerSheet symbol={symbol} frame={frame} cluster={cluster} onClose={closeCluster} />
      )}
    </View>
  );
}
