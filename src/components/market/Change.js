import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { memo } from 'react';
import { View } from 'react-native';

import { LEFT_TO_RIGHT } from '../../constants/typography';
import { useIsStale, useQuote } from '../../hooks/market/useQuotes';
import { formatPercent } from '../../i18n/numbers';
import { getChangeTone, NO_VALUE } from '../../utils/market/prices';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const ARROWS = { positive: ArrowUpRight, negative: ArrowDownRight, textSecondary: ArrowRight };
// Plain styles, so that a tick renders no NativeWind wrappers.
const ROW_STYLE = { flexDirection: 'row' };
const CONTENT_STYLE = { ...ROW_STYLE, ...LEFT_TO_RIGHT, alignItems: 'center', gap: 2 };

/** A percentage with its direction as an arrow and a colour; grey when `muted`. */
export const PercentChange = memo(function PercentChange({
  percent,
  muted = false,
  variant = 'caption',
}) {
  const changeTone = getChangeTone(percent);
  const tone = muted ? 'textSecondary' : changeTone;
  return (
    <View cssInterop={false} style={ROW_STYLE}>
      <View cssInterop={false} style={CONTENT_STYLE}>
        {percent !== undefined && <Icon icon={ARROWS[changeTone]} size={14} tone={tone} />}
        <Text numeric variant={variant} weight="semibold" tone={tone}>
          {percent === undefined ? NO_VALUE : formatPercent(percent)}
        </Text>
      </View>
    </View>
  );
});

/** The live change of `symbol` since the previous day's close. */
export function DayChange({ symbol, variant }) {
  const quote = useQuote(symbol);
  const isStale = useIsStale(quote);
  return (
    <PercentChange
      percent={quote && Number(quote.changePct.toFixed(2))}
      muted={isStale}
      variant={variant}
    />
  );
}
