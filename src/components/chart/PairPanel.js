import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAlerts } from '../../hooks/alerts/useAlerts';
import { usePairReleases } from '../../hooks/chart/useChartReleases';
import { useNewsList } from '../../hooks/news/useNews';
import { useIsSignedIn } from '../../hooks/session/useSession';
import { MEDIUM_IMPACT } from '../../utils/releases/releases';
import { SymbolAlertRow } from '../alerts/SymbolAlertRow';
import { QueryBoundary } from '../common/QueryBoundary';
import { SectionHeader } from '../common/SectionHeader';
import { Sheet } from '../common/Sheet';
import { ListSkeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { HeadlineRow, ReleaseRow } from './ChartRows';

const RELEASE_COUNT = 3;
const HEADLINE_COUNT = 4;

function Section({ title, query, errorTitle, rows = [] }) {
  const { t } = useTranslation();
  const emptyText = (
    <Text variant="secondary" tone="textSecondary">
      {t('chart.panel.empty')}
    </Text>
  );
  return (
    <View>
      <SectionHeader title={title} />
      <QueryBoundary
        inline
        query={query}
        errorTitle={errorTitle}
        skeleton={<ListSkeleton rowCount={1} />}
      >
        {() => (rows.length > 0 ? rows : emptyText)}
      </QueryBoundary>
    </View>
  );
}

/** The pair's next events, its latest headlines and the user's alerts. `onClose` must be stable. */
export function PairPanel({ symbol, onClose }) {
  const { t } = useTranslation();
  const { query: eventQuery, upcoming } = usePairReleases(symbol, MEDIUM_IMPACT);
  const newsQuery = useNewsList({ feedSymbol: [symbol] });
  const alertQuery = useAlerts();
  const isSignedIn = useIsSignedIn();
  useFocusEffect(useCallback(() => onClose, [onClose]));

  return (
    <Sheet visible title={t('chart.panel.title')} onClose={onClose}>
      <Section
        title={t('chart.panel.events')}
        query={eventQuery}
        errorTitle={t('releases.loadError')}
        rows={upcoming.slice(0, RELEASE_COUNT).map((release) => (
          <ReleaseRow key={release.key} release={release} />
        ))}
      />
      <Section
        title={t('chart.panel.headlines')}
        query={newsQuery}
        errorTitle={t('news.loadError')}
        rows={newsQuery.data?.slice(0, HEADLINE_COUNT).map((article) => (
          <HeadlineRow key={article.id} article={article} />
        ))}
      />
      {isSignedIn && (
        <Section
          title={t('alerts.title')}
          query={alertQuery}
          errorTitle={t('alerts.loadError')}
          rows={alertQuery.data
            ?.filter((alert) => alert.symbol === symbol)
            .map((alert) => (
              <SymbolAlertRow key={alert.id} alert={alert} />
            ))}
        />
      )}
    </Sheet>
  );
}
