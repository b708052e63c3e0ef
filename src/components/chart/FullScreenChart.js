import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { OfflineBanner } from '../common/OfflineBanner';

/** The landscape layout: one row above `children`, and one row of controls below. */
export function FullScreenChart({ header, strip, frames, toolbar, children }) {
  return (
    <SafeAreaView style={{ flex: 1 }}>
      <StatusBar hidden />
      <View className="flex-row flex-wrap items-center gap-x-4 px-4 pt-1">
        <View className="min-w-[280px] flex-1 flex-row">{header}</View>
        <View className="min-w-[280px] flex-1">{strip}</View>
      </View>
      <OfflineBanner />
      {children}
      <View className="flex-row flex-wrap items-center gap-x-3 px-4 pb-1">
        <View className="min-w-[300px] flex-1">{frames}</View>
        <View className="min-w-[320px] flex-1">{toolbar}</View>
      </View>
    </SafeAreaView>
  );
}
