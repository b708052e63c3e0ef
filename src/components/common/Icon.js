import { memo } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/common/useTheme';

const MIRRORED = { transform: [{ scaleX: -1 }] };

/** A decorative lucide icon. A `directional` one, such as a chevron, mirrors in Arabic. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  tone = 'text',
  filled = false,
  directional = false,
}) {
  const { colors, isRightToLeft } = useTheme();
  return (
    <View aria-hidden style={directional && isRightToLeft ? MIRRORED : undefined}>
      <Glyph size={size} color={colors[tone]} fill={filled ? colors[tone] : 'none'} />
    </View>
  );
});
