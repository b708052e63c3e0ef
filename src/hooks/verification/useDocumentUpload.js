import { useMutation } from '@tanstack/react-query';
import { isCancel } from 'axios';
import { useState } from 'react';

import { ApiError } from '../services/api';
import { uploadDocument } from '../services/documentsApi';
import { services } from '../services/providedServices';
import { MAX_FILE_BYTES } from '../utils/verification';
import { refetchVerification } from './useVerification';

const isRetryable = (error) => Boolean(error) && !isCancel(error) && !error.isRefusal;

/** One slot's upload. The phone's copy of a file is kept only while the upload can be retried. */
export function useDocumentUpload(kind) {
  const [progress, setProgress] = useState(0);
  const { mutate, variables, error, isPending } = useMutation({
    mutationFn({ file, controller }) {
      if (file.size > MAX_FILE_BYTES) {
        const message = `file.size ${file.size} exceeds ${MAX_FILE_BYTES}.`;
        throw new ApiError({ reason: 'file_too_large', message, status: 413 });
      }
      return uploadDocument({ kind, file, controller, onProgress: setProgress });
    },
    onSuccess: refetchVerification,
    onSettled(document, failure, { file }) {
      if (!isRetryable(failure)) services.documentCapture.deleteFile(file);
    },
  });

  function sendFile(file) {
    setProgress(0);
    mutate({ file, controller: new AbortController() });
  }

  function start(file) {
    if (isRetryable(error)) services.documentCapture.deleteFile(variables.file);
    sendFile(file);
  }

  return {
    start,
    cancel: () => variables.controller.abort(),
    retry: isRetryable(error) ? () => sendFile(variables.file) : null,
    error: isCancel(error) ? null : error,
    fileName: variables?.file.name,
    isPending,
    progress,
  };
}
