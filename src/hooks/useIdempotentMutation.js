import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

const UNPROCESSABLE = 422;

/**
 * A mutation that calls `sendRequest(body, idempotencyKey)`. The same body keeps its key until the
 * server has accepted or definitely refused it, so a retry after a timeout has no second effect.
 */
export function useIdempotentMutation(sendRequest, options) {
  const [keysByBody] = useState(() => new Map());

  async function mutationFn(body) {
    const serializedBody = JSON.stringify(body);
    if (!keysByBody.has(serializedBody)) keysByBody.set(serializedBody, randomUUID());
    try {
      const result = await sendRequest(body, keysByBody.get(serializedBody));
      keysByBody.delete(serializedBody);
      return result;
    } catch (error) {
      if (error.status === UNPROCESSABLE) keysByBody.delete(serializedBody);
      throw error;
    }
  }

  return useMutation({ ...options, mutationFn });
}
