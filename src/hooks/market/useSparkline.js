import { useQuery } from '@tanstack/react-query';

import { fetchSparklines } from '../../services/api/market';
import { PERSISTED } from '../../services/cache/queryClient';

const REFRESH_INTERVAL_MS = 5 * 60 * 1000;

/** Returns the recent hourly closes of `symbol`. One request serves every instrument. */
export function useSparkline(symbol) {
  const { data } = useQuery({
    ...PERSISTED,
    queryKey: ['sparklines'],
    queryFn: fetchSparklines,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return data?.items.find((item) => item.symbol === symbol)?.closes;
}
