/** The camera and the file picker. A file is `{ uri, name, mimeType, size? }` in the app's cache. */
import { Camera, CameraView } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { openSettings } from 'expo-linking';

/** About 1 to 3 MB for a photo of a page, whose small print stays legible. */
const MAX_PHOTO_SIDE = 3000;
const PHOTO_QUALITY = 0.8;

/** Resolves to false also when the request fails, so that the user is offered the file picker. */
async function requestCameraPermission() {
  const response = await Camera.requestCameraPermissionsAsync().catch(() => null);
  return response?.granted ?? false;
}

/** Resolves to null when the user cancels. */
async function pickFile() {
  const { assets } = await getDocumentAsync({
    type: ['image/jpeg', 'image/png', 'application/pdf'],
  });
  return assets?.[0] ?? null;
}

/** Resolves to a new JPEG file of at most MAX_PHOTO_SIDE pixels a side. */
async function compressPhoto({ uri, name = 'photo' }) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > MAX_PHOTO_SIDE) {
      image.release();
      context.resize(width > height ? { width: MAX_PHOTO_SIDE } : { height: MAX_PHOTO_SIDE });
      image = await context.renderAsync();
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
    return { uri: result.uri, name: `${name.replace(/\.\w+$/, '')}.jpg`, mimeType: 'image/jpeg' };
  } finally {
    image?.release();
    context.release();
  }
}

async function createFilePart({ uri, name, mimeType }) {
  return { uri, name, type: mimeType ?? 'application/octet-stream' };
}

function deleteFile({ uri }) {
  try {
    new File(uri).delete();
  } catch {
    // The file is missing or locked. It is in the cache, which the system also clears.
  }
}

/** Defers the evaluation of expo-camera from the app's start to the first render of its view. */
function LazyCameraView(props) {
  return <CameraView {...props} />;
}

export const documentCapture = {
  CameraView: LazyCameraView,
  requestCameraPermission,
  openSettings,
  pickFile,
  compressPhoto,
  createFilePart,
  deleteFile,
};
