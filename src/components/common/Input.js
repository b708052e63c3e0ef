import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, useContext } from 'react';
import { TextInput } from 'react-native';

import { FIGURE_STYLE, FONTS, MAX_FONT_SCALE, TEXT_VARIANTS } from '../../constants/typography';
import { useTheme } from '../../hooks/common/useTheme';

/** True inside a Sheet, which stays above the keyboard only with its own kind of input. */
export const InsideSheetContext = createContext(false);

/** A bare text input in the theme's font and colours. */
export function Input({ variant = 'body', numeric = false, centered = false, ...props }) {
  const { colors, scheme, script, isRightToLeft } = useTheme();
  const NativeInput = useContext(InsideSheetContext) ? BottomSheetTextInput : TextInput;
  const { size, weight } = TEXT_VARIANTS[variant];
  // Unlike Text, TextInput does not mirror `textAlign`.
  const startAlignment = isRightToLeft ? 'right' : 'left';

  return (
    <NativeInput
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={{
        ...FONTS[numeric ? 'latin' : script][weight],
        ...(numeric && FIGURE_STYLE),
        flex: 1,
        minWidth: 0,
        paddingVertical: 12,
        paddingHorizontal: 0,
        fontSize: size,
        color: colors.text,
        textAlign: centered ? 'center' : startAlignment,
      }}
      {...props}
    />
  );
}
