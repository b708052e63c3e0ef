import { useEffect, useImperativeHandle } from 'react';

import { createPage } from './fixtures';
import { renderApp, server } from './renderApp';
import { createDocument, PROFILE } from './verificationFixtures';

export const FILE = {
  uri: 'file:///bill.pdf',
  name: 'bill.pdf',
  mimeType: 'application/pdf',
  size: 900,
};
export const ORIGINAL_PHOTO = { uri: 'file:///original.jpg', width: 8000, height: 6000 };
export const COMPRESSED_PHOTO = {
  uri: 'file:///small.jpg',
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
};

export function FakeCameraView({
  ref,
  onCameraReady,
  takePictureAsync = async () => ORIGINAL_PHOTO,
}) {
  useImperativeHandle(ref, () => ({ takePictureAsync }));
  useEffect(() => onCameraReady(), [onCameraReady]);
  return null;
}

/** The identity is approved, so that only the address slot has buttons. */
export function serveAddressDocument(document) {
  const documents = [createDocument('identity', 'approved'), document].filter(Boolean);
  server.onGet('/documents').reply(200, createPage(documents));
}

export async function renderVerification({
  profile = PROFILE,
  document,
  ...captureOverrides
} = {}) {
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

export function acceptUploads() {
  server.onPost('/documents').reply(() => {
    serveAddressDocument(createDocument('address', 'uploaded'));
    return [201, {}];
  });
}
