import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showSuccess } from '../../services/shell/feedback';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** A row of a ListCard whose value can be copied. */
export function CopyRow({ label, value, tone }) {
  const { t } = useTranslation();

  async function copyValue() {
    await setStringAsync(value);
    showSuccess(t('common.copied'));
  }

  return (
    <View className="flex-row items-center gap-2 py-2">
      <View accessible className="flex-1">
        <Text variant="caption" tone="textSecondary">
          {label}
        </Text>
        <Text numeric variant="label" weight="semibold" tone={tone}>
          {value}
        </Text>
      </View>
      <IconButton
        plain
        icon={Copy}
        size={18}
        tone="accentText"
        label={t('common.copy', { label })}
        onPress={copyValue}
        className="-me-3"
      />
    </View>
  );
}
