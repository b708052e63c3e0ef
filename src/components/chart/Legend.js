import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPrice, NO_VALUE } from '../../utils/market/prices';
import { ChartText } from './ChartText';

const ROW_HEIGHT = 17;
const ROW_STYLE = { flexDirection: 'row', alignItems: 'center', height: ROW_HEIGHT, gap: 4 };
const VALUE_STYLE = { marginRight: 5 };

function listRows(overlays) {
  return [
    overlays.filter(({ kind }) => kind !== 'bollinger'),
    overlays.filter(({ kind }) => kind === 'bollinger'),
  ].filter((row) => row.length > 0);
}

export function getLegendHeight(overlays) {
  return (1 + listRows(overlays).length) * ROW_HEIGHT;
}

/** An indicator's name and its values at the candle `index`. */
export function IndicatorReadout({ indicator, series, index, digits }) {
  const values = indicator.getValues(series, index);
  const text = values?.map((value) => value.toFixed(digits)).join('  ') ?? NO_VALUE;
  return (
    <ChartText
      numeric
      testID={`indicator:${indicator.id}`}
      tone={indicator.tone}
      style={VALUE_STYLE}
    >
      {`${indicator.name}  ${text}`}
    </ChartText>
  );
}

/** The prices of `candle` and the values of `overlays` there, over the top of the plot. */
export function Legend({ candle, overlays, series, instrument }) {
  const { t } = useTranslation();
  const { o, h, l, c, index } = candle;
  const [open, high, low, close] = [o, h, l, c].map((price) => formatPrice(price, instrument));
  const prices = { open, high, low, close };
  const tone = c >= o ? 'positive' : 'negative';
  return (
    <View
      cssInterop={false}
      pointerEvents="none"
      style={{ position: 'absolute', left: 16, top: 0 }}
    >
      <View
        cssInterop={false}
        accessible
        testID="ohlc"
        aria-label={t('chart.candleLabel', prices)}
        style={ROW_STYLE}
      >
        {Object.entries(prices).flatMap(([name, price]) => [
          <ChartText key={name}>{t(`chart.ohlc.${name}`)}</ChartText>,
          <ChartText key={`${name}Price`} numeric tone={tone} style={VALUE_STYLE}>
            {price}
          </ChartText>,
        ])}
      </View>
      {listRows(overlays).map((row) => (
        <View key={row[0].id} cssInterop={false} style={ROW_STYLE}>
          {row.map((indicator) => (
            <IndicatorReadout
              key={indicator.id}
              indicator={indicator}
              series={series}
              index={index}
              digits={instrument.digits}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
