import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { CUSTOM_RANGE, DEFAULT_FILTER } from '../utils/calendar/calendarFilter';

export const useCalendarFilterStore = create(
  persist(() => DEFAULT_FILTER, {
    name: 'calendarFilter',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function updateCalendarFilter(changes) {
  useCalendarFilterStore.setState(changes);
}

/** Adds `value` to the filter's list `field`, or removes it. */
export function toggleCalendarFilterValue(field, value) {
  const values = useCalendarFilterStore.getState()[field];
  updateCalendarFilter({
    [field]: values.includes(value) ? values.filter((item) => item !== value) : [...values, value],
  });
}

/** Clears everything that counts as a filter; a quick range stays selected. */
export function clearCalendarFilter() {
  const { range } = useCalendarFilterStore.getState();
  updateCalendarFilter({ ...DEFAULT_FILTER, ...(range !== CUSTOM_RANGE && { range }) });
}
