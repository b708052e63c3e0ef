import { router } from 'expo-router';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChartLevels } from '../../hooks/chart/useChartLevels';
import { useDrawings } from '../../hooks/chart/useDrawings';
import { useLandscape } from '../../hooks/chart/useLandscape';
import { useQuoteSubscription } from '../../hooks/market/useQuotes';
import { useFollowedSymbols } from '../../hooks/releases/useReleases';
import { useChartStore } from '../../stores/chartStore';
import { compactSymbol } from '../../utils/market/symbols';
import { PriceAlertSheet } from '../alerts/PriceAlertSheet';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { InstrumentSheet } from '../market/InstrumentSheet';
import { PortfolioStar } from '../portfolios/PortfolioStar';
import { usePositionLevels } from '../positions/PositionLevels';
import { ChartHeader } from './ChartHeader';
import { ChartStyleSheet } from './ChartStyleSheet';
import { ChartToolbar, FrameTabs } from './ChartToolbar';
import { DrawingSheet } from './DrawingSheet';
import { FullScreenChart } from './FullScreenChart';
import { IndicatorSheet } from './IndicatorSheet';
import { PairPanel } from './PairPanel';
import { PriceChart } from './PriceChart';
import { NextReleaseStrip, PastReleaseStrip } from './ReleaseStrip';

function PairSheet({ symbol, onClose }) {
  const { t } = useTranslation();
  return (
    <InstrumentSheet
      visible
      title={t('chart.changePair')}
      firstSymbols={useFollowedSymbols()}
      selectedValues={[symbol]}
      onSelect={(value) => router.setParams({ symbol: compactSymbol(value) })}
      onClose={onClose}
    />
  );
}

/** The Chart screen of a known instrument. A link's `linkedFrame` applies until another is chosen. */
export function InstrumentChart({ instrument, focusTime, linkedFrame }) {
  const { t } = useTranslation();
  const { symbol } = instrument;
  const savedFrame = useChartStore((state) => state.frame);
  const frame = linkedFrame ?? savedFrame;
  const levels = [...useChartLevels(instrument, focusTime), ...usePositionLevels(symbol)];
  const editor = useDrawings(symbol);
  const plotRef = useRef(null);
  const [isFullScreen, setIsFullScreen] = useLandscape();
  const [sheet, setSheet] = useState(null);
  const closeSheet = useCallback(() => setSheet(null), []);
  useQuoteSubscription([symbol]);

  function openSheet(name) {
    const plot = plotRef.current;
    setSheet({ name, hasPlot: Boolean(plot), cursorPrice: plot?.getCursorPrice() });
  }

  function selectFrame(selectedFrame) {
    useChartStore.setState({ frame: selectedFrame });
    if (linkedFrame) router.setParams({ frame: undefined });
  }

  const header = (
    <ChartHeader
      instrument={instrument}
      focusTime={focusTime}
      onChangePair={() => openSheet('pair')}
    />
  );
  const strip = focusTime ? (
    <PastReleaseStrip symbol={symbol} time={focusTime} />
  ) : (
    <NextReleaseStrip symbol={symbol} />
  );
  const chart = (
    <PriceChart
      key={`${symbol} ${frame} ${focusTime}`}
      ref={plotRef}
      instrument={instrument}
      frame={frame}
      levels={levels}
      editor={editor}
      focusTime={focusTime}
      onLeaveFocus={() => router.setParams({ at: undefined })}
    />
  );
  const frames = (
    <View className="flex-row">
      <View className="flex-1">
        <FrameTabs value={frame} onChange={selectFrame} />
      </View>
      <IconButton
        plain
        icon={isFullScreen ? Minimize2 : Maximize2}
        size={17}
        tone="textSecondary"
        label={isFullScreen ? t('chart.exitFullScreen') : t('chart.fullScreen')}
        onPress={() => setIsFullScreen(!isFullScreen)}
      />
    </View>
  );
  const toolbar = <ChartToolbar symbol={symbol} editor={editor} onOpen={openSheet} />;

  return (
    <>
      {isFullScreen ? (
        <FullScreenChart header={header} strip={strip} frames={frames} toolbar={toolbar}>
          {chart}
        </FullScreenChart>
      ) : (
        <Screen heading={header} actions={<PortfolioStar symbol={symbol} plain={false} />}>
          <View className="-mt-1.5 px-4">{strip}</View>
          {chart}
          <View className="gap-0.5 px-3 pb-2">
            {frames}
            {toolbar}
          </View>
        </Screen>
      )}
      {sheet?.name === 'pair' && <PairSheet symbol={symbol} onClose={closeSheet} />}
      {sheet?.name === 'style' && <ChartStyleSheet onClose={closeSheet} />}
      {sheet?.name === 'indicators' && <IndicatorSheet onClose={closeSheet} />}
      {sheet?.name === 'panel' && <PairPanel symbol={symbol} onClose={closeSheet} />}
      {sheet?.name === 'drawings' && (
        <DrawingSheet
          editor={editor}
          instrument={instrument}
          onAdd={sheet.hasPlot ? (kind) => plotRef.current?.addDrawing(kind) : undefined}
          onClose={closeSheet}
        />
      )}
      <PriceAlertSheet
        instrument={instrument}
        initialPrice={sheet?.cursorPrice}
        visible={sheet?.name === 'alert'}
        onClose={closeSheet}
      />
    </>
  );
}
