import { useMemo } from 'react';

import { FRAME_DURATIONS } from '../../utils/chart/frames';
import { createReleaseItem } from '../../utils/news/newsLists';
import { groupReleases } from '../../utils/releases/grouping';
import { HIGH_IMPACT } from '../../utils/releases/releases';
import { useEvents } from '../calendar/useEvents';
import { useNow } from '../common/useClock';

/** On Monday the stream still has Friday's releases. */
const PAST_DAY_COUNT = 3;

const isReportable = (event) => !event.allDay && (event.actual || event.forecast);

/** The recent high-volatility releases with figures, as items of a news list. */
export function useStreamReleases() {
  const dayStart = useNow(FRAME_DURATIONS.D1);
  const now = useNow();
  const { data: events } = useEvents({
    from: new Date(dayStart - PAST_DAY_COUNT * FRAME_DURATIONS.D1).toISOString(),
    to: new Date(dayStart + FRAME_DURATIONS.D1).toISOString(),
    releaseImpact: HIGH_IMPACT,
  });
  return useMemo(
    () =>
      groupReleases(events?.filter(isReportable) ?? [])
        .filter(({ time, lead }) => lead.actual || Date.parse(time) <= now)
        .map(createReleaseItem),
    [events, now],
  );
}
