import { useLocalSearchParams } from 'expo-router';

import { EventBoundary } from '../../src/components/releases/EventBoundary';
import { PairReactions } from '../../src/components/releases/PairReactions';
import { DEFAULT_WINDOW_MINUTES, WINDOW_MINUTES } from '../../src/utils/releases/releases';

export default function EventPairScreen() {
  const { id, symbol, minutes } = useLocalSearchParams();
  const initialMinutes = WINDOW_MINUTES.find((value) => value === Number(minutes));
  return (
    <EventBoundary id={id}>
      {(event) => (
        <PairReactions
          event={event}
          symbol={symbol ?? ''}
          initialMinutes={initialMinutes ?? DEFAULT_WINDOW_MINUTES}
        />
      )}
    </EventBoundary>
  );
}
