import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CONTROL_SCALE } from '../../constants/typography';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** The News tab's header buttons. */
export function NewsActions() {
  const { t } = useTranslation();
  return (
    <>
      <Touchable
        onPress={() => router.push('/stream')}
        className="min-h-11 max-w-[50%] justify-center"
      >
        <View className="min-h-9 flex-row items-center gap-2 rounded-full border border-border bg-card px-3.5">
          <View className="h-2 w-2 rounded-full bg-negative" />
          <Text
            variant="secondary"
            weight="semibold"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_SCALE}
            className="shrink"
          >
            {t('news.stream.title')}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={SlidersHorizontal}
        label={t('news.feed.title')}
        onPress={() => router.push('/feed-settings')}
      />
    </>
  );
}
