import { useClockStore } from '../../stores/clockStore';
import { FRAME_DURATIONS } from '../../utils/chart/frames';
import { groupReleases } from '../../utils/releases/grouping';
import { HIGH_IMPACT, listEventCurrencies, RECENT_RELEASE_MS } from '../../utils/releases/releases';
import { useEvents } from '../calendar/useEvents';
import { useNow } from '../common/useClock';
import { useInstruments } from '../market/useInstruments';

const EVENT_COUNT = 60;

const listReleases = (events = []) =>
  groupReleases(events.filter(({ allDay, cancelled }) => !allDay && !cancelled));

function usePairEvents(symbol, params) {
  const currency = listEventCurrencies([symbol], useInstruments().data);
  return useEvents({ currency, limit: EVENT_COUNT, ...params });
}

/** The `query` of the pair's `upcoming` releases, and the `recent` one that has just come out. */
export function usePairReleases(symbol, releaseImpact = HIGH_IMPACT) {
  const from = new Date(useNow(FRAME_DURATIONS.H1) - RECENT_RELEASE_MS).toISOString();
  const query = usePairEvents(symbol, { from, releaseImpact });
  const releases = listReleases(query.data);
  const countUntil = (end) => releases.filter(({ time }) => Date.parse(time) <= end).length;
  const pastCount = useClockStore(({ now }) => countUntil(now));
  const expiredCount = useClockStore(({ now }) => countUntil(now - RECENT_RELEASE_MS));
  const recentReleases = releases.slice(expiredCount, pastCount);
  const recent = recentReleases.find(({ time }) => time === recentReleases.at(-1).time);
  return { query, recent, upcoming: releases.slice(pastCount) };
}

/** The pair's most volatile release in the minute from `time`, if it has one. */
export function useReleaseAt(symbol, time) {
  const { data } = usePairEvents(symbol, {
    from: new Date(time).toISOString(),
    to: new Date(time + FRAME_DURATIONS.M1).toISOString(),
  });
  return listReleases(data)[0];
}
