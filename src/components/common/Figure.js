import { View } from 'react-native';

import { LEFT_TO_RIGHT } from '../../constants/typography';
import { Text } from './Text';

/** A prominent number with its unit in secondary text, read as one phrase. */
export function Figure({ value, unit, variant = 'display', tone }) {
  return (
    <View
      accessible
      aria-label={`${value} ${unit}`}
      className="max-w-full flex-row items-baseline gap-1.5"
      style={LEFT_TO_RIGHT}
    >
      <Text
        numeric
        variant={variant}
        weight="bold"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        className="shrink"
      >
        {value}
      </Text>
      <Text
        variant={variant === 'display' ? 'body' : 'caption'}
        weight="semibold"
        tone="textSecondary"
      >
        {unit}
      </Text>
    </View>
  );
}
