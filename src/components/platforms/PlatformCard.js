import { openURL } from 'expo-linking';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { showError } from '../../services/shell/feedback';
import { CARD_CLASS_NAME } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export const PLATFORMS = {
  MT4: {
    name: 'MetaTrader 4',
    appStoreId: 'id496212596',
    playStoreId: 'net.metaquotes.metatrader4',
  },
  MT5: {
    name: 'MetaTrader 5',
    appStoreId: 'id413251709',
    playStoreId: 'net.metaquotes.metatrader5',
  },
};

function getStore({ appStoreId, playStoreId }) {
  return Platform.OS === 'ios'
    ? { name: 'App Store', url: `https://apps.apple.com/app/${appStoreId}` }
    : { name: 'Google Play', url: `https://play.google.com/store/apps/details?id=${playStoreId}` };
}

/** Opens the platform's page in this phone's store. */
export function PlatformCard({ platform }) {
  const { t } = useTranslation();
  const { name } = PLATFORMS[platform];
  const store = getStore(PLATFORMS[platform]);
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
