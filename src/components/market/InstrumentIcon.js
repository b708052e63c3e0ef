import { memo } from 'react';
import { View } from 'react-native';

import { LEFT_TO_RIGHT } from '../../constants/typography';
import { useTheme } from '../../hooks/common/useTheme';
import { Flag } from '../common/Flag';
import { Text } from '../common/Text';

const METALS = {
  XAU: { element: 'Au', token: 'gold' },
  XAG: { element: 'Ag', token: 'silver' },
  XPT: { element: 'Pt', token: 'platinum' },
  XPD: { element: 'Pd', token: 'palladium' },
};

/** A currency's flag, or a metal's coin. An ISO 4217 code starts with its country's code. */
export function CurrencyIcon({ currency, size = 24 }) {
  const { colors } = useTheme();
  const metal = METALS[currency];
  if (!metal) return <Flag country={currency.slice(0, 2)} size={size} />;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[metal.token] }}
    >
      <Text
        numeric
        variant="micro"
        weight="bold"
        tone="onAccent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.48 }}
      >
        {metal.element}
      </Text>
    </View>
  );
}

/** The base currency's icon over the quote currency's. */
export const InstrumentIcon = memo(function InstrumentIcon({ symbol, size = 34 }) {
  const [baseCurrency, quoteCurrency] = symbol.split('/');
  const iconSize = Math.round(size * 0.7);
  const offset = size - iconSize;
  return (
    <View style={[LEFT_TO_RIGHT, { width: size, height: size }]}>
      <View style={{ position: 'absolute', left: offset, top: 0 }}>
        <CurrencyIcon currency={quoteCurrency} size={iconSize} />
      </View>
      <View style={{ position: 'absolute', left: 0, top: offset }}>
        <CurrencyIcon currency={baseCurrency} size={iconSize} />
      </View>
    </View>
  );
});
