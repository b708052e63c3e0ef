import { router, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../src/components/common/EmptyState';
import { QueryBoundary } from '../../src/components/common/QueryBoundary';
import { Screen } from '../../src/components/common/Screen';
import { ArticleView } from '../../src/components/news/ArticleView';
import { NewsSkeleton } from '../../src/components/news/NewsListStates';
import { ShareArticleButton } from '../../src/components/sharing/ShareArticleButton';
import { useArticle } from '../../src/hooks/news/useNews';
import { findCachedSummary } from '../../src/services/cache/newsCache';

export default function ArticleScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useArticle(id);
  const article = query.data === undefined ? findCachedSummary(id) : query.data;
  const shareButton = query.data && <ShareArticleButton article={query.data} />;

  return (
    <Screen title={t('news.article.title')} actions={shareButton}>
      {article ? (
        <ArticleView article={article} query={query} />
      ) : (
        <QueryBoundary
          query={query}
          errorTitle={t('news.article.loadError')}
          skeleton={<NewsSkeleton rowCount={2} />}
        >
          {() => (
            <EmptyState
              icon={FileX}
              title={t('news.article.unavailable')}
              action={{ label: t('news.showAll'), onPress: () => router.dismissTo('/news') }}
            />
          )}
        </QueryBoundary>
      )}
    </Screen>
  );
}
