import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { View } from 'react-native';

import { LEFT_TO_RIGHT } from '../../constants/typography';
import { formatDate } from '../../i18n/dates';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { PercentChange } from '../market/Change';
import { AXIS_WIDTH, PLOT_HEIGHT, ReturnPlot } from './ReturnPlot';

export const formatDay = ({ date }) => formatDate(parseISO(date), 'full');

/** A line of two or more `points` under its last value, or the one that the user drags over. */
export function CurveCard({ title, label, points, variant, children }) {
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(null);
  const selectedPoint = points[selectedIndex];
  const [firstPoint, lastPoint] = [points[0], points.at(-1)];

  return (
    <Card className="gap-3 p-4">
      <View>
        <Text variant="secondary" tone="textSecondary">
          {selectedPoint ? formatDay(selectedPoint) : title}
        </Text>
        <PercentChange percent={(selectedPoint ?? lastPoint).returnPct} variant={variant} />
      </View>
      <View className="gap-1" style={LEFT_TO_RIGHT}>
        <View
          testID="returnChart"
          style={{ height: PLOT_HEIGHT }}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          {width > 0 && (
            <ReturnPlot
              key={points.length}
              points={points}
              width={width}
              label={label}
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
      {children}
    </Card>
  );
}
