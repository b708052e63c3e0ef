import { keepPreviousData } from '@tanstack/react-query';

import {
  fetchFollows,
  fetchStrategies,
  fetchStrategy,
  startFollow,
  stopFollow,
} from '../../services/api/strategies';
import { refetchUserResources } from '../../services/cache/queryClient';
import { useAction } from '../common/useAction';
import { useSubmission } from '../common/useSubmission';
import { usePagedUserQuery, useUserQuery } from '../session/useSession';

function refetchStrategies() {
  // The mutation does not await the balances, which need a call to the trading platform.
  refetchUserResources('accounts');
  return refetchUserResources('strategies');
}

export function useStrategies(sort) {
  return usePagedUserQuery({
    queryKey: ['strategies', 'list', sort],
    fetchPage: (cursor) => fetchStrategies({ sort, cursor }),
    placeholderData: keepPreviousData,
  });
}

/** The query of `{ strategy, follows }`: the user's latest follow, then any still stopping. */
export function useStrategy(id) {
  return useUserQuery({
    queryKey: ['strategies', 'detail', id],
    queryFn: async () => {
      const [strategy, { items }] = await Promise.all([fetchStrategy(id), fetchFollows(id)]);
      const follows = items.filter(
        ({ copyState }, index) => index === 0 || copyState === 'stopping',
      );
      return { strategy, follows };
    },
  });
}

export function useStartFollow() {
  return useSubmission('follows', startFollow, { onSuccess: refetchStrategies });
}

export function useStopFollow() {
  return useAction(stopFollow, { onSuccess: refetchStrategies });
}
