import { useQueries, useQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '../../constants/time';
import { fetchEvents } from '../../services/api/events';
import { fetchNews } from '../../services/api/news';
import { fetchMarkers } from '../../services/api/reactions';
import { MARKERS_KEY } from '../../services/cache/eventCache';
import { scheduleRefetch } from '../../services/cache/liveUpdates';
import { queryClient } from '../../services/cache/queryClient';
import { clusterMarkers, getPageDuration, getPageStart } from '../../utils/chart/chartMarkers';
import { FRAME_DURATIONS, isIntraday } from '../../utils/chart/frames';
import { isAboutInstrument } from '../../utils/news/newsLists';
import { HIGH_IMPACT, listEventCurrencies, MEDIUM_IMPACT } from '../../utils/releases/releases';
import { useRefetchOnFocus, useRooms, useSocketEvent } from '../common/useSocket';
import { useInstruments } from '../market/useInstruments';

const MAX_LISTED_COUNT = 50;

const formatPeriod = (start, end) => ({
  from: new Date(start).toISOString(),
  to: new Date(end).toISOString(),
});
const indexMarkers = ({ items }) => new Map(items.map((item) => [Date.parse(item.t), item]));
const refetchMarkers = () => queryClient.invalidateQueries({ queryKey: MARKERS_KEY });
const scheduleMarkers = () => scheduleRefetch(MARKERS_KEY);

/** Follows the news; applyEventChanges follows the calendar. */
function useMarkerUpdates(symbol) {
  useRooms(['calendar', 'news']);
  useRefetchOnFocus(refetchMarkers);
  useSocketEvent('news', (article) => isAboutInstrument(article, symbol) && scheduleMarkers());
  useSocketEvent('newsRetracted', scheduleMarkers);
  useSocketEvent('newsTruncated', scheduleMarkers);
}

/** The live clusters of events and headlines on the visible candles of `geometry`. */
export function useMarkerClusters({ symbol, frame, geometry }) {
  useMarkerUpdates(symbol);
  const pageStarts = [...new Set(geometry.candles.map(({ time }) => getPageStart(time, frame)))];
  const pages = useQueries({
    queries: pageStarts.map((start) => ({
      queryKey: [...MARKERS_KEY, symbol, frame, start],
      queryFn: () =>
        fetchMarkers({ symbol, frame, ...formatPeriod(start, start + getPageDuration(frame)) }),
      select: indexMarkers,
      staleTime: MINUTE_MS,
    })),
  });
  return clusterMarkers(geometry, (time) =>
    pages[pageStarts.indexOf(getPageStart(time, frame))].data?.get(time),
  );
}

/** The query of what a cluster counts; `data` is `{ events, articles, isTruncated }`. */
export function useClusterItems({ symbol, frame, cluster }) {
  const period = formatPeriod(cluster.firstTime, cluster.lastTime + FRAME_DURATIONS[frame]);
  const params = { ...period, limit: MAX_LISTED_COUNT };
  const impact = isIntraday(frame) ? [MEDIUM_IMPACT, HIGH_IMPACT] : [HIGH_IMPACT];
  const currency = listEventCurrencies([symbol], useInstruments().data);

  async function fetchItems() {
    const [events, articles] = await Promise.all([
      fetchEvents({ ...params, impact, currency }),
      cluster.headlineCount > 0 ? fetchNews({ ...params, feedSymbol: symbol }) : { items: [] },
    ]);
    return {
      events: events.items.filter(({ allDay }) => !allDay),
      articles: articles.items,
      isTruncated: Boolean(events.nextCursor || articles.nextCursor),
    };
  }

  return useQuery({ queryKey: [...MARKERS_KEY, symbol, frame, period], queryFn: fetchItems });
}
