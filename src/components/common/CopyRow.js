import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { showSuccess } from '../../services/feedback';
import { DetailRow } from './DetailRow';
import { IconButton } from './IconButton';

/** A DetailRow whose value can be copied. */
export function CopyRow({ label, value, tone }) {
  const { t } = useTranslation();

  async function copyValue() {
    await setStringAsync(value);
    showSuccess(t('common.copied'));
  }

  const button = (
    <IconButton
      plain
      icon={Copy}
      size={18}
      tone="accentText"
      label={t('common.copy', { label })}
      onPress={copyValue}
      className="-my-2 -me-3 -ms-2"
    />
  );
  return <DetailRow numeric label={label} value={value} tone={tone} trailing={button} />;
}
