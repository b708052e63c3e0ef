import { useMutation, useQuery } from '@tanstack/react-query';

import {
  closeAccount,
  fetchAccountOptions,
  fetchAccounts,
  openAccount,
  resetTradingPassword,
} from '../services/accountsApi';
import { useIdempotentMutation } from './useIdempotentMutation';
import { refetchUserResources, useUserQuery } from './useSession';

const refetchAccounts = () => refetchUserResources('accounts');

/** The query of the user's trading accounts, oldest first. Each fetch refreshes their balances. */
export function useAccounts() {
  return useUserQuery({
    queryKey: ['accounts'],
    queryFn: async () => (await fetchAccounts()).items,
  });
}

export function useAccountOptions() {
  return useQuery({ queryKey: ['accountOptions'], queryFn: fetchAccountOptions });
}

export function useOpenAccount() {
  return useIdempotentMutation(openAccount, { onSuccess: refetchAccounts });
}

export function useCloseAccount() {
  return useMutation({ mutationFn: closeAccount, onSuccess: refetchAccounts });
}

/** The password leaves memory as soon as the component that asked for it unmounts. */
export function useResetTradingPassword() {
  return useMutation({ mutationFn: resetTradingPassword, gcTime: 0 });
}
