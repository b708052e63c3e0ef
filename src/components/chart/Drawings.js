import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { useTheme } from '../../hooks/common/useTheme';
import { formatDuration } from '../../i18n/candleTimes';
import { formatPercent, formatSigned, isolateLeftToRight } from '../../i18n/numbers';
import { buildLinePath } from '../../utils/chart/chartGeometry';
import { listFibonacciLevels, listSegments, projectPoint } from '../../utils/chart/drawings';
import { convertToPips, formatPrice } from '../../utils/market/prices';
import { Anchor } from './Anchor';
import { ChartText } from './ChartText';

const KIND_TONES = { trend: 'text', fibonacci: 'textSecondary', ruler: 'seriesBlue' };
const RULER_LABEL_WIDTH = 250;

function buildRulerArea({ points }, geometry) {
  const [start, end] = points.map((point) => projectPoint(point, geometry));
  return `M${start.x} ${start.y}H${end.x}V${end.y}H${start.x}Z`;
}

/** The SVG paths of `drawings`: one for each kind, however many there are. */
export function DrawingPaths({ drawings, geometry }) {
  const { colors } = useTheme();
  const selectKind = (kind) => drawings.filter((drawing) => drawing.kind === kind);
  const rulerAreas = selectKind('ruler').map((ruler) => buildRulerArea(ruler, geometry));
  return (
    <>
      {rulerAreas.length > 0 && (
        <Path d={rulerAreas.join('')} fill={colors.seriesBlue} fillOpacity={0.12} />
      )}
      {Object.entries(KIND_TONES).map(([kind, tone]) => {
        const segments = selectKind(kind).flatMap((drawing) => listSegments(drawing, geometry));
        return (
          segments.length > 0 && (
            <Path
              key={kind}
              testID={`drawing:${kind}`}
              d={segments.map(buildLinePath).join('')}
              stroke={colors[tone]}
              strokeWidth={kind === 'trend' ? 1.5 : 1}
            />
          )
        );
      })}
    </>
  );
}

const FibonacciLabels = memo(function FibonacciLabels({ points, offset, instrument }) {
  const { colors } = useTheme();
  const labelStyle = { backgroundColor: colors.background, opacity: 0.8, paddingHorizontal: 3 };
  return listFibonacciLevels(points).map(({ ratio, price }) => (
    <Anchor key={ratio} offset={offset} price={price} minX={0} style={{ left: 8, top: -16 }}>
      <ChartText
        numeric
        tone="text"
        style={labelStyle}
      >{`${(ratio * 100).toFixed(1)}  ${formatPrice(price, instrument)}`}</ChartText>
    </Anchor>
  ));
});

const RulerLabel = memo(function RulerLabel({ points: [start, end], offset, width, instrument }) {
  const { t } = useTranslation();
  const change = end.price - start.price;
  const pips = isolateLeftToRight(formatSigned(convertToPips(change, instrument), 1));
  const parts = [
    t('releases.pips', { pips }),
    isolateLeftToRight(formatPercent((change / start.price) * 100)),
    formatDuration(Math.abs(end.time - start.time)),
  ];
  return (
    <Anchor
      offset={offset}
      price={(start.price + end.price) / 2}
      minX={RULER_LABEL_WIDTH / 2}
      maxX={width - RULER_LABEL_WIDTH / 2}
      style={{ left: -RULER_LABEL_WIDTH / 2, top: -11, width: RULER_LABEL_WIDTH }}
    >
      <View className="min-h-[22px] justify-center self-center rounded-md border border-border bg-inset px-2">
        <ChartText testID="rulerLabel" weight="semibold" tone="text">
          {parts.join(' · ')}
        </ChartText>
      </View>
    </Anchor>
  );
});

function renderLabels({ id, kind, points }, geometry, instrument) {
  const { width, height, originIndex } = geometry;
  const [start, end] = points.map((point) => projectPoint(point, geometry));
  const overlaps = (axis, size) =>
    Math.max(start[axis], end[axis]) >= 0 && Math.min(start[axis], end[axis]) <= size;
  if (!overlaps('x', width) || !overlaps('y', height)) return null;
  const props = { points, instrument };
  if (kind === 'ruler') {
    const offset = (start.index + end.index) / 2 - originIndex;
    return <RulerLabel key={id} {...props} offset={offset} width={width} />;
  }
  const offset = Math.min(start.index, end.index) - originIndex;
  return <FibonacciLabels key={id} {...props} offset={offset} />;
}

/** The labels of `drawings`, which a zoom must not stretch. */
export function DrawingLabels({ drawings, geometry, instrument }) {
  const { width, height } = geometry;
  return (
    <View
      cssInterop={false}
      pointerEvents="none"
      style={{ position: 'absolute', left: 0, top: 0, width, height, overflow: 'hidden' }}
    >
      {drawings
        .filter(({ kind }) => kind === 'fibonacci' || kind === 'ruler')
        .map((drawing) => renderLabels(drawing, geometry, instrument))}
    </View>
  );
}

/** Returns the horizontal lines of `drawings` as price levels. */
export function useDrawingLevels(drawings) {
  const { t } = useTranslation();
  return drawings
    .filter(({ kind }) => kind === 'horizontal')
    .map(({ id, points }) => ({
      id,
      testID: 'drawing:horizontal',
      name: t('drawings.kinds.horizontal'),
      price: points[0].price,
      tone: 'text',
      dash: null,
    }));
}
