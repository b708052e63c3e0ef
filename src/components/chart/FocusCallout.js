import { memo } from 'react';
import { View } from 'react-native';

import { useReleaseAt } from '../../hooks/chart/useChartReleases';
import { formatDate } from '../../i18n/dates';
import { formatFigure } from '../../i18n/events';
import { findCandleIndex } from '../../utils/chart/candleSeries';
import { FRAME_DURATIONS } from '../../utils/chart/frames';
import { Anchor } from './Anchor';
import { ChartText } from './ChartText';
import { TimeLine } from './Crosshair';

const CALLOUT_WIDTH = 150;
const CALLOUT_BOTTOM_DISTANCE = 90;

const Callout = memo(function Callout({ symbol, time, offset, top }) {
  const actual = useReleaseAt(symbol, time)?.lead.actual;
  // It ends at the line, because the move that followed is on the other side.
  const style = { left: -CALLOUT_WIDTH - 6, top, width: CALLOUT_WIDTH };
  return (
    <Anchor testID="focusCallout" offset={offset} style={style}>
      <View accessible className="items-end self-end rounded-lg bg-accentContainer px-2 py-1">
        <ChartText weight="medium" tone="accentText">
          {formatDate(time, 'dayMonthTime')}
        </ChartText>
        {Boolean(actual) && (
          <ChartText numeric variant="label" weight="bold" tone="accentText">
            {formatFigure(actual)}
          </ChartText>
        )}
      </View>
    </Anchor>
  );
});

/** Marks the candle that contains `time` with that time and the figure released then. */
export function FocusCallout({ time, top, geometry, instrument }) {
  const { series, frame, originIndex, width, height } = geometry;
  const index = findCandleIndex(series, time);
  const elapsed = time - series.getCandle(index).time;
  if (elapsed < 0 || elapsed >= FRAME_DURATIONS[frame]) return null;
  const offset = index - originIndex;
  // The callout takes the half of the plot that the earlier candles leave empty.
  const isOpenHigh = geometry.getY(series.getCandle(index).o) < height / 2;
  const calloutTop = isOpenHigh ? height - CALLOUT_BOTTOM_DISTANCE : top + 6;
  return (
    <View pointerEvents="none" className="absolute overflow-hidden" style={{ width, height }}>
      <TimeLine offset={offset} height={height} tone="accentText" />
      <Callout symbol={instrument.symbol} time={time} offset={offset} top={calloutTop} />
    </View>
  );
}
