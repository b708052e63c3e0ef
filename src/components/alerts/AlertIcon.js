import { View } from 'react-native';

import { Icon } from '../common/Icon';

/** The leading disc of a row that has no flag. */
export function AlertIcon({ icon }) {
  return (
    <View className="h-[34px] w-[34px] items-center justify-center rounded-full bg-accentContainer">
      <Icon icon={icon} size={18} tone="accentText" />
    </View>
  );
}
