import { isCancel } from 'axios';
import { useState } from 'react';

import { ApiError } from '../../services/api/client';
import { uploadDocument } from '../../services/api/documents';
import { refetchVerification } from '../../services/cache/verificationCache';
import { services } from '../../services/providedServices';
import { MAX_FILE_BYTES } from '../../utils/verification/verification';
import { useAction } from '../common/useAction';

const isRetryable = (error) => Boolean(error) && !isCancel(error) && !error.isRefusal;

/** Uploads a document of `kind`. The phone's copy of a file is kept only while the upload can be retried. */
export function useDocumentUpload(kind) {
  const [progress, setProgress] = useState(0);

  function uploadFile({ file, controller }) {
    if (file.size > MAX_FILE_BYTES) {
      const message = `file.size ${file.size} exceeds ${MAX_FILE_BYTES}.`;
      throw new ApiError({ reason: 'file_too_large', message, status: 413 });
    }
    return uploadDocument({ kind, file, controller, onProgress: setProgress });
  }

  const { mutate, variables, error, isPending } = useAction(uploadFile, {
    onSuccess: refetchVerification,
    onSettled(document, failure, { file }) {
      if (!isRetryable(failure)) services.documentCapture.deleteFile(file);
    },
  });

  function sendFile(file) {
    setProgress(0);
    mutate({ file, controller: new AbortController() });
  }

  function startUpload(file) {
    if (isRetryable(error)) services.documentCapture.deleteFile(variables.file);
    sendFile(file);
  }

  return {
    start: startUpload,
    cancel: () => variables.controller.abort(),
    retry: isRetryable(error) ? () => sendFile(variables.file) : null,
    error: isCancel(error) ? null : error,
    fileName: variables?.file.name,
    isPending,
    progress,
  };
}
