import { router } from 'expo-router';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAlertLevels } from '../../hooks/alerts/useAlerts';
import { useLandscape } from '../../hooks/chart/useLandscape';
import { useQuoteSubscription } from '../../hooks/market/useQuotes';
import { useChartStore } from '../../stores/chartStore';
import { PriceAlertSheet } from '../alerts/PriceAlertSheet';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { InstrumentIcon } from '../market/InstrumentIcon';
import { PortfolioStar } from '../portfolios/PortfolioStar';
import { FrameControl, MarkerToggle, StyleControl } from './ChartControls';
import { ChartSummary } from './ChartSummary';
import { FullScreenChart } from './FullScreenChart';
import { PriceChart } from './PriceChart';

/** The Chart screen of a known instrument. A link's `linkedFrame` applies until another is chosen. */
export function InstrumentChart({ instrument, moment, linkedFrame }) {
  const { t } = useTranslation();
  const { symbol } = instrument;
  const { frame: savedFrame, style, hasMarkers } = useChartStore();
  const frame = linkedFrame ?? savedFrame;
  const levels = useAlertLevels(symbol);
  const [isFullScreen, setIsFullScreen] = useLandscape();
  const [isAlertSheetOpen, setIsAlertSheetOpen] = useState(false);
  useQuoteSubscription([symbol]);

  function selectFrame(selectedFrame) {
    useChartStore.setState({ frame: selectedFrame });
    if (linkedFrame) router.setParams({ frame: undefined });
  }

  const frameControl = <FrameControl value={frame} onChange={selectFrame} />;
  const chart = (
    <PriceChart
      key={`${frame} ${moment}`}
      instrument={instrument}
      frame={frame}
      style={style}
      hasMarkers={hasMarkers}
      levels={levels}
      moment={moment}
      onLeaveMoment={() => router.setParams({ at: undefined })}
    />
  );

  if (isFullScreen) {
    return (
      <FullScreenChart
        instrument={instrument}
        frameControl={frameControl}
        onExit={() => setIsFullScreen(false)}
      >
        {chart}
      </FullScreenChart>
    );
  }

  const actions = (
    <>
      <PortfolioStar symbol={symbol} plain={false} />
      <IconButton
        icon={Maximize2}
        label={t('chart.fullScreen')}
        onPress={() => setIsFullScreen(true)}
      />
    </>
  );
  return (
    <Screen title={symbol} leading={<InstrumentIcon symbol={symbol} size={32} />} actions={actions}>
      <ChartSummary instrument={instrument} />
      {chart}
      <View className="gap-2.5 px-4 pb-3 pt-1">
        {frameControl}
        <View className="flex-row gap-2.5">
          <StyleControl className="min-w-[140px] flex-1" />
          <MarkerToggle />
          <Button
            icon={BellPlus}
            label={t('chart.alert')}
            onPress={() => setIsAlertSheetOpen(true)}
            className="flex-1"
          />
        </View>
      </View>
      <PriceAlertSheet
        instrument={instrument}
        visible={isAlertSheetOpen}
        onClose={() => setIsAlertSheetOpen(false)}
      />
    </Screen>
  );
}
