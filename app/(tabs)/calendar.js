import Funnel from 'lucide-react-native/icons/funnel';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarList } from '../../src/components/calendar/CalendarList';
import { DayStrip } from '../../src/components/calendar/DayStrip';
import { FilterSheet } from '../../src/components/calendar/FilterSheet';
import { QuickFilters } from '../../src/components/calendar/QuickFilters';
import { Chip } from '../../src/components/common/Chip';
import { IconButton } from '../../src/components/common/IconButton';
import { Notice } from '../../src/components/common/Notice';
import { Screen } from '../../src/components/common/Screen';
import { SearchField } from '../../src/components/common/SearchField';
import { TutorialTarget } from '../../src/components/onboarding/TutorialTarget';
import { useCalendar } from '../../src/hooks/calendar/useCalendar';
import {
  clearCalendarFilter,
  showCalendarWeek,
  updateCalendarFilter,
} from '../../src/stores/calendarFilterStore';
import { countActiveFilters, hasSheetOnlyFilter } from '../../src/utils/calendar/calendarFilter';

export default function CalendarScreen() {
  const { t } = useTranslation();
  const { filter, days, params, eventsQuery } = useCalendar();
  const listRef = useRef(null);
  const [topDay, setTopDay] = useState(null);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const filterCount = countActiveFilters(filter);
  const listKey = JSON.stringify(params);
  if (topDay && topDay.listKey !== listKey) setTopDay(null);

  function selectDay(day) {
    if (day !== topDay?.day) setTopDay({ day, listKey });
  }

  function toggleSearch() {
    if (isSearchOpen) updateCalendarFilter({ keyword: '' });
    setIsSearchOpen(!isSearchOpen);
  }

  function scrollToDay(day) {
    selectDay(day);
    listRef.current?.scrollToDay(day);
  }

  const actions = (
    <>
      {(filter.weekOffset !== 0 || filter.customDays) && (
        <Chip role="button" label={t('calendar.today')} onPress={() => showCalendarWeek(0)} />
      )}
      <IconButton
        icon={isSearchOpen ? X : Search}
        label={isSearchOpen ? t('calendar.closeSearch') : t('calendar.search')}
        onPress={toggleSearch}
      />
      <IconButton
        icon={SlidersHorizontal}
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
        {!filter.customDays && (
          <DayStrip
            days={days}
            events={eventsQuery.data}
            selectedDay={topDay?.day}
            onSelectDay={scrollToDay}
            onShiftWeek={(weekCount) => showCalendarWeek(filter.weekOffset + weekCount)}
          />
        )}
        <QuickFilters filter={filter} days={days} onEditDays={() => setIsSheetOpen(true)} />
      </TutorialTarget>
      {hasSheetOnlyFilter(filter) && (
        <Notice
          tint="neutral"
          icon={Funnel}
          message={t('calendar.filterCount', { count: filterCount })}
          action={{ label: t('calendar.clear'), onPress: clearCalendarFilter }}
          className="mx-4 mb-2"
        />
      )}
      <CalendarList
        key={listKey}
        ref={listRef}
        query={eventsQuery}
        filter={filter}
        days={days}
        onTopDayChange={selectDay}
      />
      <FilterSheet
        visible={isSheetOpen}
        filter={filter}
        days={days}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
