import { useLocalSearchParams } from 'expo-router';

import { EventBoundary } from '../../src/components/releases/EventBoundary';
import { EventView } from '../../src/components/releases/EventView';

export default function EventScreen() {
  const { id } = useLocalSearchParams();
  return <EventBoundary id={id}>{(event) => <EventView event={event} />}</EventBoundary>;
}
