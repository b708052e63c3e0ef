/** @typedef {import('./types').components['schemas']} Schemas */
import { services } from '../providedServices';
import { api, ApiError, REQUEST_TIMEOUT_MS } from './client';

/** @returns {Promise<Schemas['Document'][]>} */
export const fetchDocuments = async () => (await api.get('/documents')).items;

/** @returns {Promise<Schemas['Document']>} */
export const submitDocument = (documentId) => api.post(`/documents/${documentId}/submit`);

/**
 * Uploads `file` for as long as it makes progress; `onProgress` gets the fraction sent. Aborting
 * `controller` cancels the request.
 * @returns {Promise<Schemas['Document']>}
 */
export async function uploadDocument({ kind, file, controller, onProgress }) {
  const form = new FormData();
  form.append('kind', kind);
  form.append('file', await services.documentCapture.createFilePart(file));

  let timer;
  let hasStalled = false;
  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(() => {
      hasStalled = true;
      controller.abort();
    }, REQUEST_TIMEOUT_MS);
  }

  restartTimer();
  try {
    return await api.post('/documents', form, {
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: controller.signal,
      onHold: () => clearTimeout(timer),
      onUploadProgress({ progress = 0 }) {
        restartTimer();
        onProgress(progress);
      },
    });
  } catch (error) {
    if (!hasStalled) throw error;
    throw new ApiError({ reason: 'timeout', message: `No progress for ${REQUEST_TIMEOUT_MS} ms.` });
  } finally {
    clearTimeout(timer);
  }
}
