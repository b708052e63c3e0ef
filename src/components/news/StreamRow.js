import { isSameDay } from 'date-fns/isSameDay';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useArticleAge } from '../../hooks/news/useArticleAge';
import { formatDate } from '../../i18n/dates';
import { Text } from '../common/Text';
import { ArticleLink } from './ArticleLink';
import { ArticleTeaser } from './ArticleTeaser';

/** One entry of the stream's timeline. */
export const StreamRow = memo(function StreamRow({ article }) {
  const { t } = useTranslation();
  const { now, isFresh } = useArticleAge(article);
  const { publishedAt } = article;
  return (
    <ArticleLink article={article} className="flex-row gap-3 px-4">
      <View className="w-2.5 items-center">
        <View className="h-3 w-px bg-border" />
        <View
          className={`my-1 h-2.5 w-2.5 rounded-full ${isFresh ? 'bg-negative' : 'bg-border'}`}
        />
        <View className="w-px grow bg-border" />
      </View>
      <View className="flex-1 gap-1 py-3">
        <View className="flex-row items-center gap-2">
          <Text variant="secondary" weight="bold" tone={isFresh ? 'negative' : 'text'}>
            {formatDate(publishedAt, isSameDay(publishedAt, now) ? 'time' : 'dayMonthTime')}
          </Text>
          <Text variant="caption" tone="textSecondary" numberOfLines={1} className="flex-1">
            {t(`news.categories.${article.category}`)} · {article.source}
          </Text>
        </View>
        <ArticleTeaser article={article} />
      </View>
    </ArticleLink>
  );
});
