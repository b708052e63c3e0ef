import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useReactions } from '../../hooks/releases/useReleases';
import { isolateLeftToRight } from '../../i18n/numbers';
import { Card } from '../common/Card';
import { Chip, ChipRow } from '../common/Chip';
import { EmptyState } from '../common/EmptyState';
import { QueryBoundary } from '../common/QueryBoundary';
import { SectionHeader } from '../common/SectionHeader';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Text } from '../common/Text';
import { ReactionSummary } from './ReactionSummary';
import { ReactionTable } from './ReactionTable';
import { SimultaneousEvents } from './SimultaneousEvents';
import { SpreadCosts } from './SpreadCosts';

const skeleton = (
  <Card className="p-4">
    <Skeleton className="gap-3">
      <SkeletonBlock className="h-3 w-3/5" />
      <SkeletonBlock className="h-20 w-full" />
      <SkeletonBlock className="h-28 w-full" />
      <SkeletonBlock className="h-3.5 w-4/5" />
    </Skeleton>
  </Card>
);

function HistoryDetails({ history, instrument }) {
  const { t } = useTranslation();
  const { symbol } = instrument;
  const spreadCosts = <SpreadCosts instrument={instrument} spread={history.spread} />;
  if (history.items.length === 0) {
    return (
      <>
        <Card>
          <EmptyState
            compact
            icon={ChartNoAxesColumn}
            title={t('reactions.empty')}
            message={t('reactions.emptyDetail', { symbol: isolateLeftToRight(symbol) })}
          />
        </Card>
        {spreadCosts}
      </>
    );
  }
  return (
    <>
      <ReactionSummary history={history} symbol={symbol} />
      {spreadCosts}
      <View>
        <SectionHeader title={t('reactions.pastReleases')} detail={t('reactions.tableLegend')} />
        <ReactionTable reactions={history.items} symbol={symbol} />
      </View>
      <Text variant="caption" tone="textSecondary">
        {t('reactions.disclaimer')}
      </Text>
    </>
  );
}

/** What past releases of the event's series did to `instrument`, one of its `pairs`. */
export function ReactionHistory({ event, pairs, instrument, onSelectSymbol }) {
  const { t } = useTranslation();
  const query = useReactions(event, instrument.symbol);
  const count = query.data?.items.length;
  return (
    <View className="gap-2">
      <SimultaneousEvents events={query.data?.simultaneousEvents ?? []} />
      <View>
        <SectionHeader
          title={t('reactions.title')}
          detail={count > 0 && t('reactions.lastReleases', { count })}
        />
        <ChipRow className="-mx-4">
          {pairs.map(({ symbol }) => (
            <Chip
              key={symbol}
              numeric
              label={symbol}
              selected={symbol === instrument.symbol}
              onPress={() => onSelectSymbol(symbol)}
            />
          ))}
        </ChipRow>
      </View>
      <QueryBoundary
        compact
        query={query}
        errorTitle={t('reactions.loadError')}
        skeleton={skeleton}
      >
        {(history) => <HistoryDetails history={history} instrument={instrument} />}
      </QueryBoundary>
    </View>
  );
}
