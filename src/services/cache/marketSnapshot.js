/** Saves the latest quotes on the phone, for a cold start with no network. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { setServerTime, useClockStore } from '../../stores/clockStore';
import { useConnectionStore } from '../../stores/connectionStore';
import { applyQuotes, useQuoteStore } from '../../stores/quoteStore';

const STORAGE_KEY = 'marketSnapshot';

export function saveMarketSnapshot() {
  const { updatedAt, isSimulated } = useConnectionStore.getState();
  const quotes = Object.values(useQuoteStore.getState().quotes);
  const clockOffset = useClockStore.getState().offset;
  return AsyncStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ quotes, updatedAt, isSimulated, clockOffset }),
  );
}

export async function restoreMarketSnapshot() {
  const snapshot = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
  if (!snapshot) return;
  applyQuotes(snapshot.quotes);
  setServerTime(Date.now() + snapshot.clockOffset);
  useConnectionStore.setState({ updatedAt: snapshot.updatedAt, isSimulated: snapshot.isSimulated });
}
