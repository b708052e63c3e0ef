import { keepPreviousData, useMutation } from '@tanstack/react-query';

import {
  fetchLatestFollow,
  fetchStrategies,
  fetchStrategy,
  startFollow,
  stopFollow,
} from '../services/strategiesApi';
import { useIdempotentMutation } from './useIdempotentMutation';
import { refetchUserResources, useUserQuery } from './useSession';

function refetchStrategies() {
  // The mutation does not await the balances, which need a call to the trading platform.
  refetchUserResources('accounts');
  return refetchUserResources('strategies');
}

export function useStrategies(sort) {
  return useUserQuery({
    queryKey: ['strategies', 'list', sort],
    queryFn: async () => (await fetchStrategies(sort)).items,
    placeholderData: keepPreviousData,
  });
}

/** The query of `{ strategy, follow }`, where `follow` is the user's latest one, if any. */
export function useStrategy(id) {
  return useUserQuery({
    queryKey: ['strategies', 'detail', id],
    queryFn: async () => {
      const [strategy, follow] = await Promise.all([fetchStrategy(id), fetchLatestFollow(id)]);
      return { strategy, follow };
    },
  });
}

export function useStartFollow() {
  return useIdempotentMutation(startFollow, { onSuccess: refetchStrategies });
}

export function useStopFollow() {
  return useMutation({ mutationFn: stopFollow, onSuccess: refetchStrategies });
}
