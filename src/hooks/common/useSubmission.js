import { acknowledgeSubmission, isBlocking, submitOnce } from '../../services/session/submissions';
import { useSubmissionStore } from '../../stores/submissionStore';
import { useAction } from './useAction';

/**
 * An action that creates one record of `resource` through `sendRequest(body, idempotencyKey)`.
 * While `isBlocked`, an earlier request is unsettled, and the form shows a SubmissionNotice.
 */
export function useSubmission(resource, sendRequest, options) {
  const submission = useSubmissionStore((submissions) => submissions[resource]);
  const action = useAction(
    (body) => submitOnce(resource, (key) => sendRequest(body, key)),
    options,
  );

  function mutate(body, callbacks) {
    action.mutate(body, {
      ...callbacks,
      // Runs only while the form is mounted; otherwise the notice reports the result later.
      onSuccess(record) {
        acknowledgeSubmission(resource);
        callbacks?.onSuccess?.(record);
      },
    });
  }

  return {
    ...action,
    mutate,
    resource,
    submission,
    isPending: action.isPending || submission?.status === 'sending',
    isBlocked: isBlocking(submission),
    error: action.error?.reason === 'outcome_unknown' ? null : action.error,
  };
}
