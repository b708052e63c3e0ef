import { useTranslation } from 'react-i18next';

import { useResetTradingPassword } from '../../hooks/account/useAccounts';
import { getErrorMessage } from '../../i18n/errors';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { CopyRow } from '../common/CopyRow';
import { FieldError } from '../common/Field';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

/** Asks for confirmation, then shows the new password until the sheet is unmounted. */
export function PasswordSheet({ account, onClose }) {
  const { t } = useTranslation();
  const { data, error, isPending, mutate } = useResetTradingPassword();
  return (
    <Sheet visible title={t('platforms.newPassword')} onClose={onClose}>
      {data ? (
        <>
          <ListCard>
            <CopyRow label={t('platforms.password')} value={data.password} />
          </ListCard>
          <Notice message={t('platforms.passwordShownOnce')} />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      ) : (
        <>
          <Text tone="textSecondary">
            {t('platforms.passwordWarning', { login: account.login })}
          </Text>
          {error && <FieldError message={getErrorMessage(error)} />}
          <Button
            label={t('platforms.createPassword')}
            loading={isPending}
            onPress={() => mutate(account.id)}
          />
        </>
      )}
    </Sheet>
  );
}
