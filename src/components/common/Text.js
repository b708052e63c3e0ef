import { Children } from 'react';
import { Text as NativeText, Platform } from 'react-native';

import {
  FIGURE_STYLE,
  FONTS,
  LINE_HEIGHT_RATIOS,
  MAX_FIGURE_SCALE,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
} from '../../constants/typography';
import { useTheme } from '../../hooks/common/useTheme';
import { isolateLeftToRight } from '../../i18n/numbers';

// React Native mirrors `left` and `right` in a right-to-left layout.
const ALIGNMENT_CLASSES = { start: 'text-left', center: 'text-center', end: 'text-right' };

/**
 * All text. `tone` is a colour token. `numeric` sets figures and symbols tabular and
 * left-to-right. `script` overrides the current language's font.
 */
export function Text({
  variant = 'body',
  weight,
  tone = 'text',
  align = 'start',
  numeric = false,
  script,
  className = '',
  style,
  children,
  ...props
}) {
  const theme = useTheme();
  const { size, weight: variantWeight } = TEXT_VARIANTS[variant];
  const fontScript = numeric ? 'latin' : (script ?? theme.script);
  // iOS shrinks the font but not a fixed line height, and can then find no size that fits.
  const shrinksOnIos = props.adjustsFontSizeToFit && Platform.OS === 'ios';
  const textStyle = {
    ...FONTS[fontScript][weight ?? variantWeight],
    ...(numeric && FIGURE_STYLE),
    fontSize: size,
    lineHeight: shrinksOnIos ? undefined : Math.round(size * LINE_HEIGHT_RATIOS[fontScript]),
    color: theme.colors[tone],
  };

  return (
    <NativeText
      maxFontSizeMultiplier={numeric ? MAX_FIGURE_SCALE : MAX_FONT_SCALE}
      className={`${ALIGNMENT_CLASSES[align]} ${className}`}
      style={[textStyle, style]}
      {...props}
    >
      {/* Android ignores `writingDirection`, and would move a sign to the right in Arabic. */}
      {numeric && theme.isRightToLeft
        ? isolateLeftToRight(Children.toArray(children).join(''))
        : children}
    </NativeText>
  );
}
