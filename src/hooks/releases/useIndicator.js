import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { fetchEventDescription, fetchEventHistory } from '../../services/api/events';
import { parseFigure } from '../../utils/releases/barScale';

const FIGURE_COUNT = 12;

/**
 * The `query` of the event's series, and as `items` its last numeric figures, oldest first. The
 * event's own figure comes from `event`, so its arrival needs no request.
 */
export function useFigureHistory(event, enabled) {
  const query = useQuery({
    queryKey: ['eventHistory', event.id],
    // Upcoming releases, which have no figure, are also listed.
    queryFn: () => fetchEventHistory(event.id, 2 * FIGURE_COUNT),
    enabled,
  });
  const items = (query.data?.items ?? [])
    .map((item) => (item.eventId === event.id ? { ...item, ...event } : item))
    .filter(({ actual }) => parseFigure(actual));
  return { query, items: items.slice(0, FIGURE_COUNT).reverse() };
}

/** What the event's indicator measures, in the current language; nothing if that is not known. */
export function useIndicatorDescription({ id }) {
  const { language } = useTranslation().i18n;
  return useQuery({
    queryKey: ['eventDescription', id, language],
    queryFn: () => fetchEventDescription(id, language),
  }).data?.text;
}
