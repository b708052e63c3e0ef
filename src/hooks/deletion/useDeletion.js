import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { deleteUserData, fetchDeletionPreview } from '../../services/api/deletion';
import { refetchUserResources } from '../../services/cache/queryClient';
import { completeDeletion } from '../../services/session/deletion';
import { useAction } from '../common/useAction';
import { useSocketEvent } from '../common/useSocket';
import { useUserQuery } from '../session/useSession';

const POLL_INTERVAL_MS = 5000;

/**
 * Refetches on every change of the user's data, and polls while the screen is focused. The poll
 * also detects a deletion whose reply was lost, since the server then answers `userDeleted`.
 */
export function useDeletionPreview() {
  useSocketEvent('changed', () => refetchUserResources('deletionPreview'));
  return useUserQuery({
    queryKey: ['deletionPreview'],
    queryFn: fetchDeletionPreview,
    staleTime: 0,
    refetchInterval: useIsFocused() && POLL_INTERVAL_MS,
  });
}

/** Without a reply, sends another request, whose `userDeleted` refusal completes the deletion. */
async function requestDeletion() {
  try {
    await deleteUserData();
  } catch (error) {
    if (!error.status) await fetchDeletionPreview();
    throw error;
  }
}

/** The deletion's action, with the `closedLogins` of all its failed attempts. */
export function useDeleteUserData() {
  const [closedLogins, setClosedLogins] = useState([]);
  const action = useAction(requestDeletion, {
    onSuccess: completeDeletion,
    onError({ details }) {
      setClosedLogins((logins) => [...new Set([...logins, ...(details?.closedLogins ?? [])])]);
      refetchUserResources('accounts', 'deletionPreview');
    },
  });
  return { ...action, closedLogins };
}
