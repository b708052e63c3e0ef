import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../src/components/common/QueryBoundary';
import { Screen } from '../src/components/common/Screen';
import { SignInGate } from '../src/components/common/SignInGate';
import { ProfileSkeleton } from '../src/components/verification/ProfileFields';
import { ProfileForm } from '../src/components/verification/ProfileForm';
import { useVerification } from '../src/hooks/verification/useVerification';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const query = useVerification();
  return (
    <Screen title={t('profile.title')}>
      <SignInGate
        icon={UserRound}
        title={t('profile.guestTitle')}
        message={t('profile.guestMessage')}
      >
        <QueryBoundary
          query={query}
          errorTitle={t('profile.loadError')}
          skeleton={<ProfileSkeleton />}
        >
          {(verification) => <ProfileForm {...verification} />}
        </QueryBoundary>
      </SignInGate>
    </Screen>
  );
}
