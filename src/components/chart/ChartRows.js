import { router } from 'expo-router';
import { View } from 'react-native';

import { formatDate } from '../../i18n/dates';
import { Flag } from '../common/Flag';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ArticleLink } from '../news/ArticleLink';
import { ReleaseFigures, VerdictPill } from '../releases/ReleaseFigures';

/** A release with its figures, above `children`. It opens the Event screen. */
export function ReleaseRow({ release, children }) {
  const { lead, time, events } = release;
  return (
    <Touchable
      testID="releaseRow"
      onPress={() => router.push(`/event/${lead.id}`)}
      className="gap-2 border-b border-border py-3"
    >
      <View className="flex-row flex-wrap items-center gap-2">
        <Flag country={lead.country} size={20} />
        <Text variant="label" weight="semibold" className="grow">
          {formatDate(time, 'weekdayTime')}
        </Text>
        <VerdictPill release={release} />
      </View>
      <ReleaseFigures events={events} />
      {children}
    </Touchable>
  );
}

export function HeadlineRow({ article }) {
  return (
    <ArticleLink article={article} className="min-h-11 gap-0.5 border-b border-border py-2.5">
      <Text variant="label" numberOfLines={3}>
        {article.headline}
      </Text>
      <View className="flex-row gap-2">
        <Text
          variant="caption"
          weight="medium"
          tone="textSecondary"
          numberOfLines={1}
          className="shrink"
        >
          {article.source}
        </Text>
        <Text variant="caption" tone="textSecondary">
          {formatDate(article.publishedAt, 'dayMonthTime')}
        </Text>
      </View>
    </ArticleLink>
  );
}
