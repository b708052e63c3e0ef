import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { MINUTE_MS } from '../../constants/time';
import { fetchExposure, fetchPositions } from '../../services/api/accounts';
import { useClockStore } from '../../stores/clockStore';
import { useQuoteStore } from '../../stores/quoteStore';
import { calculateLiveProfit, createValuations } from '../../utils/positions/valuation';
import { useSelectedAccount } from '../account/useAccounts';
import { useInstruments } from '../market/useInstruments';
import { useQuoteSubscription } from '../market/useQuotes';
import { useUserQuery } from '../session/useSession';

const REFETCH_INTERVAL_MS = 15_000;

/** Only the focused screen asks, and the server answers from its last reading. */
function useReadingQuery(account, keyParts, queryFn) {
  return useUserQuery({
    queryKey: ['accounts', account?.id, ...keyParts],
    queryFn,
    enabled: useIsFocused() && Boolean(account),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** The query of the last reading of `account`: its positions, and the account at that time. */
export function usePositions(account) {
  return useReadingQuery(account, ['positions'], () => fetchPositions(account.id));
}

export function useExposure(account, event) {
  return useReadingQuery(account, ['exposure', event.id], () =>
    fetchExposure(account.id, event.id),
  );
}

/** Returns the accounts that have open positions, the selected one first. */
export function useAccountsWithPositions(options) {
  return useSelectedAccount(options).activeAccounts.filter(
    ({ positionCount }) => positionCount > 0,
  );
}

/** Returns the accounts with positions while `event` is still to come. */
export function useExposedAccounts(event) {
  const isComing = useClockStore(({ now }) => now < Date.parse(event.time)) && !event.cancelled;
  const accounts = useAccountsWithPositions({ enabled: isComing });
  return isComing ? accounts : [];
}

/** Returns the valuations of `page`, or of its positions in `symbol`, and keeps their quotes live. */
export function useValuations(page, symbol) {
  const instruments = useInstruments().data;
  const valuations = useMemo(
    () =>
      createValuations(page, instruments).filter(
        ({ position }) => !symbol || position.symbol === symbol,
      ),
    [page, instruments, symbol],
  );
  useQuoteSubscription([...new Set(valuations.flatMap(({ symbols }) => symbols))]);
  return valuations;
}

/** Returns the profit of `valuations`, with swap. It changes on a tick, so call it in a leaf. */
export function useLiveProfit(valuations) {
  return useQuoteStore(({ quotes }) => calculateLiveProfit(valuations, quotes).toFixed(2));
}

export function useIsReadingOld({ readAt }) {
  return useClockStore(({ now }) => Boolean(readAt) && now - Date.parse(readAt) > MINUTE_MS);
}
