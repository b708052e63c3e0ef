import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline } from '../../hooks/common/useConnection';
import { AccountHeading } from '../account/AccountCard';
import { CloseAccountDialog } from '../account/CloseAccountDialog';
import { ListCard } from '../common/Card';
import { CopyRow } from '../common/CopyRow';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { OpenPlatformButton } from './OpenPlatformButton';
import { PasswordControl } from './PasswordControl';

function AccountActions({ account }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isClosing, setIsClosing] = useState(false);
  return (
    <View className="gap-2 py-3">
      <OpenPlatformButton account={account} />
      <View className="flex-row items-center gap-2">
        <PasswordControl account={account} />
        <IconButton
          icon={Trash2}
          tone="textSecondary"
          label={t('platforms.closeAccount')}
          disabled={isOffline}
          onPress={() => setIsClosing(true)}
        />
      </View>
      {isClosing && <CloseAccountDialog account={account} onClose={() => setIsClosing(false)} />}
    </View>
  );
}

/** The server and login of `account` for MetaTrader. A pending account has neither yet. */
export function LoginCard({ account }) {
  const { t } = useTranslation();
  const heading = (
    <View className="py-3">
      <AccountHeading account={account} />
    </View>
  );
  if (account.status === 'pending') {
    return (
      <ListCard>
        {heading}
        <Text variant="secondary" tone="textSecondary" className="py-3">
          {t('accounts.pendingMessage')}
        </Text>
      </ListCard>
    );
  }
  return (
    <ListCard>
      {heading}
      <CopyRow label={t('platforms.server')} value={account.server} />
      <CopyRow label={t('platforms.login')} value={account.login} />
      <AccountActions account={account} />
    </ListCard>
  );
}
