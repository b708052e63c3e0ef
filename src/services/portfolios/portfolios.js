import { addSymbol, fetchPortfolios, removeSymbol } from '../api/portfolios';
import { getUserKey, PERSISTED, queryClient } from '../cache/queryClient';

export const PORTFOLIOS_QUERY = {
  ...PERSISTED,
  queryKey: ['portfolios'],
  queryFn: async () => (await fetchPortfolios()).items,
};

/** Resolves to the portfolios also right after Sign-in, when no query has loaded them yet. */
export function loadPortfolios() {
  return queryClient.ensureQueryData({ ...PORTFOLIOS_QUERY, queryKey: getUserKey('portfolios') });
}

export function toggleSymbol({ portfolio, symbol }) {
  return (portfolio.symbols.includes(symbol) ? removeSymbol : addSymbol)(portfolio.id, symbol);
}
