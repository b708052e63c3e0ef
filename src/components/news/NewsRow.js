import { memo } from 'react';
import { View } from 'react-native';

import { useArticleAge } from '../../hooks/news/useArticleAge';
import { formatArticleAge } from '../../i18n/articleTimes';
import { Text } from '../common/Text';
import { ArticleLink } from './ArticleLink';
import { ArticleTeaser } from './ArticleTeaser';
import { KindTag } from './KindTag';

function Byline({ article }) {
  const { now } = useArticleAge(article);
  return (
    <View className="flex-row items-center gap-2">
      <KindTag kind={article.kind} />
      <Text variant="caption" tone="textSecondary" numberOfLines={1} className="shrink">
        {article.authorRole ?? article.source}
      </Text>
      <Text variant="caption" tone="textSecondary" align="end" className="shrink-0 grow">
        {formatArticleAge(article.publishedAt, now)}
      </Text>
    </View>
  );
}

export const NewsRow = memo(function NewsRow({ article }) {
  return (
    <ArticleLink article={article} className="mx-4 gap-1.5 border-b border-border py-3">
      <Byline article={article} />
      <ArticleTeaser article={article} />
    </ArticleLink>
  );
});
