import { useMemo } from 'react';
import { Text, View } from 'react-native';

import { FIGURE_STYLE, FONTS, LEFT_TO_RIGHT, MAX_FIGURE_SCALE } from '../../constants/typography';
import { useTheme } from '../../hooks/common/useTheme';
import { useIsStale, useQuote } from '../../hooks/market/useQuotes';
import { useTickTone } from '../../hooks/market/useTickTone';
import { formatPrice, NO_VALUE, splitPrice } from '../../utils/market/prices';

const ROW_STYLE = {
  ...LEFT_TO_RIGHT,
  flexDirection: 'row',
  alignItems: 'baseline',
  justifyContent: 'center',
};
const BOX_STYLE = { borderRadius: 9, borderWidth: 1, paddingVertical: 3, alignSelf: 'stretch' };

/** Returns the same element until an argument changes, so React skips unchanged digits. */
function useDigits(text, { size, weight, color, rise = 0 }) {
  return useMemo(
    () => (
      <Text
        cssInterop={false}
        maxFontSizeMultiplier={MAX_FIGURE_SCALE}
        style={{ ...FONTS.latin[weight], ...FIGURE_STYLE, fontSize: size, color, top: -rise }}
      >
        {text}
      </Text>
    ),
    [text, size, weight, color, rise],
  );
}

/**
 * The live bid or ask, with its pip digits large and its fractional pip raised. A tick tints it.
 * `size` is the font size of the leading digits; `boxed` puts it in a box, which takes the tint.
 * Its views have no class names and skip NativeWind's wrappers, which every tick would render.
 */
export function Price({ instrument, side = 'bid', size = 13, boxed = false }) {
  const { colors } = useTheme();
  const quote = useQuote(instrument.symbol);
  const price = quote?.[side];
  const tickTone = useTickTone(instrument.symbol, price);
  const liveTone = (!boxed && tickTone) || 'text';
  const color = colors[useIsStale(quote) || !quote ? 'textSecondary' : liveTone];
  const { leading, pips, fraction } = quote
    ? splitPrice(price, instrument)
    : { leading: '', pips: NO_VALUE, fraction: '' };
  const boxStyle = boxed && {
    ...BOX_STYLE,
    backgroundColor: colors[tickTone ? `${tickTone}Container` : 'inset'],
    borderColor: colors[tickTone ? `${tickTone}Container` : 'insetBorder'],
  };
  const leadingDigits = useDigits(leading, { size, weight: 'medium', color });
  const pipDigits = useDigits(pips, { size: Math.round(size * 1.34), weight: 'bold', color });
  const fractionDigit = useDigits(fraction, {
    size: Math.round(size * 0.82),
    weight: 'bold',
    color,
    rise: size * 0.36,
  });

  return (
    <View
      cssInterop={false}
      accessible
      aria-label={quote && formatPrice(price, instrument)}
      testID={`${side}:${instrument.symbol}`}
      style={{ ...ROW_STYLE, ...boxStyle }}
    >
      {leadingDigits}
      {pipDigits}
      {fractionDigit}
    </View>
  );
}
