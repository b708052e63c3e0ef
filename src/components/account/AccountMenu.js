import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { HelpRow } from '../settings/HelpRow';
import { VerificationPill } from '../verification/VerificationPill';

export function AccountMenu() {
  const { t } = useTranslation();
  const rows = [
    {
      path: '/verification',
      icon: ShieldCheck,
      title: t('verification.title'),
      trailing: <VerificationPill />,
    },
    { path: '/funds', icon: Wallet, title: t('funds.title') },
    { path: '/strategies', icon: UsersRound, title: t('strategies.title') },
    { path: '/seminars', icon: GraduationCap, title: t('seminars.title') },
    { path: '/platforms', icon: MonitorSmartphone, title: t('platforms.title') },
  ];
  return (
    <ListCard>
      {rows.map(({ path, ...row }) => (
        <ListRow key={path} {...row} onPress={() => router.push(path)} />
      ))}
      <HelpRow />
    </ListCard>
  );
}
