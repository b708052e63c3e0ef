import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { sharing } from '../../../src/services/device/sharing';

jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const PICTURE_URI = 'file:///cache/ReactNative-snapshot-image.png';

const shareView = () => sharing.shareView({ current: 1 }, { title: 'Payrolls' });

beforeEach(() => {
  jest.resetAllMocks();
  isAvailableAsync.mockResolvedValue(true);
  captureRef.mockResolvedValue(PICTURE_URI);
});

test('the captured file is shared as a PNG', async () => {
  await shareView();

  expect(shareAsync).toHaveBeenCalledWith(PICTURE_URI, {
    dialogTitle: 'Payrolls',
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});

test('without the native module it rejects as unavailable and captures nothing', async () => {
  isAvailableAsync.mockResolvedValue(false);

  await expect(shareView()).rejects.toMatchObject({ reason: 'unavailable' });
  expect(captureRef).not.toHaveBeenCalled();
});

test('a cancelled share sheet, which both platforms resolve with null, is not an error', async () => {
  shareAsync.mockResolvedValue(null);

  await expect(shareView()).resolves.toBeUndefined();
});

test.each([
  ['rejects', (error) => Promise.reject(error)],
  [
    'throws synchronously, as without its native module',
    (error) => {
      throw error;
    },
  ],
])('nothing is shared when captureRef %s', async (_, failWith) => {
  const error = new Error('The view cannot be captured.');
  captureRef.mockImplementation(() => failWith(error));

  await expect(shareView()).rejects.toBe(error);
  expect(shareAsync).not.toHaveBeenCalled();
});

test.each(['ERR_SHARING_IN_PROGRESS', 'ERR_SHARING_FAILED', 'ERR_FILE_PERMISSION'])(
  'the share sheet error %s is passed on',
  async (code) => {
    shareAsync.mockRejectedValue(Object.assign(new Error(code), { code }));

    await expect(shareView()).rejects.toMatchObject({ code });
  },
);
