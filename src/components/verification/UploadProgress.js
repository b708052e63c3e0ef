import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

export function UploadProgress({ fileName, progress, onCancel }) {
  const { t } = useTranslation();
  const percent = Math.round(progress * 100);
  const label =
    percent < 100 ? t('verification.uploading', { fileName }) : t('verification.checking');
  return (
    <View className="flex-row items-center gap-3">
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="flex-1 gap-2"
      >
        <View className="flex-row gap-2">
          <Text variant="secondary" numberOfLines={1} className="flex-1">
            {label}
          </Text>
          <Text variant="secondary" weight="semibold" numeric>
            {percent}%
          </Text>
        </View>
        <View className="h-1.5 flex-row overflow-hidden rounded-full bg-border">
          <View className="rounded-full bg-accent" style={{ width: `${percent}%` }} />
        </View>
      </View>
      <IconButton icon={X} label={t('verification.cancelUpload')} onPress={onCancel} />
    </View>
  );
}
