import { View } from 'react-native';

import { MAX_CONTROL_SCALE } from '../../constants/typography';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { InstrumentIcon } from '../market/InstrumentIcon';

/** The headings of a table of pairs. Each of `columns` is `{ label, className }`. */
export function PairHeadings({ title, columns }) {
  return (
    <View aria-hidden className="flex-row items-end pb-1">
      <Text variant="caption" tone="textSecondary" className="flex-1">
        {title}
      </Text>
      {columns.map(({ label, className }) => (
        <Text
          key={label}
          adjustsFontSizeToFit
          variant="caption"
          tone="textSecondary"
          align="end"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_SCALE}
          className={className}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

/** A row of a table of pairs; `children` are its cells. */
export function PairRow({ symbol, detail, isHighlighted, children, ...props }) {
  return (
    <Touchable
      className={`-mx-2 min-h-11 flex-row items-center rounded-xl px-2 ${isHighlighted ? 'bg-card' : 'bg-transparent'}`}
      {...props}
    >
      <InstrumentIcon symbol={symbol} size={24} />
      <View className="ms-2 flex-1 items-start">
        <Text numeric adjustsFontSizeToFit variant="label" weight="bold" numberOfLines={1}>
          {symbol}
        </Text>
        {Boolean(detail) && (
          <Text variant="micro" weight="regular" tone="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </Touchable>
  );
}
