import { Image } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '../../hooks/common/useBackHandler';
import { usePhoto } from '../../hooks/verification/useDocumentCapture';
import { services } from '../../services/providedServices';
import { Button } from '../common/Button';
import { FieldError } from '../common/Field';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { FramingGuide } from './FramingGuide';

function Shutter({ disabled, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      label={t('verification.camera.shutter')}
      disabled={disabled}
      onPress={onPress}
      className={`h-[76px] w-[76px] self-center rounded-full border-[3px] border-accent p-1 ${disabled ? 'opacity-45' : 'opacity-100'}`}
    >
      <View className="flex-1 rounded-full bg-accent" />
    </Touchable>
  );
}

function PreviewActions({ onRetake, onUse }) {
  const { t } = useTranslation();
  return (
    <View className="min-h-[76px] flex-row items-center gap-2">
      <Button
        label={t('verification.camera.retake')}
        icon={RotateCcw}
        variant="secondary"
        onPress={onRetake}
        className="flex-1"
      />
      <Button
        label={t('verification.camera.use')}
        icon={Check}
        onPress={onUse}
        className="flex-1"
      />
    </View>
  );
}

/** The full-screen camera, then the preview of its photo. `onUse` gets the photo as a file. */
export function DocumentCamera({ kind, onUse, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef(null);
  const [cameraStatus, setCameraStatus] = useState('starting');
  const { photo, takePhoto, discardPhoto, isPending, isError } = usePhoto(cameraRef);
  const { CameraView } = services.documentCapture;
  const title = t(`verification.kinds.${kind}`);

  function close() {
    discardPhoto();
    onClose();
  }
  useBackHandler(true, close);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        className="absolute inset-0 bg-background px-4"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom + 16 }}
      >
        <View className="min-h-[60px] flex-row items-center gap-2">
          <Text role="heading" variant="heading" className="flex-1">
            {title}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={close} />
        </View>
        <View className="flex-1 overflow-hidden rounded-2xl bg-black">
          <CameraView
            ref={cameraRef}
            facing="back"
            style={StyleSheet.absoluteFill}
            onCameraReady={() => setCameraStatus('ready')}
            onMountError={() => setCameraStatus('failed')}
          />
          {photo ? (
            <View className="absolute inset-0 bg-black">
              <Image
                accessible
                accessibilityLabel={t('verification.camera.preview')}
                source={{ uri: photo.uri }}
                contentFit="contain"
                cachePolicy="none"
                style={StyleSheet.absoluteFill}
              />
            </View>
          ) : (
            <FramingGuide kind={kind} />
          )}
        </View>
        <View className="gap-4 pt-4">
          {isError || cameraStatus === 'failed' ? (
            <FieldError message={t('verification.camera.failed')} />
          ) : (
            <Text tone="textSecondary" align="center" className="min-h-10">
              {photo ? t('verification.camera.previewHint') : t('verification.camera.framingHint')}
            </Text>
          )}
          {photo ? (
            <PreviewActions onRetake={discardPhoto} onUse={() => onUse(photo)} />
          ) : (
            <Shutter disabled={cameraStatus !== 'ready' || isPending} onPress={takePhoto} />
          )}
        </View>
      </View>
    </Portal>
  );
}
