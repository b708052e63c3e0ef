import { isSameDay } from 'date-fns/isSameDay';

import { formatDate } from '../../i18n/dates';
import { i18n } from '../../i18n/index';

/** The start and the end in the phone's time zone; the end has its date only if that differs. */
export function formatSchedule({ startsAt, endsAt }) {
  return i18n.t('seminars.schedule', {
    start: formatDate(startsAt, 'weekdayTime'),
    end: formatDate(endsAt, isSameDay(startsAt, endsAt) ? 'time' : 'weekdayTime'),
  });
}

export function describeLocation({ online, city }) {
  return online ? i18n.t('seminars.scopes.online') : city;
}
