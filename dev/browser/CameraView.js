import { CameraView as ExpoCameraView } from 'expo-camera';
import { useEffect } from 'react';

/** In a browser, Expo calls `onCameraReady` before the video has a frame to capture. */
export function CameraView({ onCameraReady, ...props }) {
  useEffect(() => {
    // Media events do not bubble, so the listener uses the capture phase.
    document.addEventListener('canplaythrough', onCameraReady, { capture: true });
    return () => document.removeEventListener('canplaythrough', onCameraReady, { capture: true });
  }, [onCameraReady]);

  return <ExpoCameraView {...props} />;
}
