import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useReactions } from '../../hooks/releases/useReactions';
import { useEventPairs, useEventPhase } from '../../hooks/releases/useReleases';
import { formatPips, isolateLeftToRight } from '../../i18n/numbers';
import { EventSkeleton } from '../calendar/EventSkeleton';
import { EmptyState } from '../common/EmptyState';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';
import { InstrumentIcon } from '../market/InstrumentIcon';
import { PositionSizeButton } from './EventActions';
import { ReactionSummary } from './ReactionSummary';
import { ReactionTable } from './ReactionTable';
import { SpreadCosts } from './SpreadCosts';

function Reactions({ event, symbol, history, initialMinutes }) {
  const { t } = useTranslation();
  const [minutes, setMinutes] = useState(initialMinutes);
  const instrument = useEventPairs(event).find((pair) => pair.symbol === symbol);
  const isPast = useEventPhase(event) === 'past';
  const rangePips = history.windows[minutes].medianRangePips;
  const footer = rangePips > 0 && (
    <PositionSizeButton
      symbol={symbol}
      rangePips={rangePips}
      label={t('reactions.sizePosition', { pips: formatPips(rangePips) })}
    />
  );
  return (
    <ScrollBody footer={footer}>
      <ReactionSummary
        history={history}
        symbol={symbol}
        minutes={minutes}
        onSelectMinutes={setMinutes}
      />
      <View>
        <SectionHeader title={t('reactions.pastReleases')} detail={t('reactions.tableLegend')} />
        <ReactionTable reactions={history.items} symbol={symbol} />
      </View>
      {instrument && (
        <SpreadCosts instrument={instrument} spread={history.spread} showsLiveSpread={!isPast} />
      )}
      <Text variant="caption" tone="textSecondary">
        {t('reactions.disclaimer')}
      </Text>
    </ScrollBody>
  );
}

/** The screen of what past releases of the event's series did to one pair. */
export function PairReactions({ event, symbol, initialMinutes }) {
  const { t } = useTranslation();
  const query = useReactions(event, symbol);
  const icon = query.data && <InstrumentIcon symbol={symbol} size={30} />;
  return (
    <Screen title={symbol} subtitle={event.title} leading={icon}>
      <QueryBoundary
        query={query}
        errorTitle={t('reactions.loadError')}
        skeleton={<EventSkeleton />}
      >
        {(history) =>
          history.items.length > 0 ? (
            <Reactions
              event={event}
              symbol={symbol}
              history={history}
              initialMinutes={initialMinutes}
            />
          ) : (
            <EmptyState
              icon={ChartNoAxesColumn}
              title={t('reactions.empty')}
              message={t('reactions.emptyDetail', { symbol: isolateLeftToRight(symbol) })}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
