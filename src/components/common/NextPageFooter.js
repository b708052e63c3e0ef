import { useTranslation } from 'react-i18next';

import { loadNextPage } from '../../services/cache/paging';
import { Button } from './Button';
import { Notice } from './Notice';

/** Ends the list of a usePagedQuery. A scrolling list also calls `loadNextPage` near its end. */
export function NextPageFooter({ query }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  if (query.isError && !query.isFetching) {
    return (
      <Notice
        tint="neutral"
        message={t('common.nextPageError')}
        action={{ label: t('common.retry'), onPress: () => query.fetchNextPage() }}
        className="m-4"
      />
    );
  }
  return (
    <Button
      variant="plain"
      label={t('common.showMore')}
      loading={query.isFetchingNextPage}
      onPress={() => loadNextPage(query)}
    />
  );
}
