import { useQuery } from '@tanstack/react-query';

import {
  closeAccount,
  closeWithRemainder,
  fetchAccountOptions,
  fetchAccounts,
  fetchClosurePreview,
  openAccount,
} from '../../services/api/accounts';
import { refetchUserResources } from '../../services/cache/queryClient';
import { useAccountStore } from '../../stores/accountStore';
import { getBalanceState, rankActiveAccounts } from '../../utils/account/accounts';
import { useAction } from '../common/useAction';
import { useSubmission } from '../common/useSubmission';
import { useIsSignedIn, useUserQuery } from '../session/useSession';

const refetchAccounts = () => refetchUserResources('accounts');

/** The query of the user's trading accounts, oldest first. Each fetch refreshes their balances. */
export function useAccounts(options) {
  return useUserQuery({
    queryKey: ['accounts'],
    queryFn: async () => (await fetchAccounts()).items,
    ...options,
  });
}

/** Returns the selected `account`, if any is active, and `activeAccounts`, which starts with it. */
export function useSelectedAccount(options) {
  const query = useAccounts(options);
  const selectedId = useAccountStore((state) => state.selectedId);
  const activeAccounts = rankActiveAccounts(query.data ?? [], selectedId);
  return { account: activeAccounts[0], activeAccounts, query };
}

/** Makes no request until `loadAccount`, which resolves to the selected account, if any is active. */
export function useLazySelectedAccount() {
  const { account, query } = useSelectedAccount({ enabled: false });
  const isKnown = !useIsSignedIn() || query.data !== undefined;

  async function loadAccount() {
    if (isKnown) return account;
    const { data } = await query.refetch({ throwOnError: true });
    return rankActiveAccounts(data, useAccountStore.getState().selectedId)[0];
  }

  return { account, isKnown, isLoading: query.isLoading, loadAccount };
}

export function useAccountOptions() {
  return useQuery({ queryKey: ['accountOptions'], queryFn: fetchAccountOptions });
}

export function useOpenAccount() {
  return useSubmission('accounts', openAccount, { leadsToPush: true, onSuccess: refetchAccounts });
}

export function useCloseAccount() {
  return useAction(closeAccount, { onSettled: refetchAccounts });
}

/** Returns getBalanceState with the broker's withdrawal limits applied. */
export function useGetBalanceState() {
  const limits = useAccountOptions().data?.withdrawalLimits;
  return (account) => getBalanceState(account, limits);
}

export function useClosurePreview(accountId) {
  return useUserQuery({
    queryKey: ['accounts', accountId, 'closurePreview'],
    queryFn: () => fetchClosurePreview(accountId),
    gcTime: 0,
  });
}

/** Refetches after a failure too, since a request without a reply may have been stored. */
export function useCloseWithRemainder() {
  return useAction(closeWithRemainder, {
    onSettled: () => refetchUserResources('accounts', 'transactions'),
  });
}
