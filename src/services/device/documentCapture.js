/** The camera and the file picker. A file is `{ uri, name, mimeType, size? }` in the app's cache. */
import { Camera, CameraView } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { openSettings } from 'expo-linking';

/** About 1 to 3 MB for a photo of a page, whose small print stays legible. */
const MAX_PHOTO_SIDE = 3000;
const PHOTO_QUALITY = 0.8;

async function requestCameraPermission() {
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

/** Resolves to null when the user cancels. */
async function pickFile() {
  const { assets } = await getDocumentAsync({
    type: ['image/jpeg', 'image/png', 'application/pdf'],
  });
  return assets?.[0] ?? null;
}

async function compressPhoto({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_SIDE) {
    context.resize(width > height ? { width: MAX_PHOTO_SIDE } : { height: MAX_PHOTO_SIDE });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
  image.release();
  context.release();
  return { uri: result.uri, name: 'photo.jpg', mimeType: 'image/jpeg' };
}

async function createFilePart({ uri, name, mimeType }) {
  return { uri, name, type: mimeType ?? 'application/octet-stream' };
}

function deleteFile({ uri }) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export const documentCapture = {
  CameraView,
  requestCameraPermission,
  openSettings,
  pickFile,
  compressPhoto,
  createFilePart,
  deleteFile,
};
