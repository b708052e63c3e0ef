import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { DEFAULT_FILTER } from '../utils/calendar/calendarFilter';

/** Version 0 named its `range`, and kept `customDays` after another range was chosen. */
function migrateFilter({ range, customDays, ...filter }) {
  return {
    ...filter,
    weekOffset: { lastWeek: -1, nextWeek: 1 }[range] ?? 0,
    customDays: range === 'custom' ? customDays : null,
  };
}

export const useCalendarFilterStore = create(
  persist(() => DEFAULT_FILTER, {
    name: 'calendarFilter',
    version: 1,
    migrate: migrateFilter,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function updateCalendarFilter(changes) {
  useCalendarFilterStore.setState(changes);
}

export function showCalendarWeek(weekOffset) {
  updateCalendarFilter({ weekOffset, customDays: null });
}

/** Adds `value` to the filter's list `field`, or removes it. */
export function toggleCalendarFilterValue(field, value) {
  const values = useCalendarFilterStore.getState()[field];
  updateCalendarFilter({
    [field]: values.includes(value) ? values.filter((item) => item !== value) : [...values, value],
  });
}

/** Clears everything that counts as a filter; the week stays selected. */
export function clearCalendarFilter() {
  const { weekOffset } = useCalendarFilterStore.getState();
  updateCalendarFilter({ ...DEFAULT_FILTER, weekOffset });
}
