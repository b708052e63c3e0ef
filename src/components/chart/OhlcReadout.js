import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPrice } from '../../utils/market/prices';
import { Text } from '../common/Text';

export const READOUT_HEIGHT = 24;

export const OhlcReadout = memo(function OhlcReadout({ o, h, l, c, instrument }) {
  const { t } = useTranslation();
  const [open, high, low, close] = [o, h, l, c].map((price) => formatPrice(price, instrument));
  const prices = { open, high, low, close };
  return (
    <View
      accessible
      testID="ohlc"
      aria-label={t('chart.candleLabel', prices)}
      className="flex-row items-center gap-3 px-4"
      style={{ height: READOUT_HEIGHT }}
    >
      {Object.entries(prices).map(([name, price]) => (
        <View key={name} className="flex-row items-center gap-1">
          <Text variant="micro" tone="textSecondary" allowFontScaling={false}>
            {t(`chart.ohlc.${name}`)}
          </Text>
          <Text
            numeric
            variant="micro"
            weight="semibold"
            tone={c >= o ? 'positive' : 'negative'}
            allowFontScaling={false}
          >
            {price}
          </Text>
        </View>
      ))}
    </View>
  );
});
