import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { useTheme } from '../../hooks/common/useTheme';
import { Button } from './Button';
import { FieldError } from './Field';
import { Text } from './Text';

export function ConfirmDialog({
  visible,
  title,
  message,
  error,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);
  if (!visible) return null;

  return (
    <Portal>
      <Dialog
        visible
        onDismiss={onCancel}
        style={{ backgroundColor: colors.card, borderRadius: 20 }}
      >
        <Dialog.Content>
          <View role="alertdialog" className="gap-2">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text tone="textSecondary">{message}</Text>
            {Boolean(error) && <FieldError message={error} />}
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              loading={loading}
              onPress={onConfirm}
              className="mt-3"
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={onCancel}
            />
          </View>
        </Dialog.Content>
      </Dialog>
    </Portal>
  );
}
