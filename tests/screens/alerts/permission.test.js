import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useOpenAccount } from '../../../src/hooks/account/useAccounts';
import { useCreateTransaction } from '../../../src/hooks/funds/useTransactions';
import { useCreateRegistration } from '../../../src/hooks/seminars/useSeminars';
import { useSubmitDocument } from '../../../src/hooks/verification/useVerification';
import { queryClient } from '../../../src/services/cache/queryClient';
import { advanceTime, renderApp, server } from '../../support/renderApp';

function Providers({ children }) {
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

/** Runs the action of `useHook` against `status`, and returns the number of permission dialogs. */
async function countDialogs(useHook, status) {
  const { services } = await renderApp('/alerts', { signedIn: true });
  server.onPost().reply(status, { id: 'record-1', reason: 'invalid_input' });
  const { result } = renderHook(useHook, { wrapper: Providers });

  await act(async () => result.current.mutate('input'));
  await advanceTime();

  return services.pushService.requestPermission.mock.calls.length;
}

test.each([
  ['a seminar registration', useCreateRegistration],
  ['a document', useSubmitDocument],
  ['a payment', useCreateTransaction],
  ['an account', useOpenAccount],
])('%s requests the notification permission', async (_, useHook) => {
  expect(await countDialogs(useHook, 201)).toBe(1);
});

test('a refused action does not request the permission', async () => {
  expect(await countDialogs(useCreateRegistration, 422)).toBe(0);
});
