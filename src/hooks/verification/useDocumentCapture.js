import { useState } from 'react';

import { services } from '../../services/providedServices';
import { isCompressiblePhoto } from '../../utils/verification/verification';
import { useAction } from '../common/useAction';

/** A photo that the phone cannot decode is returned unchanged, for the server to check. */
async function pickReducedFile() {
  const file = await services.documentCapture.pickFile();
  if (!file || !isCompressiblePhoto(file)) return file;
  const photo = await services.documentCapture.compressPhoto(file).catch(() => null);
  if (photo) services.documentCapture.deleteFile(file);
  return photo ?? file;
}

/** Gets a file from the picker or the camera and passes it to `onFile`. */
export function useDocumentCapture(onFile) {
  const [cameraState, setCameraState] = useState('closed');
  const picking = useAction(pickReducedFile, {
    onSuccess: (file) => file && acceptFile(file),
  });

  function acceptFile(file) {
    setCameraState('closed');
    onFile(file);
  }

  async function openCamera() {
    picking.reset();
    const isGranted = await services.documentCapture.requestCameraPermission();
    setCameraState(isGranted ? 'open' : 'denied');
  }

  return {
    isCameraOpen: cameraState === 'open',
    isCameraDenied: cameraState === 'denied',
    openCamera,
    closeCamera: () => setCameraState('closed'),
    openSettings: () => services.documentCapture.openSettings(),
    acceptFile,
    pickFile: () => picking.mutate(),
    isPicking: picking.isPending,
    hasPickingFailed: picking.isError,
  };
}

/** Takes a compressed photo with the camera at `cameraRef`. An unused photo is deleted. */
export function usePhoto(cameraRef) {
  const { data, mutate, reset, isPending, isError } = useAction(async () => {
    const original = await cameraRef.current.takePictureAsync();
    try {
      return await services.documentCapture.compressPhoto(original);
    } finally {
      services.documentCapture.deleteFile(original);
    }
  });

  function discardPhoto() {
    if (data) services.documentCapture.deleteFile(data);
    reset();
  }

  return { photo: data, takePhoto: () => mutate(), discardPhoto, isPending, isError };
}
