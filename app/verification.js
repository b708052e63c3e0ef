import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../src/components/common/QueryBoundary';
import { Screen } from '../src/components/common/Screen';
import { SignInGate } from '../src/components/common/SignInGate';
import {
  VerificationSkeleton,
  VerificationSteps,
} from '../src/components/verification/VerificationSteps';
import { useVerification } from '../src/hooks/verification/useVerification';

export default function VerificationScreen() {
  const { t } = useTranslation();
  const query = useVerification();
  return (
    <Screen title={t('verification.title')}>
      <SignInGate
        icon={ShieldCheck}
        title={t('verification.guestTitle')}
        message={t('verification.guestMessage')}
      >
        <QueryBoundary
          query={query}
          errorTitle={t('verification.loadError')}
          skeleton={<VerificationSkeleton />}
        >
          {(verification) => <VerificationSteps {...verification} />}
        </QueryBoundary>
      </SignInGate>
    </Screen>
  );
}
