import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';

const STEPS = {
  live_balance: { icon: Wallet, path: '/funds?kind=withdrawal' },
  open_transaction: { icon: Clock, path: '/funds' },
  active_follow: { icon: Users, path: '/strategies' },
};

/** What the user has to do before deleting, each linked to the screen where it is done. */
export function BlockerList({ blockers }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice message={t('deletion.blocked', { count: blockers.length })} />
      <ListCard>
        {blockers.map((blocker) => (
          <ListRow
            key={blocker}
            icon={STEPS[blocker].icon}
            title={t(`deletion.steps.${blocker}`)}
            subtitle={t(`deletion.stepReasons.${blocker}`)}
            onPress={() => router.push(STEPS[blocker].path)}
          />
        ))}
      </ListCard>
    </>
  );
}
