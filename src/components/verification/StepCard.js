import { View } from 'react-native';

import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export function StepCard({ icon, title, trailing, children }) {
  return (
    <Card role="group" aria-label={title} className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <View className="h-10 w-10 items-center justify-center rounded-xl bg-accentContainer">
          <Icon icon={icon} tone="accentText" />
        </View>
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1">
          <Text role="heading" variant="section" className="shrink">
            {title}
          </Text>
          {trailing}
        </View>
      </View>
      {children}
    </Card>
  );
}

export function StepNote({ children }) {
  return (
    <Text variant="secondary" tone="textSecondary">
      {children}
    </Text>
  );
}
