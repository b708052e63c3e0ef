import CalendarOff from 'lucide-react-native/icons/calendar-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { clearCalendarFilter, showCalendarWeek } from '../../stores/calendarFilterStore';
import { countActiveFilters } from '../../utils/calendar/calendarFilter';
import { EmptyState } from '../common/EmptyState';

export function CalendarEmptyState({ filter }) {
  const { t } = useTranslation();
  if (countActiveFilters(filter) > 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('calendar.noMatches')}
        action={{ label: t('calendar.clearFilters'), onPress: clearCalendarFilter }}
      />
    );
  }
  const [weekOffset, label] =
    filter.weekOffset === 0 ? [1, t('calendar.showNextWeek')] : [0, t('calendar.showThisWeek')];
  return (
    <EmptyState
      icon={CalendarOff}
      title={t('calendar.empty')}
      action={{ label, onPress: () => showCalendarWeek(weekOffset) }}
    />
  );
}
