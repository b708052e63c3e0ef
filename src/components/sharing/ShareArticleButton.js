import { createURL } from 'expo-linking';

import { formatDate } from '../../i18n/dates';
import { formatTimeZone } from '../../i18n/events';
import { Text } from '../common/Text';
import { ShareButton } from './ShareButton';

/** The link is the source's page, which opens without the app, or else the article in the app. */
export function ShareArticleButton({ article }) {
  const { id, headline, summary, source, publishedAt, url } = article;
  return (
    <ShareButton title={headline} getLink={() => url ?? createURL(`article/${id}`)}>
      <Text variant="heading">{headline}</Text>
      {summary !== '' && (
        <Text variant="secondary" numberOfLines={5}>
          {summary}
        </Text>
      )}
      <Text variant="caption" tone="textSecondary">
        {`${source}\n${formatDate(publishedAt, 'fullTime')} ${formatTimeZone(publishedAt)}`}
      </Text>
    </ShareButton>
  );
}
