import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BREAKING_FILTER } from '../../constants/news';
import { useArticleAge } from '../../hooks/news/useArticleAge';
import { useNewsList } from '../../hooks/news/useNews';
import { formatShortArticleAge } from '../../i18n/articleTimes';
import { QueryBoundary } from '../common/QueryBoundary';
import { SectionHeader } from '../common/SectionHeader';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Text } from '../common/Text';
import { ArticleLink } from './ArticleLink';
import { NoNews } from './NewsListStates';

const HEADLINE_COUNT = 5;
const ROW_CLASS_NAME = 'min-h-11 flex-row items-center gap-2 border-b border-border py-0.5';

function HeadlineRow({ article }) {
  const { now, isFresh } = useArticleAge(article);
  return (
    <ArticleLink article={article} className={ROW_CLASS_NAME}>
      <Text
        variant="caption"
        weight="semibold"
        tone={isFresh ? 'negative' : 'textSecondary'}
        className="min-w-8"
      >
        {formatShortArticleAge(article.publishedAt, now)}
      </Text>
      <Text variant="secondary" weight="semibold" numberOfLines={2} className="flex-1">
        {article.headline}
      </Text>
    </ArticleLink>
  );
}

function HeadlinesSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: HEADLINE_COUNT }, (_, index) => (
        <View key={index} className={ROW_CLASS_NAME}>
          <SkeletonBlock className="h-3 w-8" />
          <SkeletonBlock className="h-3.5 w-3/4" />
        </View>
      ))}
    </Skeleton>
  );
}

/** The Dashboard's section of the latest headlines. It includes the screen's padding. */
export function BreakingHeadlines() {
  const { t } = useTranslation();
  const query = useNewsList(BREAKING_FILTER);
  const articles = query.data?.slice(0, HEADLINE_COUNT) ?? [];
  return (
    <View className="px-4">
      <SectionHeader
        className="-mb-1 -mt-1.5"
        title={t('news.breaking')}
        action={{ label: t('common.seeAll'), onPress: () => router.push('/stream') }}
      />

      {articles.map((article) => (
        <HeadlineRow key={article.id} article={article} />
      ))}
      {articles.length === 0 && (
        <QueryBoundary
          compact
          query={query}
          errorTitle={t('news.loadError')}
          skeleton={<HeadlinesSkeleton />}
        >
          {() => <NoNews compact query={query} />}
        </QueryBoundary>
      )}
    </View>
  );
}
