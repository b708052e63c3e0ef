import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useClusterItems } from '../../hooks/chart/useChartMarkers';
import { formatDate } from '../../i18n/dates';
import { EventRow } from '../calendar/EventRow';
import { QueryBoundary } from '../common/QueryBoundary';
import { Sheet } from '../common/Sheet';
import { ListSkeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { ArticleLink } from '../news/ArticleLink';

function HeadlineRow({ article }) {
  return (
    <ArticleLink article={article} className="min-h-11 flex-row gap-2 py-3">
      <Text numeric variant="label" weight="semibold" className="w-[50px]">
        {formatDate(article.publishedAt, 'time')}
      </Text>
      <View className="flex-1">
        <Text variant="label" numberOfLines={3}>
          {article.headline}
        </Text>
        <Text variant="caption" tone="textSecondary">
          {article.source}
        </Text>
      </View>
    </ArticleLink>
  );
}

/** Events and headlines in the order in which they happened, under their dates. */
function Timeline({ events, articles, isTruncated }) {
  const { t } = useTranslation();
  const entries = [
    ...events.map((event) => ({ id: event.id, time: event.time, event })),
    ...articles.map((article) => ({ id: article.id, time: article.publishedAt, article })),
  ]
    .map((entry) => ({ ...entry, date: formatDate(entry.time, 'full') }))
    .sort((first, second) => Date.parse(first.time) - Date.parse(second.time));

  return (
    <View>
      {entries.map(({ id, date, event, article }, index) => (
        <View key={id} className="border-b border-border">
          {date !== entries[index - 1]?.date && (
            <Text variant="caption" weight="semibold" tone="textSecondary" className="pt-2">
              {date}
            </Text>
          )}
          {event ? <EventRow event={event} /> : <HeadlineRow article={article} />}
        </View>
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
        {(items) => <Timeline {...items} />}
      </QueryBoundary>
    </Sheet>
  );
}
