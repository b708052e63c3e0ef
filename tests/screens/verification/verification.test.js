import { act, screen } from 'expo-router/testing-library';

import { useConnectionStore } from '../../../src/stores/connectionStore';
import { advanceTime, press, sendSocketEvent, server } from '../../support/renderApp';
import {
  acceptUploads,
  FILE,
  renderVerification,
  serveAddressDocument,
} from '../../support/renderVerification';
import { createDocument, EMPTY_PROFILE } from '../../support/verificationFixtures';

/** Leaves each upload unanswered, and returns a function that reports its progress. */
function suspendUploads() {
  let request;
  server.onPost('/documents').reply((config) => {
    request = config;
    return new Promise((resolve, reject) => config.signal.addEventListener('abort', reject));
  });
  return (progress) => act(async () => request.onUploadProgress({ progress }));
}

test('an attached file is uploaded, deleted from the phone and offered for review', async () => {
  acceptUploads();
  const capture = await renderVerification();

  await press('Attach file');

  expect(screen.getByRole('button', { name: 'Send for review' })).toBeEnabled();
  expect(capture.deleteFile).toHaveBeenCalledWith(FILE);
});

test('an 11 MB file is refused without an upload', async () => {
  await renderVerification({ pickFile: async () => ({ ...FILE, size: 11_000_000 }) });

  await press('Attach file');

  expect(screen.getByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(server.history.post).toEqual([]);
});

test('a refused file shows its reason and cannot be retried', async () => {
  server.onPost('/documents').reply(422, { reason: 'unsupported_file_type' });
  await renderVerification();

  await press('Attach file');

  expect(screen.getByText(/isn’t a JPEG, PNG or PDF/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('an upload that makes progress continues past 15 s', async () => {
  const reportProgress = suspendUploads();
  await renderVerification();
  await press('Attach file');

  await advanceTime(10_000);
  await reportProgress(0.4);
  await advanceTime(10_000);

  expect(screen.getByText('40%')).toBeOnTheScreen();
});

test('an upload without progress for 15 s can be retried', async () => {
  suspendUploads();
  await renderVerification();
  await press('Attach file');

  await advanceTime(15_100);
  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
  acceptUploads();
  await press('Retry');

  expect(screen.getByText('Not sent')).toBeOnTheScreen();
});

test('a cancelled upload shows no error', async () => {
  suspendUploads();
  await renderVerification();
  await press('Attach file');

  await press('Cancel upload');

  expect(screen.getByRole('button', { name: 'Attach file' })).toBeEnabled();
  expect(screen.queryByText(/went wrong|too long|Can’t reach/)).toBeNull();
});

test('sending is disabled without a complete profile', async () => {
  const document = createDocument('address', 'uploaded');
  await renderVerification({ profile: EMPTY_PROFILE, document });

  expect(screen.getByRole('button', { name: 'Send for review' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Complete profile' })).toBeEnabled();
});

test('a rejection and its reason appear live', async () => {
  await renderVerification({ document: createDocument('address', 'under_review') });
  expect(screen.queryByRole('button', { name: 'Attach file' })).toBeNull();

  serveAddressDocument(createDocument('address', 'rejected', { reason: 'The bill is too old.' }));
  await sendSocketEvent('changed', { resource: 'documents' });
  await advanceTime();

  expect(screen.getByText('The bill is too old.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Attach file' })).toBeEnabled();
});

test.each(['Take photo', 'Attach file', 'Send for review'])(
  '%s is disabled offline',
  async (name) => {
    await renderVerification({ document: createDocument('address', 'uploaded') });

    await act(async () => useConnectionStore.setState({ hasNetwork: false }));

    expect(screen.getByRole('button', { name })).toBeDisabled();
  },
);
