import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { AccountList } from '../../src/components/account/AccountList';
import { AccountMenu } from '../../src/components/account/AccountMenu';
import { RiskWarning } from '../../src/components/account/RiskWarning';
import { IconButton } from '../../src/components/common/IconButton';
import { Screen } from '../../src/components/common/Screen';
import { ScrollBody } from '../../src/components/common/ScrollBody';
import { SignInGate } from '../../src/components/common/SignInGate';
import { TutorialTarget } from '../../src/components/onboarding/TutorialTarget';
import { refetchUserResources } from '../../src/services/cache/queryClient';

export default function AccountHubScreen() {
  const { t } = useTranslation();
  const actions = (
    <>
      <IconButton icon={User} label={t('profile.title')} onPress={() => router.push('/profile')} />
      <IconButton
        icon={Settings}
        label={t('settings.title')}
        onPress={() => router.push('/settings')}
      />
    </>
  );

  return (
    <Screen tab title={t('tabs.account')} actions={actions}>
      <ScrollBody onRefresh={() => refetchUserResources('accounts', 'profile', 'documents')}>
        <TutorialTarget name="accounts" className="gap-3">
          <SignInGate
            compact
            icon={Wallet}
            title={t('accounts.guestTitle')}
            message={t('accounts.guestMessage')}
          >
            <AccountList />
          </SignInGate>
        </TutorialTarget>
        <AccountMenu />
        <RiskWarning />
      </ScrollBody>
    </Screen>
  );
}
