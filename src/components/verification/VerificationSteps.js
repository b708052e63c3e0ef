import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { refetchVerification } from '../../services/cache/verificationCache';
import {
  DOCUMENT_KINDS,
  findDocument,
  getOverallStatus,
  listSteps,
} from '../../utils/verification/verification';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { ScrollBody } from '../common/ScrollBody';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { DocumentCard } from './DocumentCard';
import { StepCard, StepNote } from './StepCard';
import { VerificationStepper } from './VerificationStepper';

export function VerificationSkeleton() {
  return (
    <Skeleton className="gap-3 px-4">
      <SkeletonBlock className="h-7 w-3/4" />
      <SkeletonBlock className="mb-6 h-1.5" />
      <SkeletonBlock className="h-44" />
      <SkeletonBlock className="h-44" />
    </Skeleton>
  );
}

function ProfileCard() {
  const { t } = useTranslation();
  return (
    <StepCard icon={UserRound} title={t('verification.profileTitle')}>
      <StepNote>{t('verification.profileMessage')}</StepNote>
      <Button label={t('verification.completeProfile')} onPress={() => router.push('/profile')} />
    </StepCard>
  );
}

export function VerificationSteps({ profile, documents }) {
  const { t } = useTranslation();
  const steps = listSteps(profile, documents);
  const footer = getOverallStatus(steps) === 'approved' && (
    <Button
      label={t('verification.openLiveAccount')}
      onPress={() => router.dismissTo('/open-account?type=live')}
    />
  );

  return (
    <ScrollBody footer={footer} onRefresh={refetchVerification}>
      <VerificationStepper steps={steps} />
      {!profile.complete && <ProfileCard />}
      {DOCUMENT_KINDS.map((kind) => (
        <DocumentCard
          key={kind}
          kind={kind}
          document={findDocument(documents, kind)}
          isProfileComplete={profile.complete}
        />
      ))}
      <Notice tint="neutral" icon={Lock} message={t('verification.privacy')} />
    </ScrollBody>
  );
}
