import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { useAccounts } from '../../hooks/account/useAccounts';
import { EmptyState } from '../common/EmptyState';
import { ExpandableList } from '../common/ExpandableList';
import { QueryBoundary } from '../common/QueryBoundary';
import { SignInGate } from '../common/SignInGate';
import { ListSkeleton } from '../common/Skeleton';
import { LoginCard } from './LoginCard';

const PAGE_SIZE = 4;

const renderCard = (account) => <LoginCard key={account.id} account={account} />;

export function LoginList() {
  const { t } = useTranslation();
  const query = useAccounts();

  function renderLogins(accounts) {
    const openAccounts = accounts.filter(({ status }) => status !== 'closed');
    if (openAccounts.length > 0)
      return <ExpandableList items={openAccounts} pageSize={PAGE_SIZE} renderItem={renderCard} />;
    const action = {
      icon: Plus,
      label: t('accounts.openDemo'),
      onPress: () => router.push('/open-account?type=demo'),
    };
    return (
      <EmptyState
        compact
        icon={KeyRound}
        title={t('platforms.emptyTitle')}
        message={t('platforms.emptyMessage')}
        action={action}
      />
    );
  }

  return (
    <SignInGate
      compact
      icon={KeyRound}
      title={t('accounts.guestTitle')}
      message={t('platforms.guestMessage')}
    >
      <QueryBoundary
        compact
        query={query}
        errorTitle={t('accounts.loadError')}
        skeleton={<ListSkeleton rowCount={2} />}
      >
        {renderLogins}
      </QueryBoundary>
    </SignInGate>
  );
}
