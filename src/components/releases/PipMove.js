import { useTranslation } from 'react-i18next';

import { MAX_FIGURE_SCALE } from '../../constants/typography';
import { useIsStale, useQuote } from '../../hooks/market/useQuotes';
import { formatSigned, isolateLeftToRight } from '../../i18n/numbers';
import { convertToPips, getChangeTone, NO_VALUE } from '../../utils/market/prices';
import { Text } from '../common/Text';

/** The live move of the bid from `basePrice`, in pips; a dash while either is unknown. */
export function PipMove({ instrument, basePrice, variant = 'label', hasUnit = true }) {
  const { t } = useTranslation();
  const quote = useQuote(instrument.symbol);
  const isStale = useIsStale(quote);
  const isKnown = quote !== undefined && basePrice !== undefined;
  const pips = isKnown ? Number(convertToPips(quote.bid - basePrice, instrument).toFixed(1)) : 0;
  const number = isolateLeftToRight(formatSigned(pips, 1));
  const text = hasUnit ? t('releases.pips', { pips: number }) : number;
  return (
    <Text
      testID="pipMove"
      variant={variant}
      weight="bold"
      tone={isStale ? 'textSecondary' : getChangeTone(pips)}
      maxFontSizeMultiplier={MAX_FIGURE_SCALE}
      className="shrink-0"
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {isKnown ? text : NO_VALUE}
    </Text>
  );
}
