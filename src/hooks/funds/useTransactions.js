import {
  cancelTransaction,
  createTransaction,
  fetchTransaction,
  fetchTransactions,
  fetchWithdrawalPreview,
} from '../../services/api/transactions';
import { refetchUserResources } from '../../services/cache/queryClient';
import { useAction } from '../common/useAction';
import { useSubmission } from '../common/useSubmission';
import { usePagedUserQuery, useUserQuery } from '../session/useSession';

function refetchFunds() {
  refetchUserResources('transactions', 'accounts');
}

export function useTransactions(accountId) {
  return usePagedUserQuery({
    queryKey: ['transactions', 'list', accountId],
    fetchPage: (cursor) => fetchTransactions({ accountId, cursor }),
  });
}

export function useTransaction(id) {
  return useUserQuery({ queryKey: ['transactions', id], queryFn: () => fetchTransaction(id) });
}

/** Queries the payouts or the refusal of a withdrawal of `amount`. Disabled without an amount. */
export function useWithdrawalPreview(accountId, amount) {
  return useUserQuery({
    queryKey: ['accounts', accountId, 'withdrawalPreview', amount],
    queryFn: () => fetchWithdrawalPreview({ accountId, amount }),
    enabled: Boolean(amount),
    gcTime: 0,
  });
}

export function useCreateTransaction() {
  return useSubmission('transactions', createTransaction, {
    leadsToPush: true,
    onSuccess: refetchFunds,
  });
}

export function useCancelTransaction() {
  return useAction(cancelTransaction, { onSettled: refetchFunds });
}
