import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { requestPushPermission } from '../../services/session/pushRegistration';
import { showError } from '../../services/shell/feedback';

/**
 * The app's one kind of mutation. `mutate` ignores a repeat of the call in progress, as on a
 * double tap. A failure that its component can no longer show, because it has unmounted or called
 * `reset`, becomes a toast. `leadsToPush` marks an action whose outcome the server reports later:
 * its success requests the notification permission.
 */
export function useAction(mutationFn, { leadsToPush, ...options } = {}) {
  const mutation = useMutation({ ...options, mutationFn });
  const latestCall = useRef(null);
  const isObserved = useRef(false);

  useEffect(
    () => () => {
      isObserved.current = false;
    },
    [],
  );

  async function mutate(variables, callbacks) {
    const call = { serializedVariables: JSON.stringify([variables]) };
    if (latestCall.current?.serializedVariables === call.serializedVariables) return;
    latestCall.current = call;
    isObserved.current = true;
    try {
      await mutation.mutateAsync(variables, callbacks);
      if (leadsToPush) requestPushPermission();
    } catch (error) {
      if (!isObserved.current && error.reason !== 'unauthenticated') showError(error);
    } finally {
      if (latestCall.current === call) latestCall.current = null;
    }
  }

  function reset() {
    isObserved.current = false;
    mutation.reset();
  }

  const { data, error, isError, isPending, isSuccess, variables } = mutation;
  return { data, error, isError, isPending, isSuccess, variables, mutate, reset };
}
