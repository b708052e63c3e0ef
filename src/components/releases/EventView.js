import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/common/useClock';
import { useFigureHaptic } from '../../hooks/releases/useFigureHaptic';
import { usePairSummaries } from '../../hooks/releases/useReactions';
import { useEventPairs, useEventPhase, useEventRelease } from '../../hooks/releases/useReleases';
import { formatDate } from '../../i18n/dates';
import { formatEventDate } from '../../i18n/events';
import { queryClient } from '../../services/cache/queryClient';
import { hasFigures } from '../calendar/EventFigures';
import { Flag } from '../common/Flag';
import { KeepAwakeButton } from '../common/KeepAwakeButton';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
import { ExposureCard } from '../positions/ExposureCard';
import { ShareReleaseButton } from '../sharing/ShareReleaseButton';
import { ReleaseClock } from './Countdown';
import { EventAbout } from './EventAbout';
import { EventActions } from './EventActions';
import { FigureHistory } from './FigureHistory';
import { FigureTable } from './FigureTable';
import { LiveMarket } from './LiveMarket';
import { OtherReleases } from './OtherReleases';
import { PairRanking } from './PairRanking';
import { RelatedHeadlines } from './RelatedHeadlines';

const LIVE_PAIR_COUNT = 3;
/** The phases whose header also has the clock. */
const SHORT_DATE_STYLES = { upcoming: 'weekdayTime', live: 'time' };

function useSubtitle(event, release, phase) {
  const { t } = useTranslation();
  const now = useNow();
  const shortStyle = SHORT_DATE_STYLES[phase];
  const date = shortStyle ? formatDate(event.time, shortStyle) : formatEventDate(event, now);
  const count = release.events.length - 1;
  return count > 0 ? `${date} · ${t('releases.moreFigures', { count })}` : date;
}

/** The Event screen: the whole release of `event`, arranged for the time before, around or after. */
export function EventView({ event }) {
  const { t } = useTranslation();
  const phase = useEventPhase(event);
  const { release, otherReleases } = useEventRelease(event);
  const pairs = useEventPairs(event);
  const [symbol, setSymbol] = useState();
  const instrument = pairs.find((pair) => pair.symbol === symbol) ?? pairs[0];
  const hasMarket = phase !== 'untimed' && Boolean(instrument);
  const pairQuery = usePairSummaries(event, hasMarket);
  const summary = pairQuery.data?.find((pair) => pair.symbol === instrument?.symbol);
  const isLive = phase === 'live';
  const hasClock = isLive || phase === 'upcoming';
  const hasTable = phase !== 'upcoming' && release.events.some(hasFigures);
  const others = <OtherReleases releases={otherReleases} />;
  useFigureHaptic(release.events);

  const actions = (
    <>
      {hasClock ? <ReleaseClock time={event.time} /> : <ShareReleaseButton release={release} />}
      {isLive && <KeepAwakeButton />}
    </>
  );
  return (
    <Screen
      wrapsTitle
      title={event.title}
      subtitle={useSubtitle(event, release, phase)}
      leading={<Flag country={event.country} size={28} />}
      actions={actions}
    >
      <ScrollBody
        className="gap-2.5 px-4"
        onRefresh={() => queryClient.invalidateQueries()}
        footer={
          <EventActions
            event={event}
            instrument={hasMarket && instrument}
            summary={summary}
            isLive={isLive}
          >
            {hasClock && <ShareReleaseButton release={release} className="ms-auto self-center" />}
          </EventActions>
        }
      >
        {event.cancelled && (
          <Notice tint="negative" icon={CalendarOff} message={t('event.cancelled')} />
        )}
        {hasTable && <FigureTable release={release} />}
        {isLive && hasMarket && (
          <LiveMarket
            event={event}
            pairs={pairs.slice(0, LIVE_PAIR_COUNT)}
            instrument={instrument}
            summary={summary}
            onSelectSymbol={setSymbol}
          />
        )}
        {isLive && <ExposureCard event={event} />}
        {isLive && others}
        <FigureHistory event={event} release={release} showsExpectations={!hasTable} />
        {phase === 'upcoming' && <ExposureCard event={event} />}
        {hasMarket && <PairRanking event={event} query={pairQuery} />}
        {!isLive && others}
        <EventAbout event={event} />
        {hasMarket && <RelatedHeadlines event={event} />}
      </ScrollBody>
    </Screen>
  );
}
