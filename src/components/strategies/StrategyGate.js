import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../common/QueryBoundary';
import { SignInGate } from '../common/SignInGate';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';

const skeleton = (
  <Skeleton className="gap-3 px-4">
    <SkeletonBlock className="h-12 w-3/5" />
    <SkeletonBlock className="h-80" />
    <SkeletonBlock className="h-48" />
  </Skeleton>
);

export function StrategySignInGate({ children }) {
  const { t } = useTranslation();
  return (
    <SignInGate
      icon={UsersRound}
      title={t('strategies.guestTitle')}
      message={t('strategies.guestMessage')}
    >
      {children}
    </SignInGate>
  );
}

/** The signed-out, loading and error states of a screen of one strategy. */
export function StrategyGate({ query, children }) {
  const { t } = useTranslation();
  return (
    <StrategySignInGate>
      <QueryBoundary query={query} errorTitle={t('strategies.detailError')} skeleton={skeleton}>
        {children}
      </QueryBoundary>
    </StrategySignInGate>
  );
}
