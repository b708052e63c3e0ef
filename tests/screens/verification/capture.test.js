import { screen } from 'expo-router/testing-library';
import { useEffect } from 'react';

import { press } from '../../support/renderApp';
import {
  acceptUploads,
  COMPRESSED_PHOTO,
  FakeCameraView,
  ORIGINAL_PHOTO,
  renderVerification,
} from '../../support/renderVerification';

const PICKED_PHOTO = { uri: 'file:///id.jpg', name: 'id.jpg', mimeType: 'image/jpeg', size: 2e7 };

const rejectCall = () => Promise.reject(new Error('The native module failed.'));

test('the compressed photo is uploaded only after its preview is accepted', async () => {
  acceptUploads();
  const capture = await renderVerification();

  await press('Take photo');
  await press('Take the photo');
  expect(capture.createFilePart).not.toHaveBeenCalled();
  await press('Use photo');

  expect(capture.createFilePart).toHaveBeenCalledWith(COMPRESSED_PHOTO);
});

test('a picked photo is compressed before its upload', async () => {
  const capture = await renderVerification({ pickFile: async () => PICKED_PHOTO });

  await press('Attach file');

  expect(capture.createFilePart).toHaveBeenCalledWith(COMPRESSED_PHOTO);
});

test('a picked photo that the phone cannot decode is uploaded unchanged', async () => {
  const photo = { ...PICKED_PHOTO, size: 900 };
  const capture = await renderVerification({
    pickFile: async () => photo,
    compressPhoto: rejectCall,
  });

  await press('Attach file');

  expect(capture.createFilePart).toHaveBeenCalledWith(photo);
});

test('a cancelled file picker uploads nothing and shows no error', async () => {
  const capture = await renderVerification({ pickFile: async () => null });

  await press('Attach file');

  expect(capture.createFilePart).not.toHaveBeenCalled();
  expect(screen.queryByText(/couldn’t be opened/)).toBeNull();
});

test('a failed file picker shows an error', async () => {
  await renderVerification({ pickFile: rejectCall });

  await press('Attach file');

  expect(screen.getByText(/couldn’t be opened/)).toBeOnTheScreen();
});

test('a camera that fails to mount shows an error', async () => {
  function CameraView({ onMountError }) {
    useEffect(() => onMountError({ message: 'Camera session was reset' }), [onMountError]);
    return null;
  }
  await renderVerification({ CameraView });

  await press('Take photo');

  expect(screen.getByText(/camera isn’t working/)).toBeOnTheScreen();
});

test('a failed capture shows an error and can be repeated', async () => {
  const CameraView = (props) => <FakeCameraView {...props} takePictureAsync={rejectCall} />;
  await renderVerification({ CameraView });
  await press('Take photo');

  await press('Take the photo');

  expect(screen.getByText(/camera isn’t working/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take the photo' })).toBeEnabled();
});

test('closing the camera deletes its photo', async () => {
  const capture = await renderVerification();
  await press('Take photo');
  await press('Take the photo');

  await press('Close');

  expect(capture.deleteFile).toHaveBeenLastCalledWith(COMPRESSED_PHOTO);
});

test('retaking deletes the photo and returns to the camera', async () => {
  const capture = await renderVerification();
  await press('Take photo');
  await press('Take the photo');

  await press('Retake');

  expect(screen.getByRole('button', { name: 'Take the photo' })).toBeEnabled();
  expect(capture.deleteFile.mock.calls).toEqual([[ORIGINAL_PHOTO], [COMPRESSED_PHOTO]]);
});

test('a denied camera links to the settings', async () => {
  const capture = await renderVerification({ requestCameraPermission: async () => false });

  await press('Take photo');
  await press('Open settings');

  expect(capture.openSettings).toHaveBeenCalled();
});
