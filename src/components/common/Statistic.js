import { View } from 'react-native';

import { Text } from './Text';

/** A small label above its value. Place several in a wrapping row, so that none is cut off. */
export function Statistic({ label, value, tone, variant = 'body', numeric = true }) {
  return (
    <View accessible>
      <Text variant="caption" tone="textSecondary">
        {label}
      </Text>
      <Text numeric={numeric} variant={variant} weight="bold" tone={tone}>
        {value}
      </Text>
    </View>
  );
}
