import { StatusBar } from 'expo-status-bar';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '../common/IconButton';
import { OfflineBanner } from '../common/OfflineBanner';
import { Text } from '../common/Text';
import { Price } from '../market/Price';
import { MarkerToggle, StyleControl } from './ChartControls';

/** The landscape layout: one line of controls above `children`. */
export function FullScreenChart({ instrument, frameControl, onExit, children }) {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={{ flex: 1 }}>
      <StatusBar hidden />
      <View className="flex-row flex-wrap items-center gap-2 px-4 pt-2">
        <View className="grow items-start">
          <Text numeric role="heading" variant="label" weight="bold">
            {instrument.symbol}
          </Text>
          <Price instrument={instrument} size={14} />
        </View>
        <View className="w-80">{frameControl}</View>
        <StyleControl className="w-36" />
        <MarkerToggle />
        <IconButton icon={Minimize2} label={t('chart.exitFullScreen')} onPress={onExit} />
      </View>
      <OfflineBanner />
      {children}
    </SafeAreaView>
  );
}
