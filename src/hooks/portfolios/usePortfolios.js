import { useMutation } from '@tanstack/react-query';

import { addSymbol, fetchPortfolios, removeSymbol } from '../services/portfoliosApi';
import { PERSISTED, queryClient, USER_SCOPE } from '../services/queryClient';
import { useInstruments } from './useInstruments';
import { refetchUserResources, useUserQuery } from './useSession';

const queryFn = async () => (await fetchPortfolios()).items;

/** The query of the user's portfolios, in their order. */
export function usePortfolios() {
  return useUserQuery({ ...PERSISTED, queryKey: ['portfolios'], queryFn });
}

/** Resolves to the portfolios also right after Sign-in, when no query has loaded them yet. */
export function loadPortfolios() {
  return queryClient.ensureQueryData({
    ...PERSISTED,
    queryKey: [USER_SCOPE, 'portfolios'],
    queryFn,
  });
}

/** A mutation that stays pending until the portfolios on screen show its result. */
export function usePortfolioMutation(mutationFn, options) {
  return useMutation({
    mutationFn,
    onSuccess: () => refetchUserResources('portfolios'),
    ...options,
  });
}

export function toggleSymbol({ portfolio, symbol }) {
  return (portfolio.symbols.includes(symbol) ? removeSymbol : addSymbol)(portfolio.id, symbol);
}

export function useMajorSymbols() {
  const { data: instruments = [] } = useInstruments();
  return instruments.filter(({ group }) => group === 'major').map(({ symbol }) => symbol);
}
