import { useQueries } from '@tanstack/react-query';

import { MINUTE_MS } from '../../constants/time';
import { fetchTypicalMoves } from '../../services/api/reactions';

/** The limit of GET /typical-moves. */
const BATCH_SIZE = 50;

function indexMoves(queries) {
  const moves = queries.flatMap(({ data }) => data?.items ?? []);
  return Object.fromEntries(moves.map((move) => [move.eventId, move]));
}

/**
 * The median 15-minute move of each of `events` that has one, as `{ symbol, pips, sampleSize }` by
 * event id. Without `symbol`, each is measured on the main pair of its currency.
 */
export function useTypicalMoves(events, symbol) {
  const ids = events.map(({ id }) => id);
  const batches = Array.from({ length: Math.ceil(ids.length / BATCH_SIZE) }, (_, index) =>
    ids.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
  return useQueries({
    queries: batches.map((batch) => ({
      queryKey: ['typicalMoves', symbol, batch],
      queryFn: () => fetchTypicalMoves(batch, symbol),
      staleTime: 15 * MINUTE_MS,
    })),
    combine: indexMoves,
  });
}
