import { View } from 'react-native';

import { LEFT_TO_RIGHT } from '../../constants/typography';
import { useTheme } from '../../hooks/common/useTheme';
import { createBarScale, formatTick } from '../../utils/releases/barScale';
import { Text } from '../common/Text';

const PLOT_HEIGHT = 84;
const MIN_BAR_HEIGHT = 2;
const LABEL_HEIGHT = 15;
const MAX_DATE_LABEL_COUNT = 4;

function AxisLabel(props) {
  return (
    <Text
      variant="micro"
      weight="regular"
      tone="textSecondary"
      allowFontScaling={false}
      {...props}
    />
  );
}

function Bar({ bar, baseline, getY, isLabelled }) {
  const { colors } = useTheme();
  const { value, reference, tone, mark, label } = bar;
  return (
    <View testID="bar" className="flex-1 items-center">
      <View className="w-full items-center" style={{ height: PLOT_HEIGHT }}>
        {value !== undefined && (
          <View
            className="absolute w-[62%] max-w-6 rounded-[3px]"
            style={{
              top: Math.min(getY(value), getY(baseline)),
              height: Math.max(MIN_BAR_HEIGHT, Math.abs(getY(value) - getY(baseline))),
              backgroundColor: colors[tone],
            }}
          />
        )}
        {reference !== undefined && (
          <View
            className="absolute h-0.5 w-[84%] max-w-8 bg-text"
            style={{ top: getY(reference) - 1 }}
          />
        )}
      </View>
      {mark !== undefined && <View className="mt-1 h-4 justify-center">{mark}</View>}
      <View className="mt-1 w-16" style={{ height: LABEL_HEIGHT }}>
        {isLabelled && <AxisLabel align="center">{label}</AxisLabel>}
      </View>
    </View>
  );
}

/**
 * Bars with a scale, oldest on the left. Each of `bars` is `{ key, label, value, tone }`, with an
 * optional `reference` value, drawn as a line, and a `mark` element below it.
 */
export function BarChart({ bars, suffix, label }) {
  const values = bars.flatMap(({ value, reference }) => [value, reference]);
  const { low, high, baseline, ticks } = createBarScale(values.filter(Number.isFinite));
  const getY = (value) => ((high - value) / (high - low)) * PLOT_HEIGHT;
  const labelInterval = Math.ceil(bars.length / MAX_DATE_LABEL_COUNT);
  return (
    <View accessible role="img" aria-label={label} className="mt-2" style={LEFT_TO_RIGHT}>
      {ticks.map((tick) => (
        <View
          key={tick}
          className="absolute w-full flex-row items-center"
          style={{ top: getY(tick) - LABEL_HEIGHT / 2, height: LABEL_HEIGHT }}
        >
          <View className="h-px flex-1 bg-border" />
          <AxisLabel numeric align="center" numberOfLines={1} className="w-11">
            {formatTick(tick, suffix)}
          </AxisLabel>
        </View>
      ))}
      <View className="flex-row">
        {bars.map((bar, index) => (
          <Bar
            key={bar.key}
            bar={bar}
            baseline={baseline}
            getY={getY}
            isLabelled={index % labelInterval === 0}
          />
        ))}
        <View className="w-11" />
      </View>
    </View>
  );
}
