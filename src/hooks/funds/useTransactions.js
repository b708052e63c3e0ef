import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { USER_SCOPE } from '../services/queryClient';
import {
  cancelTransaction,
  createTransaction,
  fetchTransaction,
  fetchTransactions,
  fetchWithdrawalPreview,
} from '../services/transactionsApi';
import { useIdempotentMutation } from './useIdempotentMutation';
import { refetchUserResources, useUserQuery } from './useSession';

function refetchFunds() {
  refetchUserResources('transactions', 'accounts');
}

export function useTransactions(accountId) {
  return useInfiniteQuery({
    queryKey: [USER_SCOPE, 'transactions', 'list', accountId],
    queryFn: ({ pageParam }) => fetchTransactions({ accountId, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export function useTransaction(id) {
  return useUserQuery({ queryKey: ['transactions', id], queryFn: () => fetchTransaction(id) });
}

/** Where a withdrawal of `amount` would go, or why it would be refused. Idle without an amount. */
export function useWithdrawalPreview(accountId, amount) {
  return useUserQuery({
    queryKey: ['accounts', accountId, 'withdrawalPreview', amount],
    queryFn: () => fetchWithdrawalPreview({ accountId, amount }),
    enabled: Boolean(amount),
    gcTime: 0,
  });
}

export function useCreateTransaction() {
  return useIdempotentMutation(createTransaction, { onSuccess: refetchFunds });
}

export function useCancelTransaction() {
  return useMutation({
    mutationFn: cancelTransaction,
    onSettled: () => refetchUserResources('transactions', 'accounts'),
  });
}
