import { parseISO } from 'date-fns/parseISO';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LEFT_TO_RIGHT } from '../../constants/typography';
import { formatDate } from '../../i18n/dates';
import { formatPercent } from '../../i18n/numbers';
import { rebaseCurve, RETURN_PERIODS } from '../../utils/strategies/returnCurve';
import { Card } from '../common/Card';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';
import { PercentChange } from '../market/Change';
import { AXIS_WIDTH, PLOT_HEIGHT, ReturnPlot } from './ReturnPlot';

const formatDay = ({ date }) => formatDate(parseISO(date), 'full');

/** The return over a chosen period of a non-empty `curve`, as a figure and as a line. */
export function ReturnCard({ curve }) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState('all');
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(null);
  const points = useMemo(() => rebaseCurve(curve, period), [curve, period]);
  const selectedPoint = points[selectedIndex];
  const [firstPoint, lastPoint] = [points[0], points.at(-1)];

  return (
    <Card className="gap-3 p-4">
      <View>
        <Text variant="secondary" tone="textSecondary">
          {selectedPoint
            ? formatDay(selectedPoint)
            : t('strategies.returnSince', { date: formatDay(firstPoint) })}
        </Text>
        <PercentChange percent={(selectedPoint ?? lastPoint).returnPct} variant="display" />
      </View>
      <View className="gap-1" style={LEFT_TO_RIGHT}>
        <View
          style={{ height: PLOT_HEIGHT }}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          {width > 0 && (
            <ReturnPlot
              key={period}
              points={points}
              width={width}
              label={t('strategies.curveLabel', { percent: formatPercent(lastPoint.returnPct) })}
              selectedIndex={selectedIndex}
              onSelect={setSelectedIndex}
            />
          )}
        </View>
        <View
          className="flex-row justify-between"
          style={{ width: Math.max(width - AXIS_WIDTH, 0) }}
        >
          {[firstPoint, lastPoint].map((point) => (
            <Text key={point.date} variant="micro" tone="textSecondary" allowFontScaling={false}>
              {formatDay(point)}
            </Text>
          ))}
        </View>
      </View>
      <SegmentedControl
        options={RETURN_PERIODS.map((value) => ({
          value,
          label: t(`strategies.periods.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
    </Card>
  );
}
