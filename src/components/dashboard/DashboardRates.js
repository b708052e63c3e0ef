import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useInstruments } from '../../hooks/useInstruments';
import { SectionHeader } from '../common/SectionHeader';
import { MarketStatus } from '../market/MarketStatus';
import { RateStrip } from '../market/RateStrip';

export function DashboardRates() {
  const { t } = useTranslation();
  const { data: instruments = [] } = useInstruments();
  const symbols = instruments.filter(({ group }) => group === 'major').map(({ symbol }) => symbol);
  return (
    <View>
      <SectionHeader
        title={t('markets.groups.major')}
        badge={<MarketStatus symbol={symbols[0]} />}
        action={{ label: t('common.seeAll'), onPress: () => router.navigate('/markets') }}
        className="px-4"
      />
      <RateStrip symbols={symbols} />
    </View>
  );
}
