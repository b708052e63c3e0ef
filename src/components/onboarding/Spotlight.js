import { useWindowDimensions, View } from 'react-native';
import Svg, { Mask, Rect } from 'react-native-svg';

import { useTheme } from '../../hooks/common/useTheme';

const WINDOW_MARGIN = 4;
const CORNER_RADIUS = 16;

function padWithinWindow({ x, y, width, height, padding }, windowSize) {
  const left = Math.max(x - padding, WINDOW_MARGIN);
  const right = Math.min(x + width + padding, windowSize.width - WINDOW_MARGIN);
  const bottom = Math.min(y + height + padding, windowSize.height - WINDOW_MARGIN);
  const top = y - padding;
  return { x: left, y: top, width: right - left, height: bottom - top, rx: CORNER_RADIUS };
}

/** Dims the window except for `bounds`, the rectangles by target name. SVG does not mirror in Arabic. */
export function Spotlight({ bounds }) {
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const cutouts = Object.keys(bounds)
    .filter((name) => bounds[name]?.height > 0)
    .map((name) => ({ name, shape: padWithinWindow(bounds[name], windowSize) }));

  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Mask id="spotlight">
          <Rect width="100%" height="100%" fill={colors.white} />
          {cutouts.map(({ name, shape }) => (
            <Rect key={name} {...shape} fill={colors.black} />
          ))}
        </Mask>
        <Rect
          width="100%"
          height="100%"
          fill={colors.black}
          fillOpacity={0.62}
          mask="url(#spotlight)"
        />
        {cutouts.map(({ name, shape }) => (
          <Rect
            key={name}
            testID={`spotlight:${name}`}
            {...shape}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </View>
  );
}
