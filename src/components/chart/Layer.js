import { use, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { CameraContext } from '../../hooks/chart/useCamera';
import { getLayerTransform } from '../../utils/chart/chartViewport';

const UNIT_RANGE = { topPrice: 1, bottomPrice: 0 };

/** An SVG in the plot's coordinates that also covers the geometry's overscan. */
export function Canvas({ geometry, height = geometry.height, children }) {
  const { overscan } = geometry;
  const width = geometry.width + 2 * overscan;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-overscan} 0 ${width} ${height}`}
      style={{ position: 'absolute', left: -overscan, top: 0 }}
    >
      {children}
    </Svg>
  );
}

/**
 * Shows `children`, drawn for `geometry`, where the camera is now. React maps the drawing to a
 * fixed reference and the UI thread maps that to the camera, so a redraw never has to coincide
 * with a frame of the gesture. Without `followsPrice` it only moves horizontally.
 */
export function Layer({ geometry, top = 0, height = geometry.height, followsPrice, children }) {
  const { view, topPrice, bottomPrice, width } = use(CameraContext);
  const projection = { ...geometry.projection, ...(!followsPrice && UNIT_RANGE) };
  const [reference] = useState(projection);
  const cameraStyle = useAnimatedStyle(() => {
    const { offset, candleWidth } = view.get();
    const current = {
      offset,
      candleWidth,
      topPrice: followsPrice ? topPrice.get() : reference.topPrice,
      bottomPrice: followsPrice ? bottomPrice.get() : reference.bottomPrice,
    };
    return { transform: getLayerTransform(reference, current, width, height) };
  });
  const size = { width, height };

  return (
    <View
      cssInterop={false}
      pointerEvents="none"
      style={{ ...size, position: 'absolute', left: 0, top, overflow: 'hidden' }}
    >
      <Animated.View style={[size, cameraStyle]}>
        <View
          cssInterop={false}
          style={{ ...size, transform: getLayerTransform(projection, reference, width, height) }}
        >
          {children}
        </View>
      </Animated.View>
    </View>
  );
}
