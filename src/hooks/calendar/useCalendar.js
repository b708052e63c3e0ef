import { useCalendarFilterStore } from '../stores/calendarFilterStore';
import { getDay } from '../utils/calendarDays';
import { buildEventParams, getFilterDays } from '../utils/calendarFilter';
import { useNow } from './useClock';
import { useDebouncedValue } from './useDebouncedValue';
import { useEvents } from './useEvents';

/** The remembered filter, the days that it covers, and the query of its events. */
export function useCalendar() {
  const filter = useCalendarFilterStore();
  const keyword = useDebouncedValue(filter.keyword);
  const days = getFilterDays(filter, getDay(useNow()));
  const params = buildEventParams({ ...filter, keyword }, days);
  return { filter, days, params, eventsQuery: useEvents(params) };
}
