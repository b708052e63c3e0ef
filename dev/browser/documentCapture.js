import { documentCapture as nativeCapture } from '../../src/services/device/documentCapture';
import { CameraView } from './CameraView';

/** Expo's picker runs in a browser; file parts, the file system and settings do not. */
export const documentCapture = {
  ...nativeCapture,
  CameraView,
  async createFilePart({ uri, name, mimeType }) {
    const response = await fetch(uri);
    return new File([await response.blob()], name, { type: mimeType });
  },
  deleteFile: ({ uri }) => URL.revokeObjectURL(uri),
  openSettings: async () => alert('A phone opens the settings of Tickwire here.'),
};
