import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline } from '../../hooks/common/useConnection';
import { useDocumentCapture } from '../../hooks/verification/useDocumentCapture';
import { getErrorMessage } from '../../i18n/errors';
import { Button } from '../common/Button';
import { FieldError } from '../common/Field';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { DocumentCamera } from './DocumentCamera';

/** Shows Take photo, Attach file and the last error. `isSecondary` removes the accent. */
export function UploadControls({ kind, upload, isSecondary }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const capture = useDocumentCapture(upload.start);
  const getVariant = (isPreferred) => (isPreferred && !isSecondary ? 'primary' : 'secondary');
  const retryAction = { label: t('common.retry'), onPress: upload.retry };

  return (
    <>
      {upload.error && (
        <Notice
          tint="negative"
          icon={CircleAlert}
          message={getErrorMessage(upload.error)}
          action={upload.retry && !isOffline && retryAction}
        />
      )}
      {capture.hasPickingFailed && <FieldError message={t('verification.pickingFailed')} />}
      {capture.isCameraDenied && (
        <Notice
          icon={CameraOff}
          message={t('verification.camera.denied')}
          action={{ label: t('common.openSettings'), onPress: capture.openSettings }}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('verification.takePhoto')}
          icon={Camera}
          variant={getVariant(!capture.isCameraDenied)}
          disabled={isOffline}
          onPress={capture.openCamera}
          className="min-w-[45%] grow"
        />
        <Button
          label={t('verification.attachFile')}
          icon={Paperclip}
          variant={getVariant(capture.isCameraDenied)}
          disabled={isOffline}
          loading={capture.isPicking}
          onPress={capture.pickFile}
          className="min-w-[45%] grow"
        />
      </View>
      <Text variant="caption" tone="textSecondary">
        {isOffline ? t('connection.needsConnection') : t('verification.allowedFiles')}
      </Text>
      {capture.isCameraOpen && (
        <DocumentCamera kind={kind} onUse={capture.acceptFile} onClose={capture.closeCamera} />
      )}
    </>
  );
}
