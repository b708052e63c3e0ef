/**
 * Sends a request that must take effect at most once. Its idempotency key, and nothing else of it,
 * is stored for its user from before it is sent until the user has seen the outcome.
 */
import { randomUUID } from 'expo-crypto';

import { getUserId } from '../../stores/sessionStore';
import { useSubmissionStore } from '../../stores/submissionStore';
import { fetchSubmissionOutcome } from '../api/auth';
import { ApiError } from '../api/client';
import { refetchUserResources } from '../cache/queryClient';
import { deleteSecureValue, readSecureValue, writeSecureValue } from './secureValues';

const RESOURCES = ['accounts', 'alerts', 'follows', 'transactions'];

const getStorageKey = (userId, resource) => `submission.${userId}.${resource}`;
const getSubmission = (resource) => useSubmissionStore.getState()[resource];

export const isBlocking = (submission) => Boolean(submission) && submission.status !== 'lost';

function setSubmission(userId, resource, submission) {
  if (userId === getUserId()) useSubmissionStore.setState({ [resource]: submission });
}

function endSubmission(userId, resource, submission) {
  setSubmission(userId, resource, submission);
  return deleteSecureValue(getStorageKey(userId, resource));
}

export async function restoreSubmissions(userId) {
  for (const resource of RESOURCES) {
    const key = await readSecureValue(getStorageKey(userId, resource));
    if (key && !getSubmission(resource))
      setSubmission(userId, resource, { status: 'unknown', key });
  }
}

export function deleteSubmissions(userId) {
  return Promise.all(RESOURCES.map((resource) => endSubmission(userId, resource)));
}

/** Records that the user has seen the outcome, which permits the next request. */
export function acknowledgeSubmission(resource) {
  return endSubmission(getUserId(), resource);
}

/** Asks the server about an unknown outcome. The server voids a key that it has not seen. */
export async function resolveSubmission(resource) {
  const userId = getUserId();
  const submission = getSubmission(resource);
  if (submission?.status !== 'unknown') return;
  const { recordId } = await fetchSubmissionOutcome(resource, submission.key);
  if (getSubmission(resource) !== submission) return;
  if (recordId) {
    setSubmission(userId, resource, { ...submission, status: 'arrived', recordId });
    refetchUserResources(resource);
  } else await endSubmission(userId, resource, { status: 'lost' });
}

/** A submission that stays unknown is resolved at the next connection, or by its notice. */
export function resolveSubmissions() {
  return Promise.allSettled(RESOURCES.map(resolveSubmission));
}

/** Repeating a request that has arrived returns its record and has no second effect. */
async function recoverReply(resource, sendRequest, error) {
  try {
    await resolveSubmission(resource);
    const { status, key } = getSubmission(resource);
    if (status === 'arrived') return await sendRequest(key);
  } catch {
    throw new ApiError({ reason: 'outcome_unknown', message: error.message });
  }
  useSubmissionStore.setState({ [resource]: undefined });
  throw error;
}

/** Resolves to the record that `sendRequest(key)` created. */
export async function submitOnce(resource, sendRequest) {
  if (isBlocking(getSubmission(resource))) {
    throw new ApiError({ reason: 'outcome_unknown', message: `A request of ${resource} is open.` });
  }
  const userId = getUserId();
  const key = randomUUID();
  setSubmission(userId, resource, { status: 'sending', key });
  try {
    await writeSecureValue(getStorageKey(userId, resource), key);
    const record = await sendRequest(key);
    setSubmission(userId, resource, { status: 'arrived', key, recordId: record.id });
    return record;
  } catch (error) {
    if (error.isRefusal) await endSubmission(userId, resource);
    if (error.isRefusal || userId !== getUserId()) throw error;
    setSubmission(userId, resource, { status: 'unknown', key });
    return recoverReply(resource, sendRequest, error);
  }
}
