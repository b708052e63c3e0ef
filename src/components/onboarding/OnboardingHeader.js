import { View } from 'react-native';

import { Logo } from '../common/Logo';
import { Text } from '../common/Text';

export function OnboardingHeader({ title, message }) {
  return (
    <View className="items-center gap-1.5 px-2 pb-3 pt-6">
      <Logo size={56} />
      <Text role="heading" variant="title" align="center" className="mt-3">
        {title}
      </Text>
      <Text tone="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}
