import Briefcase from 'lucide-react-native/icons/briefcase';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../common/QueryBoundary';
import { SignInGate } from '../common/SignInGate';

/** The signed-out, loading and error states of both portfolio screens. */
export function PortfolioGate({ query, children }) {
  const { t } = useTranslation();
  return (
    <SignInGate
      icon={Briefcase}
      title={t('portfolios.signInTitle')}
      message={t('portfolios.signInMessage')}
    >
      <QueryBoundary query={query} errorTitle={t('portfolios.loadError')}>
        {children}
      </QueryBoundary>
    </SignInGate>
  );
}
