import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { memo, useEffect, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';

import { CameraContext, useCamera } from '../../hooks/chart/useCamera';
import { useChartGestures } from '../../hooks/chart/useChartGestures';
import { useChartView } from '../../hooks/chart/useChartView';
import { useIndicators } from '../../hooks/chart/useIndicators';
import { useChartStore } from '../../stores/chartStore';
import { findCandleIndex } from '../../utils/chart/candleSeries';
import { createGeometry } from '../../utils/chart/chartGeometry';
import { OVERSCAN_RATIO, REDRAW_DISTANCE_RATIO } from '../../utils/chart/chartViewport';
import { createInitialPoints, findDrawing, getDrawingPrice } from '../../utils/chart/drawings';
import { arrangeLevels } from '../../utils/chart/levelLayout';
import { getCandleEnd } from '../../utils/chart/timeScale';
import { clamp } from '../../utils/common/clamp';
import { IconButton } from '../common/IconButton';
import { Axes, PRICE_AXIS_WIDTH, TIME_AXIS_HEIGHT } from './Axes';
import { CandleSeries } from './CandleSeries';
import { Crosshair } from './Crosshair';
import { DrawingHandles } from './DrawingHandles';
import { DrawingLabels, DrawingPaths, useDrawingLevels } from './Drawings';
import { FocusCallout } from './FocusCallout';
import { OverlayPaths, Pane } from './Indicators';
import { Canvas, Layer } from './Layer';
import { getLegendHeight, Legend } from './Legend';
import { Levels } from './Levels';
import { LineSeries } from './LineSeries';
import { Markers } from './Markers';
import { PlotSurface } from './PlotSurface';
import { PriceScale } from './PriceScale';
import { useQuoteLevels } from './QuoteLevels';

const PANE_HEIGHT_RATIO = 0.19;
const LEGEND_MARGIN = 16;
const MAX_TOP_PADDING_RATIO = 0.18;
const BOTTOM_PADDING_RATIO = 0.09;

const LatestButton = memo(function LatestButton({ left, top, controls, onLeaveFocus }) {
  const { t } = useTranslation();
  return (
    <View style={{ position: 'absolute', left, top }}>
      <IconButton
        icon={ChevronsRight}
        label={t('chart.showLatest')}
        onPress={onLeaveFocus ?? (() => scheduleOnUI(controls.showLatest))}
        className="border border-border"
      />
    </View>
  );
});

/**
 * Draws a non-empty `series` in `size`, counting candles from the one at `originTime`. `editor` is
 * the result of useDrawings. `ref` gets `getCursorPrice()` and `addDrawing(kind)`.
 */
export function ChartPlot({
  ref,
  instrument,
  frame,
  series,
  history,
  isComplete,
  originTime,
  size,
  levels,
  editor,
  focusTime,
  onSelectCluster,
  onNearOldest,
  onLeaveFocus,
}) {
  const { style, hasMarkers, hasAskLine } = useChartStore();
  const [crosshair, setCrosshair] = useState(null);
  const [priceScale, setPriceScale] = useState(1);
  const [draft, setDraft] = useState(null);
  const originIndex = findCandleIndex(series, originTime);
  const { overlays, panes, lookbackCount } = useIndicators({ history, originIndex, isComplete });

  const width = size.width - PRICE_AXIS_WIDTH;
  const totalHeight = size.height - TIME_AXIS_HEIGHT;
  const paneHeight = Math.round(totalHeight * PANE_HEIGHT_RATIO);
  const height = totalHeight - panes.length * paneHeight;
  const legendHeight = getLegendHeight(overlays);
  const { view, drawnView, controls, isAtLatest } = useChartView({
    series,
    originIndex,
    focusTime,
    width,
  });
  const geometry = createGeometry({
    series,
    frame,
    viewport: { ...drawnView, anchorTime: originTime },
    width,
    height,
    pipSize: Number(instrument.pipSize),
    overscan: Math.round(width * OVERSCAN_RATIO),
    // In motion the range also fits the candles that arrive before the next redraw.
    fitMargin: drawnView.isMoving ? width * REDRAW_DISTANCE_RATIO : 0,
    // A low plot, as in landscape, lets the candles run under the legend and the markers.
    topPadding: Math.min(legendHeight + LEGEND_MARGIN, height * MAX_TOP_PADDING_RATIO),
    bottomPadding: height * BOTTOM_PADDING_RATIO,
    priceScale,
  });
  const camera = useCamera(geometry, view, priceScale === 1);

  const drawings = editor.drawings.map((drawing) => (drawing.id === draft?.id ? draft : drawing));
  const candle = geometry.getCandleAt(crosshair ? clamp(crosshair.x, 0, width) : width);
  const lastCandle = series.getCandle(series.length - 1);
  const crosshairPrice = crosshair && geometry.getPrice(clamp(crosshair.y, 1, height - 1));
  const layerProps = { geometry, instrument };
  const quoteLevels = useQuoteLevels({
    symbol: instrument.symbol,
    openPrice: lastCandle.o,
    candleEnd: getCandleEnd(lastCandle.time, frame),
    hasAskLine,
  });
  const arrangedLevels = arrangeLevels(
    [...useDrawingLevels(drawings), ...levels, ...(focusTime ? [] : quoteLevels)],
    geometry,
    legendHeight,
  );

  function selectDrawing(id) {
    setCrosshair(null);
    if (id || editor.isEditing) editor.select(id);
  }

  const gesture = useChartGestures({
    controls,
    onCrosshairChange: setCrosshair,
    onTap: (position) => selectDrawing(findDrawing(drawings, position, geometry)?.id ?? null),
  });

  useImperativeHandle(ref, () => ({
    getCursorPrice: () =>
      crosshairPrice ?? (editor.selected && getDrawingPrice(editor.selected, geometry)),
    addDrawing(kind) {
      editor.add(kind, createInitialPoints(kind, geometry, crosshairPrice));
      setCrosshair(null);
    },
  }));

  const needsHistory = geometry.firstIndex < lookbackCount;
  useEffect(() => {
    if (needsHistory) onNearOldest();
  }, [needsHistory, onNearOldest]);

  return (
    <CameraContext value={camera}>
      <GestureDetector gesture={gesture}>
        <View cssInterop={false} collapsable={false} style={StyleSheet.absoluteFill}>
          <Axes {...layerProps} frame={frame} height={totalHeight} levels={arrangedLevels} />
          <Layer followsPrice geometry={geometry}>
            {style === 'line' && <LineSeries geometry={geometry} />}
            <Canvas geometry={geometry}>
              {style !== 'line' && <CandleSeries geometry={geometry} style={style} />}
              <OverlayPaths overlays={overlays} geometry={geometry} />
              <DrawingPaths drawings={drawings} geometry={geometry} />
            </Canvas>
          </Layer>
          {panes.map((indicator, paneIndex) => (
            <Pane
              key={indicator.id}
              {...layerProps}
              indicator={indicator}
              top={height + paneIndex * paneHeight}
              height={paneHeight}
              index={candle.index}
            />
          ))}
          <PlotSurface
            {...layerProps}
            candle={candle}
            style={style}
            controls={controls}
            onCrosshairChange={setCrosshair}
          />
          <PriceScale left={width} height={height} setScale={setPriceScale} />
          <DrawingLabels {...layerProps} drawings={drawings} />
          <Levels {...layerProps} levels={arrangedLevels} />
          {Boolean(focusTime) && (
            <FocusCallout {...layerProps} time={focusTime} top={legendHeight} />
          )}
          {crosshair && (
            <Crosshair
              {...layerProps}
              candle={candle}
              price={crosshairPrice}
              height={totalHeight}
            />
          )}
          <Legend candle={candle} overlays={overlays} series={series} instrument={instrument} />
        </View>
      </GestureDetector>
      {hasMarkers && (
        <Markers {...layerProps} hasUpcoming={!focusTime} onSelectCluster={onSelectCluster} />
      )}
      {editor.selected && (
        <DrawingHandles
          {...layerProps}
          drawing={editor.selected}
          draft={draft}
          onDraft={setDraft}
          onSave={editor.update}
        />
      )}
      {(Boolean(focusTime) || !isAtLatest) && (
        <LatestButton
          left={width - 52}
          top={height - 96}
          controls={controls}
          onLeaveFocus={focusTime ? onLeaveFocus : undefined}
        />
      )}
    </CameraContext>
  );
}
