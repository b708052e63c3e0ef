import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { useQuoteLabel } from '../../hooks/market/useQuoteLabel';
import { getChartPath } from '../../utils/market/symbols';

const PRESSED_STYLE = { opacity: 0.6 };

/** Every tick renders its label, so it skips Touchable and NativeWind's wrapper. */
function QuoteButton({ instrument, detail, style, children }) {
  const label = useQuoteLabel(instrument);
  return (
    <Pressable
      cssInterop={false}
      role="button"
      aria-label={detail ? `${label}, ${detail}` : label}
      onPress={() => router.push(getChartPath(instrument.symbol))}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
    >
      {children}
    </Pressable>
  );
}

/**
 * Opens the chart of `instrument`. A screen reader reads its quote and then `detail`. `style`
 * positions the link in its parent, and `className` lays out its children.
 */
export function ChartLink({ className, children, ...props }) {
  return (
    <QuoteButton {...props}>
      <View className={className}>{children}</View>
    </QuoteButton>
  );
}
