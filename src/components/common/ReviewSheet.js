import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline } from '../../hooks/common/useConnection';
import { getErrorMessage } from '../../i18n/errors';
import { formatAmount } from '../../i18n/numbers';
import { Button } from './Button';
import { ListCard } from './Card';
import { FieldError } from './Field';
import { Figure } from './Figure';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** The last step before money moves. `children` are DetailRows; `mutation` is a useSubmission. */
export function ReviewSheet({
  title,
  amount,
  currency,
  note,
  confirmLabel,
  mutation,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { error, isPending, isBlocked } = mutation;
  const isUnsettled = isBlocked && !isPending;

  // The form beneath shows the SubmissionNotice.
  useEffect(() => {
    if (isUnsettled) onClose();
  }, [isUnsettled, onClose]);

  return (
    <Sheet visible title={title} onClose={onClose}>
      <View className="items-center">
        <Figure value={formatAmount(amount)} unit={currency} />
      </View>
      <ListCard>{children}</ListCard>
      <Text variant="secondary" tone="textSecondary">
        {note}
      </Text>
      {error && <FieldError message={getErrorMessage(error)} />}
      <Button
        label={error && !error.isRefusal ? t('common.retry') : confirmLabel}
        loading={isPending}
        disabled={isOffline}
        onPress={onConfirm}
      />
    </Sheet>
  );
}
