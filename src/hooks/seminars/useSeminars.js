import { skipToken, useQuery } from '@tanstack/react-query';

import {
  cancelRegistration,
  createRegistration,
  fetchSeminar,
  fetchSeminarFilterOptions,
  fetchSeminars,
} from '../../services/api/seminars';
import { getUserKey, queryClient, refetchUserResources } from '../../services/cache/queryClient';
import { flattenPages } from '../../utils/common/pages';
import { applySeatUpdate, buildSeminarParams } from '../../utils/seminars/seminars';
import { useAction } from '../common/useAction';
import { useRefetchOnFocus, useRooms, useSocketEvent } from '../common/useSocket';
import { usePagedUserQuery, useUserQuery } from '../session/useSession';

const LIST_KEY = ['seminars', 'list'];
const SEAT_UPDATES_KEY = ['seminarSeats'];

const refetchSeminars = () => refetchUserResources('seminars');

function storeSeatUpdate(update) {
  queryClient.setQueryData(SEAT_UPDATES_KEY, (updates) => ({
    ...updates,
    [update.id]: applySeatUpdate(update, updates?.[update.id]),
  }));
}

/**
 * Returns the latest `seats` event by seminar id. The events are cached apart from the seminars,
 * so that a slower, older HTTP response cannot overwrite them.
 */
function useSeatUpdates() {
  useRooms(['seminars']);
  useSocketEvent('seats', storeSeatUpdate);
  useRefetchOnFocus(refetchSeminars);
  return useQuery({ queryKey: SEAT_UPDATES_KEY, queryFn: skipToken, initialData: {} }).data;
}

function findListedSeminar(id) {
  return queryClient
    .getQueriesData({ queryKey: getUserKey(...LIST_KEY) })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find((seminar) => seminar.id === id);
}

/** The paged query of the seminars that match `filter`, soonest first, with live seat counts. */
export function useSeminars(filter) {
  const updates = useSeatUpdates();
  return usePagedUserQuery({
    queryKey: [...LIST_KEY, filter],
    fetchPage: (cursor) => fetchSeminars({ ...buildSeminarParams(filter), cursor }),
    select: (data) =>
      flattenPages(data).map((seminar) => applySeatUpdate(seminar, updates[seminar.id])),
    staleTime: 0,
  });
}

export function useSeminarFilterOptions() {
  return useUserQuery({
    queryKey: ['seminars', 'filterOptions'],
    queryFn: fetchSeminarFilterOptions,
  });
}

/** The query of one seminar with a live seat count. It starts from the list's item, also offline. */
export function useSeminar(id) {
  const updates = useSeatUpdates();
  return useUserQuery({
    queryKey: ['seminars', 'detail', id],
    queryFn: () => fetchSeminar(id),
    initialData: () => findListedSeminar(id),
    select: (seminar) => applySeatUpdate(seminar, updates[seminar.id]),
    staleTime: 0,
  });
}

export function useCreateRegistration() {
  return useAction(createRegistration, {
    leadsToPush: true,
    onSuccess: refetchSeminars,
    onError: (error) => error.isRefusal && refetchSeminars(),
  });
}

export function useCancelRegistration() {
  return useAction(cancelRegistration, { onSuccess: refetchSeminars });
}
