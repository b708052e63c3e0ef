import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTradingDays } from '../../hooks/chart/useTradingDays';
import { useQuote } from '../../hooks/market/useQuotes';
import { formatSigned, isolateLeftToRight } from '../../i18n/numbers';
import { listPipPresets } from '../../utils/alerts/pipPresets';
import { Chip } from '../common/Chip';

/** Levels at round distances from the live bid, and at the day's low and high. */
export function LevelPresets({ instrument, onSelect }) {
  const { t } = useTranslation();
  const quote = useQuote(instrument.symbol);
  const { today } = useTradingDays(instrument.symbol);
  const pipPresets = (quote ? listPipPresets(quote.bid, instrument) : []).map((pips) => ({
    label: t('releases.pips', { pips: isolateLeftToRight(formatSigned(pips, 0)) }),
    price: quote.bid + pips * Number(instrument.pipSize),
  }));
  const dayPresets = [
    { label: t('chart.dayLow'), price: today?.l },
    { label: t('chart.dayHigh'), price: today?.h },
  ].filter(({ price }) => price);
  const [farBelow, below, above, farAbove] = pipPresets;
  const rows = [
    [above, farAbove, dayPresets[1]],
    [below, farBelow, dayPresets[0]],
  ];

  return (
    <View>
      {rows.map((presets, rowIndex) => (
        <View key={rowIndex} className="flex-row flex-wrap justify-center gap-x-2">
          {presets.filter(Boolean).map(({ label, price }) => (
            <Chip key={label} role="button" label={label} onPress={() => onSelect(price)} />
          ))}
        </View>
      ))}
    </View>
  );
}
