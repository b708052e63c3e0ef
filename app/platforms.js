import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '../src/components/common/Screen';
import { ScrollBody } from '../src/components/common/ScrollBody';
import { SectionHeader } from '../src/components/common/SectionHeader';
import { LoginList } from '../src/components/platforms/LoginList';
import { PlatformCard } from '../src/components/platforms/PlatformCard';
import { PLATFORMS } from '../src/services/platforms/metaTrader';

export default function PlatformsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('platforms.title')}>
      <ScrollBody>
        <View className="flex-row gap-3">
          {Object.keys(PLATFORMS).map((platform) => (
            <PlatformCard key={platform} platform={platform} />
          ))}
        </View>
        <SectionHeader title={t('platforms.logins')} className="-mb-3" />
        <LoginList />
      </ScrollBody>
    </Screen>
  );
}
