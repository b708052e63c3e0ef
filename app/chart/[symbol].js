import { router, Stack, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { ChartSkeleton } from '../../src/components/chart/ChartSkeleton';
import { InstrumentChart } from '../../src/components/chart/InstrumentChart';
import { EmptyState } from '../../src/components/common/EmptyState';
import { QueryBoundary } from '../../src/components/common/QueryBoundary';
import { Screen } from '../../src/components/common/Screen';
import { useInstruments } from '../../src/hooks/market/useInstruments';
import { FRAME_DURATIONS } from '../../src/utils/chart/frames';
import { compactSymbol } from '../../src/utils/market/symbols';

/** /chart/EURUSD, optionally with `frame` and with `at`, the ISO time to open the chart at. */
export default function ChartScreen() {
  const { t } = useTranslation();
  const { symbol, frame, at } = useLocalSearchParams();
  const query = useInstruments();
  const instrument = query.data?.find(
    (item) => compactSymbol(item.symbol) === compactSymbol(symbol).toUpperCase(),
  );

  if (!instrument) {
    return (
      <Screen title={t('chart.title')}>
        <QueryBoundary query={query} errorTitle={t('chart.loadError')} skeleton={<ChartSkeleton />}>
          {() => (
            <EmptyState
              icon={SearchX}
              title={t('chart.unknownInstrument')}
              action={{
                label: t('chart.browseMarkets'),
                onPress: () => router.dismissTo('/markets'),
              }}
            />
          )}
        </QueryBoundary>
      </Screen>
    );
  }

  return (
    <>
      {/* On iOS a swipe from anywhere would go back instead of panning the chart. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <InstrumentChart
        instrument={instrument}
        focusTime={Date.parse(at) || null}
        linkedFrame={Object.hasOwn(FRAME_DURATIONS, frame) ? frame : undefined}
      />
    </>
  );
}
