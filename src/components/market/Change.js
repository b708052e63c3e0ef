import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { memo } from 'react';
import { View } from 'react-native';

import { LEFT_TO_RIGHT, MAX_CONTROL_SCALE } from '../../constants/typography';
import { useIsStale, useQuote } from '../../hooks/market/useQuotes';
import { formatPercent, formatSigned } from '../../i18n/numbers';
import { getChangeTone, getDayPips, NO_VALUE } from '../../utils/market/prices';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const ARROWS = { positive: ArrowUpRight, negative: ArrowDownRight, textSecondary: ArrowRight };
const MAX_FRACTIONAL_PIPS = 100;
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

function LiveChangeAndPips({ instrument }) {
  const quote = useQuote(instrument.symbol);
  const isStale = useIsStale(quote);
  if (!quote) return null;
  const changeTone = getChangeTone(Number(quote.changePct.toFixed(2)));
  const tone = isStale ? 'textSecondary' : changeTone;
  const pips = getDayPips(quote, instrument);
  const pipDecimals = Math.abs(pips) < MAX_FRACTIONAL_PIPS ? 1 : 0;
  return (
    <>
      <Icon icon={ARROWS[changeTone]} size={12} tone={tone} />
      <Text
        numeric
        variant="micro"
        weight="semibold"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_SCALE}
      >
        {`${formatPercent(quote.changePct)} · ${formatSigned(pips, pipDecimals)}`}
      </Text>
    </>
  );
}

/** The live change of `instrument` since the previous day's close, in percent and in pips. */
export function DayChangeWithPips({ instrument }) {
  return (
    <View style={CONTENT_STYLE}>
      <LiveChangeAndPips instrument={instrument} />
    </View>
  );
}
