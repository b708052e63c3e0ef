import { router } from 'expo-router';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMarkerClusters } from '../../hooks/chart/useChartMarkers';
import { usePairReleases } from '../../hooks/chart/useChartReleases';
import { formatCandleTime } from '../../i18n/candleTimes';
import { formatDate } from '../../i18n/dates';
import { MARKER_SPACING, placeUpcomingReleases } from '../../utils/chart/chartMarkers';
import { HIGH_IMPACT } from '../../utils/releases/releases';
import { Flag } from '../common/Flag';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { Anchor } from './Anchor';

function MarkerButton({ offset, children, ...props }) {
  return (
    <Anchor offset={offset} pointerEvents="auto" style={{ left: -MARKER_SPACING / 2 }}>
      <Touchable className="h-11 w-11 items-center justify-center pt-2" {...props}>
        {children}
      </Touchable>
    </Anchor>
  );
}

/** The flag of the most volatile event, large if that is high, or a quiet mark for headlines. */
const PastMarker = memo(function PastMarker({ frame, offset, onSelect, ...cluster }) {
  const { t } = useTranslation();
  const { time, country, impact, eventCount, headlineCount } = cluster;
  const counts = { eventCount, headlineCount };
  return (
    <MarkerButton
      testID="marker"
      offset={offset}
      label={t('markers.label', { time: formatCandleTime(time, frame), ...counts })}
      onPress={() => onSelect(cluster)}
    >
      {country ? (
        <Flag country={country} size={impact === HIGH_IMPACT ? 20 : 14} />
      ) : (
        <Icon icon={Newspaper} size={12} tone="textSecondary" />
      )}
    </MarkerButton>
  );
});

const UpcomingMarker = memo(function UpcomingMarker({ event, offset }) {
  return (
    <MarkerButton
      testID="upcomingMarker"
      offset={offset}
      label={`${event.title}, ${formatDate(event.time, 'weekdayTime')}`}
      onPress={() => router.push(`/event/${event.id}`)}
    >
      <View className="rounded-full border border-dashed border-accentText p-0.5">
        <Flag country={event.country} size={18} />
      </View>
    </MarkerButton>
  );
});

function UpcomingMarkers({ symbol, geometry }) {
  const { upcoming } = usePairReleases(symbol);
  return placeUpcomingReleases(upcoming, geometry).map(({ release, offset }) => (
    <UpcomingMarker key={release.key} event={release.lead} offset={offset} />
  ));
}

/** Events and headlines along the bottom of the plot, and the next releases after the last candle. */
export function Markers({ instrument: { symbol }, geometry, hasUpcoming, onSelectCluster }) {
  const { frame, width, height } = geometry;
  const clusters = useMarkerClusters({ symbol, frame, geometry });
  const size = { width, height: MARKER_SPACING };
  return (
    <View
      cssInterop={false}
      pointerEvents="box-none"
      style={{ ...size, position: 'absolute', top: height - MARKER_SPACING, overflow: 'hidden' }}
    >
      {clusters.map(({ x, ...cluster }) => (
        <PastMarker key={cluster.time} {...cluster} frame={frame} onSelect={onSelectCluster} />
      ))}
      {hasUpcoming && <UpcomingMarkers symbol={symbol} geometry={geometry} />}
    </View>
  );
}
