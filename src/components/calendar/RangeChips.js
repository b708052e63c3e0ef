import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../i18n/dates';
import { updateCalendarFilter } from '../../stores/calendarFilterStore';
import { CUSTOM_RANGE, QUICK_RANGES } from '../../utils/calendar/calendarFilter';
import { Chip, ChipRow } from '../common/Chip';

/** The quick ranges, after the custom range while one is chosen. */
export function RangeChips({ range, days, onEditCustomRange }) {
  const { t } = useTranslation();
  return (
    <ChipRow key={range === CUSTOM_RANGE ? 'custom' : 'quick'}>
      {range === CUSTOM_RANGE && (
        <Chip
          selected
          label={t('calendar.customRange', {
            firstDay: formatDate(parseISO(days.firstDay), 'dayMonth'),
            lastDay: formatDate(parseISO(days.lastDay), 'dayMonth'),
          })}
          onPress={onEditCustomRange}
        />
      )}
      {QUICK_RANGES.map((value) => (
        <Chip
          key={value}
          label={t(`calendar.ranges.${value}`)}
          selected={value === range}
          onPress={() => updateCalendarFilter({ range: value })}
        />
      ))}
    </ChipRow>
  );
}
