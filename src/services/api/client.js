import { create, isCancel } from 'axios';

import { getUserId, useSessionStore, waitForSessionChange } from '../../stores/sessionStore';
import { services } from '../providedServices';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Every failed request. `reason` is the server's, or `timeout` or `network` without a reply. */
export class ApiError extends Error {
  constructor({ reason, message, details = {}, status }) {
    super(message);
    this.reason = reason;
    this.details = details;
    this.status = status;
  }

  /** True when the server definitely rejected the request, so a retry cannot help. */
  get isRefusal() {
    return this.status >= 400 && this.status < 500;
  }
}

function convertToApiError({ response, code, message }) {
  if (response) {
    const { reason = 'server_error', details } = response.data ?? {};
    return new ApiError({ reason, details, message, status: response.status });
  }
  return new ApiError({ reason: code === 'ETIMEDOUT' ? 'timeout' : 'network', message });
}

/** The one axios instance. A request resolves to the response body. */
export const api = create({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: { indexes: null },
  transitional: { clarifyTimeoutError: true },
});

api.interceptors.request.use((config) => {
  const { token } = useSessionStore.getState();
  config.baseURL = `${services.serverUrl}/api`;
  if (token && !config.headers.Authorization) {
    config.headers.Authorization = `Bearer ${token}`;
    config.userId = getUserId();
  }
  return config;
});

const isFromPreviousUser = ({ userId }) => Boolean(userId) && userId !== getUserId();

function unwrapResponse({ config, data }) {
  if (config.method !== 'get' && isFromPreviousUser(config)) {
    throw new ApiError({
      reason: 'unauthenticated',
      message: `User ${config.userId} left before the reply.`,
    });
  }
  return data;
}

/** Holds a request that the session's expiry refused, and repeats it if its user signs in again. */
async function repeatAfterSignIn(config, error) {
  if (config.headers.Authorization === `Bearer ${useSessionStore.getState().token}`) {
    const sessionChange = waitForSessionChange();
    useSessionStore.setState({ isExpired: true, isDeleted: Boolean(error.details.userDeleted) });
    config.onHold?.();
    await sessionChange;
  }
  if (isFromPreviousUser(config)) throw error;
  return api.request({ ...config, headers: { ...config.headers, Authorization: undefined } });
}

api.interceptors.response.use(unwrapResponse, (error) => {
  if (isCancel(error)) throw error;
  const apiError = convertToApiError(error);
  if (apiError.reason !== 'unauthenticated' || !error.config.userId) throw apiError;
  return repeatAfterSignIn(error.config, apiError);
});

export function withIdempotencyKey(key) {
  return { headers: { 'Idempotency-Key': key } };
}
