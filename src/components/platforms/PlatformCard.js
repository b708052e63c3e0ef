import { openURL } from 'expo-linking';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getStore, PLATFORMS } from '../../services/platforms/metaTrader';
import { showError } from '../../services/shell/feedback';
import { CARD_CLASS_NAME } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** Opens the platform's page in this phone's store. */
export function PlatformCard({ platform }) {
  const { t } = useTranslation();
  const { name } = PLATFORMS[platform];
  const store = getStore(platform);
  return (
    <Touchable
      role="link"
      label={t('platforms.download', { platform: name, store: store.name })}
      onPress={() => openURL(store.url).catch(showError)}
      className={`${CARD_CLASS_NAME} flex-1 gap-2 p-4`}
    >
      <View className="h-12 w-12 items-center justify-center rounded-xl bg-accentContainer">
        <Text numeric variant="label" weight="bold" tone="accentText" allowFontScaling={false}>
          {platform}
        </Text>
      </View>
      <Text variant="section">{name}</Text>
      <Text variant="secondary" tone="textSecondary" className="grow">
        {t(`platforms.descriptions.${platform}`)}
      </Text>
      <View className="flex-row items-center gap-1.5">
        <Icon icon={Download} size={16} tone="accentText" />
        <Text variant="secondary" weight="semibold" tone="accentText">
          {store.name}
        </Text>
      </View>
    </Touchable>
  );
}
