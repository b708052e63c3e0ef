import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUser from 'lucide-react-native/icons/circle-user';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { INSET_CLASS_NAME } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

function Tile({ path, icon, label, className }) {
  return (
    <Touchable
      label={label}
      onPress={() => router.navigate(path)}
      className={`items-center gap-1 px-0.5 ${className}`}
    >
      <View className={`${INSET_CLASS_NAME} h-11 w-11 items-center justify-center rounded-xl`}>
        <Icon icon={icon} tone="accentText" />
      </View>
      <Text variant="micro" weight="semibold" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** One row, or two rows of equal columns once the labels have made the second half wrap. */
function TileGrid({ tiles }) {
  const [isWrapped, setIsWrapped] = useState(false);
  return [tiles.slice(0, 3), tiles.slice(3)].map((half) => (
    <View
      key={half[0].path}
      onLayout={({ nativeEvent }) => nativeEvent.layout.y > 0 && setIsWrapped(true)}
      className={`grow flex-row ${isWrapped ? 'basis-full' : 'basis-auto'}`}
    >
      {half.map((tile) => (
        <Tile key={tile.path} {...tile} className={isWrapped ? 'flex-1' : 'grow'} />
      ))}
    </View>
  ));
}

export function QuickAccess() {
  const { t, i18n } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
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
      className="mt-1 flex-row flex-wrap gap-y-2 px-3"
    >
      <TileGrid key={`${i18n.language} ${width} ${fontScale}`} tiles={tiles} />
    </View>
  );
}
