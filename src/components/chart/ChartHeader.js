import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CONTROL_SCALE } from '../../constants/typography';
import { formatDate } from '../../i18n/dates';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { DayChange } from '../market/Change';
import { InstrumentIcon } from '../market/InstrumentIcon';
import { Price } from '../market/Price';
import { Spread } from '../market/Spread';

/** The pair, as the button that changes it, with its live price, or with the date of `focusTime`. */
export function ChartHeader({ instrument, focusTime, onChangePair }) {
  const { t } = useTranslation();
  const { symbol } = instrument;
  return (
    <View className="flex-1 flex-row items-center justify-between gap-2">
      <Touchable
        label={`${symbol}, ${t('chart.changePair')}`}
        onPress={onChangePair}
        className="min-h-11 shrink flex-row items-center gap-2"
      >
        <InstrumentIcon symbol={symbol} size={30} />
        <View className="shrink items-start">
          <View className="flex-row items-center gap-1">
            <Text
              numeric
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={MAX_CONTROL_SCALE}
            >
              {symbol}
            </Text>
            <Icon icon={ChevronDown} size={16} />
          </View>
          {focusTime ? (
            <Text variant="micro" tone="textSecondary" numberOfLines={1}>
              {formatDate(focusTime, 'fullTime')}
            </Text>
          ) : (
            <Spread instrument={instrument} />
          )}
        </View>
      </Touchable>
      {!focusTime && (
        <View className="items-end">
          <Price instrument={instrument} size={17} />
          <DayChange symbol={symbol} variant="micro" />
        </View>
      )}
    </View>
  );
}
