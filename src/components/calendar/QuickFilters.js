import { parseISO } from 'date-fns/parseISO';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '../../hooks/common/useClock';
import { useInstruments } from '../../hooks/market/useInstruments';
import { formatDayRange, formatTimeZone } from '../../i18n/events';
import { getCurrencyName } from '../../i18n/names';
import { toggleCalendarFilterValue, updateCalendarFilter } from '../../stores/calendarFilterStore';
import { isHighOnly, listFilterCurrencies } from '../../utils/calendar/calendarFilter';
import { HIGH_IMPACT } from '../../utils/releases/releases';
import { Button } from '../common/Button';
import { Chip, ChipRow } from '../common/Chip';
import { Icon } from '../common/Icon';
import { OptionSheet } from '../common/OptionSheet';
import { Text } from '../common/Text';
import { CurrencyIcon } from '../market/InstrumentIcon';

const MAX_NAMED_CURRENCY_COUNT = 2;

function toggleCurrency(currency) {
  updateCalendarFilter({ isMyPairsOn: false });
  toggleCalendarFilterValue('currencies', currency);
}

function CurrencyChip({ currencies }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { data: instruments = [] } = useInstruments();
  const isSelected = currencies.length > 0;
  const label =
    currencies.length > MAX_NAMED_CURRENCY_COUNT
      ? `${currencies[0]} +${currencies.length - 1}`
      : currencies.join(', ');
  const options = listFilterCurrencies(instruments, currencies).map((currency) => ({
    value: currency,
    label: currency,
    subtitle: getCurrencyName(currency),
    searchText: `${currency} ${getCurrencyName(currency)}`,
    leading: <CurrencyIcon currency={currency} />,
  }));
  return (
    <>
      <Chip
        role="button"
        label={label || t('calendar.currency')}
        numeric={isSelected}
        selected={isSelected}
        trailing={
          <Icon icon={ChevronDown} size={14} tone={isSelected ? 'onAccent' : 'textSecondary'} />
        }
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        multiple
        visible={isOpen}
        title={t('calendar.currency')}
        searchLabel={t('calendar.currency')}
        options={options}
        selectedValues={currencies}
        onSelect={toggleCurrency}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            label={t('calendar.showEvents')}
            onPress={() => setIsOpen(false)}
            className="mb-3"
          />
        }
      />
    </>
  );
}

/** The one-tap filters, after the custom range while one is chosen, and the phone's time zone. */
export function QuickFilters({ filter, days, onEditDays }) {
  const { t } = useTranslation();
  const now = useNow();
  const isHighOn = isHighOnly(filter);
  return (
    <View className="flex-row items-center py-1">
      <View className="flex-1">
        <ChipRow>
          {filter.customDays && (
            <Chip selected role="button" label={formatDayRange(days, now)} onPress={onEditDays} />
          )}
          <Chip
            role="switch"
            label={t('calendar.impacts.3')}
            selected={isHighOn}
            onPress={() => updateCalendarFilter({ impacts: isHighOn ? [] : [HIGH_IMPACT] })}
          />
          <Chip
            role="switch"
            label={t('releases.columns.pairs')}
            selected={filter.isMyPairsOn}
            onPress={() =>
              updateCalendarFilter({ isMyPairsOn: !filter.isMyPairsOn, currencies: [] })
            }
          />
          <CurrencyChip currencies={filter.currencies} />
        </ChipRow>
      </View>
      <View className="pe-4 ps-1">
        <Text numeric variant="caption" tone="textSecondary">
          {formatTimeZone(parseISO(`${days.lastDay}T12:00`))}
        </Text>
      </View>
    </View>
  );
}
