import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEventCountries } from '../../hooks/calendar/useEvents';
import { getEventCountryName } from '../../i18n/events';
import {
  clearCalendarFilter,
  toggleCalendarFilterValue,
  updateCalendarFilter,
} from '../../stores/calendarFilterStore';
import { countActiveFilters, EVENT_CATEGORIES, IMPACTS } from '../../utils/calendar/calendarFilter';
import { Button } from '../common/Button';
import { Chip, ChipGroup } from '../common/Chip';
import { DateField } from '../common/DateField';
import { Field } from '../common/Field';
import { Flag } from '../common/Flag';
import { QueryBoundary } from '../common/QueryBoundary';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';
import { ListSkeleton } from '../common/Skeleton';
import { VolatilityBars } from './VolatilityBars';

/** The economies of the major pairs, which are listed first. */
const MAJOR_COUNTRIES = ['US', 'EU', 'GB', 'JP', 'DE', 'CA', 'AU', 'NZ', 'CH', 'CN'];
const MIN_DATE = new Date(1971, 0, 1);
const MAX_DATE = new Date(2099, 11, 31);

function sortCountries(countries) {
  const otherCountries = countries
    .filter((country) => !MAJOR_COUNTRIES.includes(country))
    .sort((first, second) => getEventCountryName(first).localeCompare(getEventCountryName(second)));
  return [...MAJOR_COUNTRIES.filter((country) => countries.includes(country)), ...otherCountries];
}

function FilterChips({ filter, field, values, getLabel, renderLeading }) {
  return (
    <ChipGroup>
      {values.map((value) => (
        <Chip
          key={value}
          role="checkbox"
          label={getLabel(value)}
          leading={renderLeading?.(value)}
          selected={filter[field].includes(value)}
          onPress={() => toggleCalendarFilterValue(field, value)}
        />
      ))}
    </ChipGroup>
  );
}

/** The first and last day. Choosing one beyond the other sets both. */
function DateRangeFields({ days: { firstDay, lastDay } }) {
  const { t } = useTranslation();
  const limits = { minimumDate: MIN_DATE, maximumDate: MAX_DATE };
  const setDays = (customDays) => updateCalendarFilter({ customDays });
  return (
    <View className="gap-3">
      <DateField
        label={t('calendar.from')}
        value={firstDay}
        onChange={(day) => setDays({ firstDay: day, lastDay: day > lastDay ? day : lastDay })}
        {...limits}
      />
      <DateField
        label={t('calendar.to')}
        value={lastDay}
        onChange={(day) => setDays({ firstDay: day < firstDay ? day : firstDay, lastDay: day })}
        {...limits}
      />
    </View>
  );
}

function CountryChips({ filter }) {
  const { t } = useTranslation();
  return (
    <QueryBoundary
      compact
      query={useEventCountries()}
      errorTitle={t('calendar.countriesError')}
      skeleton={<ListSkeleton rowCount={2} />}
    >
      {(countries) => (
        <FilterChips
          filter={filter}
          field="countries"
          values={sortCountries([...new Set([...countries, ...filter.countries])])}
          getLabel={getEventCountryName}
          renderLeading={(country) => <Flag country={country} size={18} />}
        />
      )}
    </QueryBoundary>
  );
}

/** Edits the calendar's filter. Each change is applied immediately. */
export function FilterSheet({ visible, filter, days, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet tall visible={visible} title={t('calendar.filters')} onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View className="gap-4">
          <Field label={t('calendar.keyword')}>
            <SearchField
              label={t('calendar.keyword')}
              placeholder={t('calendar.keywordExample')}
              value={filter.keyword}
              onChangeText={(keyword) => updateCalendarFilter({ keyword })}
            />
          </Field>
          <Field label={t('calendar.volatility')}>
            <FilterChips
              filter={filter}
              field="impacts"
              values={IMPACTS}
              getLabel={(impact) => t(`calendar.impacts.${impact}`)}
              renderLeading={(impact) => (
                <VolatilityBars
                  impact={impact}
                  fillClassName={filter.impacts.includes(impact) ? 'bg-onAccent' : undefined}
                />
              )}
            />
          </Field>
          <Field label={t('calendar.countries')}>
            <CountryChips filter={filter} />
          </Field>
          <DateRangeFields days={days} />
          <Field label={t('calendar.category')}>
            <FilterChips
              filter={filter}
              field="categories"
              values={EVENT_CATEGORIES}
              getLabel={(category) => t(`calendar.categories.${category}`)}
            />
          </Field>
        </View>
      </BottomSheetScrollView>
      <View className="flex-row gap-3 pb-3">
        <Button
          variant="secondary"
          label={t('calendar.clear')}
          disabled={countActiveFilters(filter) === 0}
          onPress={clearCalendarFilter}
          className="flex-1"
        />
        <Button label={t('calendar.showEvents')} onPress={onClose} className="flex-[2]" />
      </View>
    </Sheet>
  );
}
