import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSelectedAccount } from '../../hooks/account/useAccounts';
import { useRefetchOnFocus } from '../../hooks/common/useSocket';
import { selectAccount } from '../../stores/accountStore';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ExpandableList } from '../common/ExpandableList';
import { QueryBoundary } from '../common/QueryBoundary';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { AccountCard } from './AccountCard';
import { SelectedAccount } from './SelectedAccount';

const PAGE_SIZE = 4;

const skeleton = (
  <Skeleton className="gap-3">
    <SkeletonBlock className="h-44" />
    <SkeletonBlock className="h-12" />
  </Skeleton>
);

function OpenAccounts({ accounts, activeAccounts }) {
  const { t } = useTranslation();
  const [selectedAccount] = activeAccounts;
  const otherAccounts = accounts.filter(({ id }) => id !== selectedAccount?.id);
  return (
    <>
      {selectedAccount && <SelectedAccount account={selectedAccount} accounts={activeAccounts} />}
      <ExpandableList
        items={otherAccounts}
        pageSize={PAGE_SIZE}
        renderItem={(account) => (
          <AccountCard key={account.id} account={account} onSelect={selectAccount} />
        )}
      />
      {accounts.length === 0 && (
        <Card>
          <EmptyState
            compact
            icon={Wallet}
            title={t('accounts.emptyTitle')}
            message={t('accounts.emptyMessage')}
          />
        </Card>
      )}
      <View className="flex-row gap-2">
        <Button
          variant={accounts.length === 0 ? 'primary' : 'secondary'}
          icon={Plus}
          label={t('accounts.openDemo')}
          onPress={() => router.push('/open-account?type=demo')}
          className="flex-1"
        />
        <Button
          variant="secondary"
          icon={Plus}
          label={t('accounts.openLive')}
          onPress={() => router.push('/open-account?type=live')}
          className="flex-1"
        />
      </View>
    </>
  );
}

export function AccountList() {
  const { t } = useTranslation();
  const { activeAccounts, query } = useSelectedAccount();
  useRefetchOnFocus(query.refetch);
  return (
    <QueryBoundary compact query={query} errorTitle={t('accounts.loadError')} skeleton={skeleton}>
      {(accounts) => (
        <OpenAccounts
          activeAccounts={activeAccounts}
          accounts={accounts.filter(({ status }) => status !== 'closed')}
        />
      )}
    </QueryBoundary>
  );
}
