import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUser from 'lucide-react-native/icons/circle-user';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CARD_CLASS_NAME } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function QuickAccess() {
  const { t } = useTranslation();
  const tiles = [
    { path: '/calendar', icon: CalendarDays, label: t('tabs.calendar') },
    { path: '/news', icon: Newspaper, label: t('tabs.news') },
    { path: '/calculators', icon: Calculator, label: t('calculators.title') },
    { path: '/funds', icon: Wallet, label: t('funds.title') },
    { path: '/platforms', icon: MonitorSmartphone, label: t('platforms.title') },
    { path: '/account', icon: CircleUser, label: t('tabs.account') },
  ];

  return (
    <View
      role="navigation"
      aria-label={t('dashboard.quickAccess')}
      className="flex-row flex-wrap gap-2 px-4"
    >
      {tiles.map(({ path, icon, label }) => (
        <Touchable
          key={path}
          label={label}
          onPress={() => router.navigate(path)}
          className={`${CARD_CLASS_NAME} min-h-[72px] grow basis-[30%] items-center justify-center gap-1.5 p-2`}
        >
          <Icon icon={icon} size={22} tone="accentText" />
          <Text variant="caption" weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
