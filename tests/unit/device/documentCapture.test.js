import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { documentCapture } from '../../../src/services/device/documentCapture';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PHOTO = { uri: 'file:///cache/passport.png', name: 'passport.png', mimeType: 'image/png' };

function mockManipulator(size) {
  const saveAsync = async () => ({ uri: 'file:///cache/result.jpg' });
  const context = {
    resize: jest.fn(),
    renderAsync: jest.fn(async () => ({ ...size, saveAsync, release: jest.fn() })),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test.each([
  { status: 'granted', granted: true, canAskAgain: true },
  { status: 'denied', granted: false, canAskAgain: true },
  { status: 'denied', granted: false, canAskAgain: false },
])('the camera permission %j resolves to its granted field', async (response) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(response);

  expect(await documentCapture.requestCameraPermission()).toBe(response.granted);
});

test('a failed camera permission request resolves to false', async () => {
  Camera.requestCameraPermissionsAsync.mockRejectedValue(new Error('No permissions module'));

  expect(await documentCapture.requestCameraPermission()).toBe(false);
});

test('pickFile resolves to the picked asset', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [PHOTO] });

  expect(await documentCapture.pickFile()).toBe(PHOTO);
});

test('pickFile resolves to null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentCapture.pickFile()).toBeNull();
});

test('pickFile rejects when the document cannot be read', async () => {
  getDocumentAsync.mockRejectedValue(new Error('Failed to read the selected document.'));

  await expect(documentCapture.pickFile()).rejects.toThrow('Failed to read');
});

test.each([
  [{ width: 12000, height: 9000 }, [[{ width: 3000 }]]],
  [{ width: 6936, height: 9248 }, [[{ height: 3000 }]]],
  [{ width: 3000, height: 2000 }, []],
])('compressPhoto resizes a photo of %j with the calls %j', async (size, expectedCalls) => {
  const context = mockManipulator(size);

  await documentCapture.compressPhoto(PHOTO);

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('compressPhoto names its result as a JPEG', async () => {
  mockManipulator({ width: 800, height: 600 });

  expect(await documentCapture.compressPhoto(PHOTO)).toEqual({
    uri: 'file:///cache/result.jpg',
    name: 'passport.jpg',
    mimeType: 'image/jpeg',
  });
});

test('compressPhoto releases its context when decoding fails', async () => {
  const context = mockManipulator();
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(documentCapture.compressPhoto(PHOTO)).rejects.toThrow();

  expect(context.release).toHaveBeenCalled();
});

test('deleteFile ignores a file that cannot be deleted', () => {
  const deleteFile = jest.fn(() => {
    throw new Error('Unable to delete file or directory');
  });
  File.mockReturnValue({ exists: true, delete: deleteFile });

  expect(() => documentCapture.deleteFile(PHOTO)).not.toThrow();
  expect(deleteFile).toHaveBeenCalled();
});
