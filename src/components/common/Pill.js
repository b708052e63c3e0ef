import { View } from 'react-native';

import { MAX_CONTROL_SCALE } from '../../constants/typography';
import { Text } from './Text';

/** The background class and the text token of each kind of tinted surface. */
export const TINTS = {
  neutral: { className: 'bg-neutralContainer', tone: 'textSecondary' },
  accent: { className: 'bg-accentContainer', tone: 'accentText' },
  positive: { className: 'bg-positiveContainer', tone: 'positive' },
  negative: { className: 'bg-negativeContainer', tone: 'negative' },
};

export function Pill({ label, tint = 'neutral', numeric, className = '' }) {
  return (
    <View className={`rounded-full px-2.5 py-1 ${TINTS[tint].className} ${className}`}>
      <Text
        variant="caption"
        weight="semibold"
        tone={TINTS[tint].tone}
        numeric={numeric}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}
