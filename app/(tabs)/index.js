import { router, useIsFocused } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InboxBell } from '../../src/components/alerts/InboxBell';
import { IconButton } from '../../src/components/common/IconButton';
import { Logo } from '../../src/components/common/Logo';
import { Screen } from '../../src/components/common/Screen';
import { ScrollBody } from '../../src/components/common/ScrollBody';
import { DashboardHeading } from '../../src/components/dashboard/DashboardHeading';
import { DashboardRates } from '../../src/components/dashboard/DashboardRates';
import { QuickAccess } from '../../src/components/dashboard/QuickAccess';
import { BreakingHeadlines } from '../../src/components/news/BreakingHeadlines';
import { DashboardReleases } from '../../src/components/releases/DashboardReleases';
import { queryClient } from '../../src/services/cache/queryClient';

const Dashboard = memo(function Dashboard() {
  const { t } = useTranslation();
  const actions = (
    <>
      <InboxBell />
      <IconButton
        icon={Settings}
        label={t('settings.title')}
        onPress={() => router.push('/settings')}
      />
    </>
  );

  return (
    <Screen tab heading={<DashboardHeading />} leading={<Logo />} actions={actions}>
      <ScrollBody className="gap-1.5" onRefresh={() => queryClient.invalidateQueries()}>
        <DashboardRates />
        <DashboardReleases />
        <QuickAccess />
        <BreakingHeadlines />
      </ScrollBody>
    </Screen>
  );
});

/** Beneath a screen that a link or a notification opened, it loads nothing until it is shown. */
export default function DashboardScreen() {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return hasBeenFocused ? <Dashboard /> : <Screen tab leading={<Logo />} />;
}
