import { useState } from 'react';

import { refetchUserResources } from '../../services/cache/queryClient';
import { PORTFOLIOS_QUERY } from '../../services/portfolios/portfolios';
import { useAction } from '../common/useAction';
import { useInstruments } from '../market/useInstruments';
import { useUserQuery } from '../session/useSession';

/** The query of the user's portfolios, in their order. */
export function usePortfolios(options) {
  return useUserQuery({ ...PORTFOLIOS_QUERY, ...options });
}

/** Returns the `portfolios` and the selected `portfolio`, which defaults to the first. */
export function useSelectedPortfolio() {
  const { data: portfolios = [] } = usePortfolios();
  const [selectedId, selectPortfolio] = useState(null);
  const portfolio = portfolios.find(({ id }) => id === selectedId) ?? portfolios[0];
  return { portfolios, portfolio, selectPortfolio };
}

/** A mutation that stays pending until the portfolios on screen show its result. */
export function usePortfolioMutation(mutationFn, options) {
  return useAction(mutationFn, {
    onSuccess: () => refetchUserResources('portfolios'),
    ...options,
  });
}

export function useMajorSymbols() {
  const { data: instruments = [] } = useInstruments();
  return instruments.filter(({ group }) => group === 'major').map(({ symbol }) => symbol);
}
