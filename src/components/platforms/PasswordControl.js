import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/common/useConnection';
import { useTradingPassword } from '../../hooks/platforms/useTradingPassword';
import { getErrorMessage } from '../../i18n/errors';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { CopyRow } from '../common/CopyRow';
import { FieldError } from '../common/Field';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

/** A button, and the sheet that confirms a reset. A result reopens the sheet if it was closed. */
export function PasswordControl({ account }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);
  const { password, error, isPending, resetPassword, discardPassword } = useTradingPassword(
    account.id,
  );

  function closeSheet() {
    setIsOpen(false);
    discardPassword();
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={KeyRound}
        label={t('platforms.newPassword')}
        loading={isPending && !isOpen}
        disabled={isOffline}
        onPress={() => setIsOpen(true)}
        className="flex-1"
      />
      <Sheet
        visible={isOpen || Boolean(password || error)}
        title={t('platforms.newPassword')}
        onClose={closeSheet}
      >
        {password ? (
          <>
            <ListCard>
              <CopyRow label={t('platforms.password')} value={password} />
            </ListCard>
            <Notice message={t('platforms.passwordShownOnce')} />
            <Button label={t('common.done')} onPress={closeSheet} />
          </>
        ) : (
          <>
            <Text tone="textSecondary">
              {t('platforms.passwordWarning', { login: account.login })}
            </Text>
            {error && <FieldError message={getErrorMessage(error)} />}
            {error && !error.isRefusal && <Notice message={t('platforms.passwordUnknown')} />}
            <Button
              label={t('platforms.createPassword')}
              loading={isPending}
              onPress={resetPassword}
            />
          </>
        )}
      </Sheet>
    </>
  );
}
