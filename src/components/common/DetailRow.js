import { View } from 'react-native';

import { Text } from './Text';

/** A label and its value in a ListCard, as on a review step. */
export function DetailRow({ label, value, tone, numeric }) {
  return (
    <View className="min-h-12 flex-row items-center justify-between gap-3 py-2">
      <Text variant="label" weight="regular" tone="textSecondary" className="max-w-[50%]">
        {label}
      </Text>
      <Text
        variant="label"
        weight="semibold"
        tone={tone}
        numeric={numeric}
        align="end"
        className="min-w-0 flex-1"
      >
        {value}
      </Text>
    </View>
  );
}
