import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_FIGURE_SCALE } from '../../constants/typography';
import { useClusterItems } from '../../hooks/chart/useChartMarkers';
import { useReactions } from '../../hooks/releases/useReactions';
import { formatSigned, isolateLeftToRight } from '../../i18n/numbers';
import { getChangeTone } from '../../utils/market/prices';
import { groupReleases } from '../../utils/releases/grouping';
import { QueryBoundary } from '../common/QueryBoundary';
import { SectionHeader } from '../common/SectionHeader';
import { Sheet } from '../common/Sheet';
import { ListSkeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { HeadlineRow, ReleaseRow } from './ChartRows';

/** Each move takes a request, so only the leading releases have one. */
const MEASURED_RELEASE_COUNT = 3;
const PREFERRED_WINDOW_MINUTES = [15, 5];

function ReleaseMove({ event, symbol }) {
  const { t } = useTranslation();
  const { data } = useReactions(event, symbol);
  const movePips = data?.items.find(({ eventId }) => eventId === event.id)?.movePips;
  const minutes = PREFERRED_WINDOW_MINUTES.find((value) => Number.isFinite(movePips?.[value]));
  if (!minutes) return null;
  return (
    <View className="flex-row items-center justify-between gap-3">
      <Text
        variant="secondary"
        tone="textSecondary"
        maxFontSizeMultiplier={MAX_FIGURE_SCALE}
        className="shrink"
      >
        {t('chart.moveAfter', { symbol: isolateLeftToRight(symbol), minutes })}
      </Text>
      <Text
        variant="section"
        weight="bold"
        tone={getChangeTone(movePips[minutes])}
        maxFontSizeMultiplier={MAX_FIGURE_SCALE}
        className="shrink-0"
      >
        {t('releases.pips', { pips: isolateLeftToRight(formatSigned(movePips[minutes], 1)) })}
      </Text>
    </View>
  );
}

/** The releases, most volatile first, and then the headlines. */
function ClusterItems({ symbol, events, articles, isTruncated }) {
  const { t } = useTranslation();
  const releases = groupReleases(events).sort(
    (first, second) => second.lead.impact - first.lead.impact,
  );
  return (
    <View>
      {releases.map((release, index) => (
        <ReleaseRow key={release.key} release={release}>
          {index < MEASURED_RELEASE_COUNT && <ReleaseMove event={release.lead} symbol={symbol} />}
        </ReleaseRow>
      ))}
      {releases.length > 0 && articles.length > 0 && (
        <SectionHeader title={t('chart.panel.headlines')} className="mt-2" />
      )}
      {articles.map((article) => (
        <HeadlineRow key={article.id} article={article} />
      ))}
      {isTruncated && (
        <Text variant="caption" tone="textSecondary" className="pt-3">
          {t('markers.truncated')}
        </Text>
      )}
    </View>
  );
}

/** Lists what `cluster` counts. `onClose` must be stable; it is also called when a row opens. */
export function MarkerSheet({ symbol, frame, cluster, onClose }) {
  const { t } = useTranslation();
  const query = useClusterItems({ symbol, frame, cluster });
  useFocusEffect(useCallback(() => onClose, [onClose]));
  return (
    <Sheet visible title={t('markers.title')} onClose={onClose}>
      <QueryBoundary
        compact
        query={query}
        errorTitle={t('markers.loadError')}
        skeleton={<ListSkeleton rowCount={2} />}
      >
        {(items) => <ClusterItems symbol={symbol} {...items} />}
      </QueryBoundary>
    </Sheet>
  );
}
