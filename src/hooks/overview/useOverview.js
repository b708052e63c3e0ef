import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import {
  fetchCurrencyStrength,
  fetchDayRanges,
  fetchPolicyRates,
  fetchTradingSessions,
} from '../../services/api/overview';
import { PERSISTED } from '../../services/cache/queryClient';

const PRICE_REFRESH_MS = 30 * SECOND_MS;
const POLICY_RATE_REFRESH_MS = 2 * MINUTE_MS;
const SESSION_REFRESH_MS = 12 * 60 * MINUTE_MS;

/** A persisted query that refreshes every `refreshMs` while its screen is focused. */
function usePolledQuery(queryKey, queryFn, refreshMs) {
  return useQuery({
    ...PERSISTED,
    queryKey,
    queryFn,
    subscribed: useIsFocused(),
    staleTime: refreshMs,
    refetchInterval: refreshMs,
  });
}

export function useCurrencyStrength(period) {
  const queryFn = () => fetchCurrencyStrength(period);
  return usePolledQuery(['currencyStrength', period], queryFn, PRICE_REFRESH_MS);
}

export function useDayRanges() {
  return usePolledQuery(['dayRanges'], fetchDayRanges, PRICE_REFRESH_MS);
}

export function usePolicyRates() {
  return usePolledQuery(['policyRates'], fetchPolicyRates, POLICY_RATE_REFRESH_MS);
}

export function useTradingSessions() {
  return usePolledQuery(['tradingSessions'], fetchTradingSessions, SESSION_REFRESH_MS);
}
