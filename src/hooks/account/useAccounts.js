import { useQuery } from '@tanstack/react-query';

import {
  closeAccount,
  fetchAccountOptions,
  fetchAccounts,
  openAccount,
  resetTradingPassword,
} from '../../services/api/accounts';
import { refetchUserResources } from '../../services/cache/queryClient';
import { useAction } from '../common/useAction';
import { useSubmission } from '../common/useSubmission';
import { useUserQuery } from '../session/useSession';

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
  return useSubmission('accounts', openAccount, { leadsToPush: true, onSuccess: refetchAccounts });
}

export function useCloseAccount() {
  return useAction(closeAccount, { onSuccess: refetchAccounts });
}

/** The password leaves memory as soon as the component that asked for it unmounts. */
export function useResetTradingPassword() {
  return useAction(resetTradingPassword, { gcTime: 0 });
}
