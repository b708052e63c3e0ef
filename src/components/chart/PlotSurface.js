import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';

import { formatCandleTime } from '../../i18n/candleTimes';
import { formatPrice } from '../../utils/market/prices';

const ZOOM_STEP = 1.5;

/** The plot for a screen reader: adjusting it moves the crosshair by a candle, and actions zoom. */
export function PlotSurface({ geometry, candle, style, instrument, controls, onCrosshairChange }) {
  const { t } = useTranslation();
  const { width, height, candleWidth, frame } = geometry;

  function stepCrosshair(candleCount) {
    const next = geometry.getCandleAt(candle.x + candleCount * candleWidth);
    const isOnPlot = next.x >= 0 && next.x <= width;
    if (!isOnPlot) {
      scheduleOnUI(controls.pan, candle.x - next.x);
      scheduleOnUI(controls.settle);
    }
    onCrosshairChange({ x: isOnPlot ? next.x : candle.x, y: geometry.getY(next.c) });
  }

  function zoom(scale) {
    scheduleOnUI(controls.zoom, scale, width / 2);
    scheduleOnUI(controls.settle);
  }

  const actions = {
    increment: () => stepCrosshair(1),
    decrement: () => stepCrosshair(-1),
    zoomIn: () => zoom(ZOOM_STEP),
    zoomOut: () => zoom(1 / ZOOM_STEP),
  };
  const { symbol } = instrument;

  return (
    <View
      cssInterop={false}
      accessible
      accessibilityRole="adjustable"
      aria-label={t('chart.label', { symbol, frame, style: t(`chart.styles.${style}`) })}
      aria-valuetext={`${formatCandleTime(candle.time, frame)}, ${formatPrice(candle.c, instrument)}`}
      accessibilityActions={[
        { name: 'increment' },
        { name: 'decrement' },
        { name: 'zoomIn', label: t('chart.zoomIn') },
        { name: 'zoomOut', label: t('chart.zoomOut') },
      ]}
      onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName]()}
      style={{ position: 'absolute', left: 0, top: 0, width, height }}
    />
  );
}
