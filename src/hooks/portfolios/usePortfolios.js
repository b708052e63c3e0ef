import { refetchUserResources } from '../../services/cache/queryClient';
import { PORTFOLIOS_QUERY } from '../../services/portfolios/portfolios';
import { useAction } from '../common/useAction';
import { useInstruments } from '../market/useInstruments';
import { useUserQuery } from '../session/useSession';

/** The query of the user's portfolios, in their order. */
export function usePortfolios() {
  return useUserQuery(PORTFOLIOS_QUERY);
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
