import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../i18n/dates';
import { showError } from '../../services/shell/feedback';
import { Button } from '../common/Button';
import { QueryBoundary } from '../common/QueryBoundary';
import { ScrollBody } from '../common/ScrollBody';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Text } from '../common/Text';
import { KindTag } from './KindTag';
import { RelatedInstruments } from './RelatedInstruments';

const PARAGRAPH_STYLE = { lineHeight: 26 };

function ArticleHeader({ article }) {
  const { t } = useTranslation();
  return (
    <View className="gap-3 border-b border-border pb-4">
      <View className="flex-row items-center gap-2">
        <KindTag kind={article.kind} />
        <Text variant="caption" weight="medium" tone="textSecondary" className="flex-1">
          {t(`news.categories.${article.category}`)}
        </Text>
      </View>
      <Text selectable role="heading" variant="title">
        {article.headline}
      </Text>
      <View>
        <Text variant="label" weight="semibold">
          {[article.authorRole, article.source].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="secondary" tone="textSecondary">
          {formatDate(article.publishedAt, 'fullTime')}
        </Text>
      </View>
    </View>
  );
}

function Paragraphs({ text }) {
  return text
    .split('\n\n')
    .filter(Boolean)
    .map((paragraph, index) => (
      <Text key={index} selectable variant="section" weight="regular" style={PARAGRAPH_STYLE}>
        {paragraph}
      </Text>
    ));
}

function BodySkeleton() {
  return (
    <Skeleton className="gap-3">
      <SkeletonBlock className="h-3.5 w-full" />
      <SkeletonBlock className="h-3.5 w-11/12" />
      <SkeletonBlock className="h-3.5 w-3/5" />
    </Skeleton>
  );
}

/** Until `query` has the body, `article` is a list's copy, and its summary is shown. */
export function ArticleView({ article, query }) {
  const { t } = useTranslation();
  return (
    <ScrollBody className="gap-4 px-4 pt-1">
      <ArticleHeader article={article} />
      <Paragraphs text={article.body ?? article.summary} />
      <QueryBoundary
        compact
        query={query}
        errorTitle={t('news.article.loadError')}
        skeleton={<BodySkeleton />}
      >
        {({ url }) =>
          url && (
            <Button
              variant="secondary"
              role="link"
              icon={ExternalLink}
              label={t('news.article.openSource', { source: article.source })}
              onPress={() => openURL(url).catch(showError)}
            />
          )
        }
      </QueryBoundary>
      <RelatedInstruments symbols={article.symbols} basePrices={article.basePrices} />
    </ScrollBody>
  );
}
