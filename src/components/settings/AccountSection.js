import CircleUser from 'lucide-react-native/icons/circle-user';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../hooks/session/useSession';
import { signOut } from '../../services/session/session';
import { requireSignIn } from '../../services/session/signInPrompt';
import { showError } from '../../services/shell/feedback';
import { ListCard } from '../common/Card';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { ListRow } from '../common/ListRow';

function SignOutRow() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={LogOut}
        title={t('settings.signOut')}
        trailingIcon={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        confirmLabel={t('settings.signOut')}
        onConfirm={() => signOut().catch(showError)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export function AccountSection() {
  const { t } = useTranslation();
  const user = useUser();
  if (!user) {
    return (
      <ListCard>
        <ListRow
          icon={LogIn}
          title={t('signIn.title')}
          subtitle={t('settings.signInPrompt')}
          onPress={() => requireSignIn()}
        />
      </ListCard>
    );
  }
  return (
    <ListCard>
      <ListRow icon={CircleUser} title={t('settings.signedInAs')} subtitle={user.email} />
      <SignOutRow />
    </ListCard>
  );
}
