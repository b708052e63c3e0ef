import { isSameDay } from 'date-fns/isSameDay';
import { isThisYear } from 'date-fns/isThisYear';

import { formatDate } from '../../i18n/dates';
import { i18n } from '../../i18n/index';

const formatDateTime = (time) => formatDate(time, isThisYear(time) ? 'weekdayTime' : 'fullTime');

/** The start and the end in the phone's time zone; the end has its date only if that differs. */
export function formatSchedule({ startsAt, endsAt }) {
  return i18n.t('seminars.schedule', {
    start: formatDateTime(startsAt),
    end: isSameDay(startsAt, endsAt) ? formatDate(endsAt, 'time') : formatDateTime(endsAt),
  });
}

export function describeLocation({ online, city }) {
  return online ? i18n.t('seminars.scopes.online') : city;
}
