import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../../hooks/common/useTheme';
import { TAG_HEIGHT } from '../../utils/chart/levelLayout';
import { clamp } from '../../utils/common/clamp';
import { formatPrice } from '../../utils/market/prices';
import { Anchor } from './Anchor';
import { PRICE_AXIS_WIDTH } from './Axes';
import { ChartText } from './ChartText';

const ROW_HEIGHT = 44;
const CONTAINER_TONES = {
  accentText: 'accentContainer',
  positive: 'positiveContainer',
  negative: 'negativeContainer',
};

function Tag({ text, tone, filled, detail, shift, testID }) {
  const { colors } = useTheme();
  const textTone = tone === 'textSecondary' ? 'text' : tone;
  return (
    <View
      cssInterop={false}
      style={{
        alignSelf: 'flex-start',
        alignItems: 'center',
        width: PRICE_AXIS_WIDTH - 4,
        marginTop: (ROW_HEIGHT - TAG_HEIGHT) / 2,
        marginHorizontal: 2,
        transform: [{ translateY: shift }],
        borderRadius: 6,
        backgroundColor: colors[filled ? tone : (CONTAINER_TONES[tone] ?? 'inset')],
      }}
    >
      <ChartText
        numeric
        testID={testID}
        weight="bold"
        tone={filled ? 'background' : textTone}
        style={{ lineHeight: TAG_HEIGHT }}
      >
        {text}
      </ChartText>
      {detail}
    </View>
  );
}

const LineRow = memo(function LineRow({
  price,
  width,
  hasLine,
  dash,
  label,
  name,
  tagShift,
  labelShift,
  ...tagProps
}) {
  const { colors } = useTheme();
  const { text, tone } = tagProps;
  return (
    <Anchor
      price={price}
      accessible={Boolean(name)}
      aria-label={name && `${name}, ${text}`}
      style={{
        top: -ROW_HEIGHT / 2,
        height: ROW_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
      }}
    >
      <Svg width={width} height={2}>
        {hasLine && (
          <Line x1={0} x2={width} y1={1} y2={1} stroke={colors[tone]} strokeDasharray={dash} />
        )}
      </Svg>
      {tagShift !== undefined && <Tag {...tagProps} shift={tagShift} />}
      {labelShift !== undefined && (
        <View
          className="absolute left-3 min-h-5 flex-row items-center gap-1 rounded-md border border-border bg-inset px-1.5"
          style={{ top: (ROW_HEIGHT - TAG_HEIGHT) / 2 + labelShift }}
        >
          {typeof label === 'string' ? (
            <ChartText weight="semibold" tone={tone}>
              {label}
            </ChartText>
          ) : (
            label
          )}
        </View>
      )}
    </Anchor>
  );
});

/**
 * A level with its tag on the price axis, a `label` at its left end, and `detail` under the tag's
 * price. `tagShift` and `labelShift` are their distances below the line; undefined hides one. Outside
 * the visible range the level is hidden, unless `pinned`, which keeps the tag at the edge.
 */
export function PriceLine({ price, geometry, instrument, dash = '4 4', pinned = false, ...props }) {
  const { width, height, getY, getPrice } = geometry;
  const y = getY(price);
  const isInRange = y >= 0 && y <= height;
  if (!isInRange && !pinned) return null;
  return (
    <LineRow
      {...props}
      price={isInRange ? price : getPrice(clamp(y, 0, height))}
      text={formatPrice(price, instrument)}
      width={width}
      hasLine={isInRange}
      dash={dash}
    />
  );
}
