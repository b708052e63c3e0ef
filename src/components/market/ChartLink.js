import { router } from 'expo-router';

import { useQuoteLabel } from '../../hooks/market/useQuoteLabel';
import { getChartPath } from '../../utils/market/symbols';
import { Touchable } from '../common/Touchable';

/** Opens the chart of `instrument`. A tick updates its label without re-rendering its children. */
export function ChartLink({ instrument, ...props }) {
  return (
    <Touchable
      label={useQuoteLabel(instrument)}
      onPress={() => router.push(getChartPath(instrument.symbol))}
      {...props}
    />
  );
}
