import { act, fireEvent, screen } from 'expo-router/testing-library';
import { useEffect, useImperativeHandle } from 'react';

import { useConnectionStore } from '../../../src/stores/connectionStore';
import { createPage } from '../../support/fixtures';
import { advanceTime, renderApp, sendSocketEvent, server } from '../../support/renderApp';
import { createDocument, EMPTY_PROFILE, PROFILE } from '../../support/verificationFixtures';

const FILE = { uri: 'file:///bill.pdf', name: 'bill.pdf', mimeType: 'application/pdf', size: 900 };
const ORIGINAL_PHOTO = { uri: 'file:///original.jpg', width: 8000, height: 6000 };
const COMPRESSED_PHOTO = { uri: 'file:///small.jpg', name: 'photo.jpg', mimeType: 'image/jpeg' };

function FakeCameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ORIGINAL_PHOTO }));
  useEffect(() => onCameraReady(), [onCameraReady]);
  return null;
}

/** The identity is approved, so that only the address slot has buttons. */
function serveAddressDocument(document) {
  const documents = [createDocument('identity', 'approved'), document].filter(Boolean);
  server.onGet('/documents').reply(200, createPage(documents));
}

async function renderVerification({ profile = PROFILE, document, ...captureOverrides } = {}) {
  const documentCapture = {
    CameraView: FakeCameraView,
    requestCameraPermission: async () => true,
    pickFile: async () => FILE,
    compressPhoto: async () => COMPRESSED_PHOTO,
    createFilePart: jest.fn(async ({ uri }) => uri),
    deleteFile: jest.fn(),
    openSettings: jest.fn(),
    ...captureOverrides,
  };
  server.onGet('/profile').reply(200, profile);
  serveAddressDocument(document);
  await renderApp('/verification', { signedIn: true, services: { documentCapture } });
  return documentCapture;
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

function acceptUploads() {
  server.onPost('/documents').reply(() => {
    serveAddressDocument(createDocument('address', 'uploaded'));
    return [201, {}];
  });
}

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

  await pressButton('Attach file');

  expect(screen.getByRole('button', { name: 'Send for review' })).toBeEnabled();
  expect(capture.deleteFile).toHaveBeenCalledWith(FILE);
});

test('the compressed photo is uploaded only after its preview is accepted', async () => {
  acceptUploads();
  const capture = await renderVerification();

  await pressButton('Take photo');
  await pressButton('Take the photo');
  expect(capture.createFilePart).not.toHaveBeenCalled();
  await pressButton('Use photo');

  expect(capture.createFilePart).toHaveBeenCalledWith(COMPRESSED_PHOTO);
});

test('retaking deletes the photo and returns to the camera', async () => {
  const capture = await renderVerification();
  await pressButton('Take photo');
  await pressButton('Take the photo');

  await pressButton('Retake');

  expect(screen.getByRole('button', { name: 'Take the photo' })).toBeEnabled();
  expect(capture.deleteFile.mock.calls).toEqual([[ORIGINAL_PHOTO], [COMPRESSED_PHOTO]]);
});

test('a denied camera links to the settings', async () => {
  const capture = await renderVerification({ requestCameraPermission: async () => false });

  await pressButton('Take photo');
  await pressButton('Open settings');

  expect(capture.openSettings).toHaveBeenCalled();
});

test('an 11 MB file is refused without an upload', async () => {
  await renderVerification({ pickFile: async () => ({ ...FILE, size: 11_000_000 }) });

  await pressButton('Attach file');

  expect(screen.getByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(server.history.post).toEqual([]);
});

test('a refused file is explained and cannot be retried', async () => {
  server.onPost('/documents').reply(422, { reason: 'unsupported_file_type' });
  await renderVerification();

  await pressButton('Attach file');

  expect(screen.getByText(/isn’t a JPEG, PNG or PDF/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('an upload that makes progress continues past 15 s', async () => {
  const reportProgress = suspendUploads();
  await renderVerification();
  await pressButton('Attach file');

  await advanceTime(10_000);
  await reportProgress(0.4);
  await advanceTime(10_000);

  expect(screen.getByText('40%')).toBeOnTheScreen();
});

test('an upload without progress for 15 s can be retried', async () => {
  suspendUploads();
  await renderVerification();
  await pressButton('Attach file');

  await advanceTime(15_100);
  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
  acceptUploads();
  await pressButton('Retry');

  expect(screen.getByText('Not sent')).toBeOnTheScreen();
});

test('a cancelled upload shows no error', async () => {
  suspendUploads();
  await renderVerification();
  await pressButton('Attach file');

  await pressButton('Cancel upload');

  expect(screen.getByRole('button', { name: 'Attach file' })).toBeEnabled();
  expect(screen.queryByText(/went wrong|too long|Can’t reach/)).toBeNull();
});

test('sending waits for a complete profile', async () => {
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
