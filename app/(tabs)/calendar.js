import Funnel from 'lucide-react-native/icons/funnel';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarEmptyState } from '../../src/components/calendar/CalendarEmptyState';
import { CalendarList } from '../../src/components/calendar/CalendarList';
import { FilterSheet } from '../../src/components/calendar/FilterSheet';
import { RangeChips } from '../../src/components/calendar/RangeChips';
import { IconButton } from '../../src/components/common/IconButton';
import { Notice } from '../../src/components/common/Notice';
import { QueryBoundary } from '../../src/components/common/QueryBoundary';
import { Screen } from '../../src/components/common/Screen';
import { SearchField } from '../../src/components/common/SearchField';
import { TutorialTarget } from '../../src/components/onboarding/TutorialTarget';
import { useCalendar } from '../../src/hooks/calendar/useCalendar';
import { clearCalendarFilter, updateCalendarFilter } from '../../src/stores/calendarFilterStore';
import { countActiveFilters } from '../../src/utils/calendar/calendarFilter';

export default function CalendarScreen() {
  const { t } = useTranslation();
  const { filter, days, params, eventsQuery } = useCalendar();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const filterCount = countActiveFilters(filter);

  function toggleSearch() {
    if (isSearchOpen) updateCalendarFilter({ keyword: '' });
    setIsSearchOpen(!isSearchOpen);
  }

  const actions = (
    <>
      <IconButton
        icon={isSearchOpen ? X : Search}
        label={isSearchOpen ? t('calendar.closeSearch') : t('calendar.search')}
        onPress={toggleSearch}
      />
      <IconButton
        icon={SlidersHorizontal}
        tone="accentText"
        label={t('calendar.filters')}
        badgeCount={filterCount}
        onPress={() => setIsSheetOpen(true)}
      />
    </>
  );

  return (
    <Screen tab title={t('tabs.calendar')} actions={actions}>
      {isSearchOpen && (
        <SearchField
          autoFocus
          label={t('calendar.search')}
          value={filter.keyword}
          onChangeText={(keyword) => updateCalendarFilter({ keyword })}
          className="mx-4 mb-2"
        />
      )}
      <TutorialTarget name="calendarRanges">
        <RangeChips
          range={filter.range}
          days={days}
          onEditCustomRange={() => setIsSheetOpen(true)}
        />
      </TutorialTarget>
      {filterCount > 0 && (
        <Notice
          tint="neutral"
          icon={Funnel}
          message={t('calendar.filterCount', { count: filterCount })}
          action={{ label: t('calendar.clear'), onPress: clearCalendarFilter }}
          className="mx-4 mt-1.5"
        />
      )}
      <QueryBoundary query={eventsQuery} errorTitle={t('calendar.loadError')}>
        {() => (
          <CalendarList
            key={JSON.stringify(params)}
            query={eventsQuery}
            days={days}
            emptyState={<CalendarEmptyState filter={filter} />}
          />
        )}
      </QueryBoundary>
      <FilterSheet
        visible={isSheetOpen}
        filter={filter}
        days={days}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
