import { useQuery } from '@tanstack/react-query';

import { fetchInstruments } from '../../services/api/market';
import { PERSISTED } from '../../services/cache/queryClient';

const selectItems = (page) => page.items;

/** The query of the catalogue; `data` is the array of instruments. */
export function useInstruments() {
  return useQuery({
    ...PERSISTED,
    queryKey: ['instruments'],
    queryFn: fetchInstruments,
    select: selectItems,
    staleTime: 10 * 60 * 1000,
  });
}

/** Returns undefined while the catalogue loads, and for a symbol that is not in it. */
export function useInstrument(symbol) {
  return useInstruments().data?.find((instrument) => instrument.symbol === symbol);
}
