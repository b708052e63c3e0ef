import { useCalendarFilterStore } from '../../stores/calendarFilterStore';
import { getDay } from '../../utils/calendar/calendarDays';
import { buildEventParams, getFilterDays } from '../../utils/calendar/calendarFilter';
import { useNow } from '../common/useClock';
import { useDebouncedValue } from '../common/useDebouncedValue';
import { useEvents } from './useEvents';

/** The remembered filter, the days that it covers, and the query of its events. */
export function useCalendar() {
  const filter = useCalendarFilterStore();
  const keyword = useDebouncedValue(filter.keyword);
  const days = getFilterDays(filter, getDay(useNow()));
  const params = buildEventParams({ ...filter, keyword }, days);
  return { filter, days, params, eventsQuery: useEvents(params) };
}
