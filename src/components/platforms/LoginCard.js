import KeyRound from 'lucide-react-native/icons/key-round';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCloseAccount } from '../../hooks/account/useAccounts';
import { useIsOffline } from '../../hooks/common/useConnection';
import { getErrorMessage } from '../../i18n/errors';
import { AccountHeading } from '../account/AccountCard';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { CopyRow } from '../common/CopyRow';
import { IconButton } from '../common/IconButton';
import { PasswordSheet } from './PasswordSheet';

function CloseAccountDialog({ account, onClose }) {
  const { t } = useTranslation();
  const { error, isPending, mutate } = useCloseAccount();
  return (
    <ConfirmDialog
      visible
      destructive
      title={t('platforms.closeAccount')}
      message={t('platforms.closeWarning', { login: account.login })}
      error={error && getErrorMessage(error)}
      confirmLabel={t('platforms.closeAccount')}
      loading={isPending}
      onConfirm={() => mutate(account.id)}
      onCancel={onClose}
    />
  );
}

/** What the user types into MetaTrader to reach an active `account`. */
export function LoginCard({ account }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  return (
    <>
      <ListCard>
        <View className="py-3">
          <AccountHeading account={account} />
        </View>
        <CopyRow label={t('platforms.server')} value={account.server} />
        <CopyRow label={t('platforms.login')} value={account.login} />
        <View className="flex-row items-center gap-2 py-3">
          <Button
            variant="secondary"
            icon={KeyRound}
            label={t('platforms.newPassword')}
            disabled={isOffline}
            onPress={() => setOpenDialog('password')}
            className="flex-1"
          />
          <IconButton
            icon={Trash2}
            tone="textSecondary"
            label={t('platforms.closeAccount')}
            disabled={isOffline}
            onPress={() => setOpenDialog('close')}
          />
        </View>
      </ListCard>
      {openDialog === 'password' && <PasswordSheet account={account} onClose={closeDialog} />}
      {openDialog === 'close' && <CloseAccountDialog account={account} onClose={closeDialog} />}
    </>
  );
}
