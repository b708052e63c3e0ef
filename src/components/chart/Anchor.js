import { use } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CameraContext } from '../../hooks/chart/useCamera';
import { clamp } from '../../utils/common/clamp';

/**
 * A view that the UI thread keeps at the candle `offset` and at `price`; either can be left out.
 * `style` places it around that point, which stays within `minX` and `maxX`.
 */
export function Anchor({ offset, price, minX = -1e6, maxX = 1e6, style, ...props }) {
  const { view, topPrice, bottomPrice, width, height } = use(CameraContext);
  const positionStyle = useAnimatedStyle(() => {
    const { offset: edgeOffset, candleWidth } = view.get();
    const x = offset === undefined ? 0 : width - (edgeOffset - offset) * candleWidth;
    const top = topPrice.get();
    const y = price === undefined ? 0 : ((top - price) / (top - bottomPrice.get())) * height;
    return { transform: [{ translateX: clamp(x, minX, maxX) }, { translateY: y }] };
  });
  return (
    <Animated.View
      pointerEvents="none"
      style={[{ position: 'absolute', left: 0, top: 0 }, style, positionStyle]}
      {...props}
    />
  );
}
