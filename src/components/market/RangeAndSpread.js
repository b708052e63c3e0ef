import { View } from 'react-native';

import { LEFT_TO_RIGHT } from '../../constants/typography';
import { useDayRange } from '../../hooks/market/useDayRange';
import { useIsSpreadWide, useSpreadPips } from '../../hooks/market/useSpreads';
import { formatPips } from '../../i18n/numbers';
import { formatPrice } from '../../utils/market/prices';
import { Text } from '../common/Text';
import { Spread } from './Spread';

function RangeLimit({ instrument, limit }) {
  const range = useDayRange(instrument.symbol);
  return (
    <View className={`flex-1 ${limit === 'low' ? 'items-start' : 'items-end'}`}>
      {range && (
        <Text
          numeric
          variant="micro"
          weight="regular"
          tone="textSecondary"
          testID={`${limit}:${instrument.symbol}`}
        >
          {formatPrice(range[limit], instrument)}
        </Text>
      )}
    </View>
  );
}

function SpreadPips({ instrument }) {
  const pips = useSpreadPips(instrument);
  return (
    <Text numeric variant="micro" weight="semibold" testID={`spread:${instrument.symbol}`}>
      {formatPips(pips)}
    </Text>
  );
}

/** The live spread between the day's low and high. An unusually wide spread takes the line. */
export function RangeAndSpread({ instrument }) {
  if (useIsSpreadWide(instrument)) return <Spread instrument={instrument} />;
  return (
    <View className="flex-row px-1" style={LEFT_TO_RIGHT}>
      <RangeLimit instrument={instrument} limit="low" />
      <SpreadPips instrument={instrument} />
      <RangeLimit instrument={instrument} limit="high" />
    </View>
  );
}
