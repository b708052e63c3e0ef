import Newspaper from 'lucide-react-native/icons/newspaper';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMarkerClusters } from '../../hooks/chart/useChartMarkers';
import { formatCandleTime } from '../../i18n/candleTimes';
import { MARKER_SPACING } from '../../utils/chart/chartMarkers';
import { HIGH_IMPACT } from '../../utils/releases/releases';
import { Flag } from '../common/Flag';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const MAX_BADGE_COUNT = 99;

/** The flag of the most volatile event, ringed if that is high, or a newspaper for headlines. */
const MarkerIcon = memo(function MarkerIcon({ country, impact, count }) {
  const ringClassName = impact === HIGH_IMPACT ? 'border-negative' : 'border-border';
  return (
    <View
      className={`h-7 w-7 items-center justify-center rounded-full border-[1.5px] bg-card ${ringClassName}`}
    >
      {country ? (
        <Flag country={country} size={21} />
      ) : (
        <Icon icon={Newspaper} size={14} tone="textSecondary" />
      )}
      {count > 1 && (
        <View className="absolute -top-2.5 min-w-4 translate-x-3 items-center rounded-full bg-accent px-1">
          <Text
            numeric
            variant="micro"
            weight="bold"
            tone="onAccent"
            numberOfLines={1}
            allowFontScaling={false}
          >
            {Math.min(count, MAX_BADGE_COUNT)}
          </Text>
        </View>
      )}
    </View>
  );
});

/** Events and headlines along the bottom of the plot. */
export function Markers({ instrument, frame, geometry, onSelectCluster }) {
  const { t } = useTranslation();
  const clusters = useMarkerClusters({ symbol: instrument.symbol, frame, geometry });
  return clusters.map((cluster) => {
    const { time, x, country, impact, eventCount, headlineCount } = cluster;
    return (
      <Touchable
        key={time}
        testID="marker"
        label={t('markers.label', {
          time: formatCandleTime(time, frame),
          eventCount,
          headlineCount,
        })}
        onPress={() => onSelectCluster(cluster)}
        className="absolute h-11 w-11 items-center justify-end pb-0.5"
        style={{ left: x - MARKER_SPACING / 2, top: geometry.height - MARKER_SPACING }}
      >
        <MarkerIcon country={country} impact={impact} count={eventCount + headlineCount} />
      </Touchable>
    );
  });
}
