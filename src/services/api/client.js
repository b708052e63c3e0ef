import { create, isCancel } from 'axios';

import { useSessionStore } from '../stores/sessionStore';
import { services } from './providedServices';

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
  if (token) config.headers.Authorization ??= `Bearer ${token}`;
  return config;
});

api.interceptors.response.use(
  (response) => response.data,
  (error) => {
    if (isCancel(error)) throw error;
    const apiError = convertToApiError(error);
    const { token } = useSessionStore.getState();
    const usedCurrentToken = error.config?.headers.Authorization === `Bearer ${token}`;
    if (apiError.reason === 'unauthenticated' && usedCurrentToken) {
      useSessionStore.setState({ isExpired: true });
    }
    throw apiError;
  },
);

export function withIdempotencyKey(key) {
  return { headers: { 'Idempotency-Key': key } };
}
