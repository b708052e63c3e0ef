import { View } from 'react-native';

import { Icon } from '../common/Icon';

export function StepIcon({ step }) {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-xl bg-accentContainer">
      <Icon icon={step.icon} tone="accentText" />
    </View>
  );
}
