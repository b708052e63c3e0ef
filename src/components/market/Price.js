import { memo } from 'react';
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
const BOX_STYLE = { borderRadius: 10, paddingVertical: 7, alignSelf: 'stretch' };

/** Memoized, so a tick renders only the digits that it changes. */
const Digits = memo(function Digits({ text, size, weight, color, rise = 0 }) {
  return (
    <Text
      cssInterop={false}
      maxFontSizeMultiplier={MAX_FIGURE_SCALE}
      style={{ ...FONTS.latin[weight], ...FIGURE_STYLE, fontSize: size, color, top: -rise }}
    >
      {text}
    </Text>
  );
});

/**
 * The live bid or ask, with its pip digits large and its fractional pip raised. A tick tints it.
 * `size` is the font size of the leading digits; `boxed` puts it on an inset background.
 * Its views have no class names and skip NativeWind's wrappers, which every tick would render.
 */
export function Price({ instrument, side = 'bid', size = 13, boxed = false }) {
  const { colors } = useTheme();
  const quote = useQuote(instrument.symbol);
  const price = quote?.[side];
  const tickTone = useTickTone(instrument.symbol, price);
  const color = useIsStale(quote) || !quote ? colors.textSecondary : colors[tickTone ?? 'text'];
  const { leading, pips, fraction } = quote
    ? splitPrice(price, instrument)
    : { leading: '', pips: NO_VALUE, fraction: '' };
  const boxStyle = boxed && {
    ...BOX_STYLE,
    backgroundColor: colors[tickTone ? `${tickTone}Container` : 'inset'],
    borderWidth: 1,
    borderColor: colors.insetBorder,
  };

  return (
    <View
      cssInterop={false}
      accessible
      aria-label={quote && formatPrice(price, instrument)}
      testID={`${side}:${instrument.symbol}`}
      style={{ ...ROW_STYLE, ...boxStyle }}
    >
      <Digits text={leading} size={size} weight="medium" color={color} />
      <Digits text={pips} size={Math.round(size * 1.34)} weight="bold" color={color} />
      <Digits
        text={fraction}
        size={Math.round(size * 0.82)}
        weight="bold"
        color={color}
        rise={size * 0.36}
      />
    </View>
  );
}
