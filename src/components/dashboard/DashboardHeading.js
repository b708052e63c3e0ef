import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CONTROL_SCALE } from '../../constants/typography';
import { Text } from '../common/Text';
import { SessionLine } from './SessionLine';

export function DashboardHeading() {
  const { t } = useTranslation();
  return (
    <View className="flex-1">
      <Text
        role="heading"
        variant="headline"
        script="latin"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_SCALE}
      >
        {t('common.appName')}
      </Text>
      <SessionLine />
    </View>
  );
}
