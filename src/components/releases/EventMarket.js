import { useState } from 'react';

import { useEventPairs } from '../../hooks/releases/useReleases';
import { LiveReleaseCard } from './LiveReleaseCard';
import { ReactionHistory } from './ReactionHistory';

/** The Event screen's live card and reaction history, which share the selected pair. */
export function EventMarket({ event }) {
  const pairs = useEventPairs(event);
  const [symbol, setSymbol] = useState();
  const instrument = pairs.find((pair) => pair.symbol === symbol) ?? pairs[0];
  if (event.allDay || event.category === 'holiday') return null;
  return (
    <>
      {!event.cancelled && <LiveReleaseCard event={event} instrument={instrument} />}
      {instrument && (
        <ReactionHistory
          event={event}
          pairs={pairs}
          instrument={instrument}
          onSelectSymbol={setSymbol}
        />
      )}
    </>
  );
}
