export const LEAD_MINUTES = [5, 15, 60];

/** Returns the lead times that are still ahead of `now`, in milliseconds. */
export function listAvailableLeads(event, now) {
  if (event.cancelled || event.allDay) return [];
  return LEAD_MINUTES.filter((minutes) => Date.parse(event.time) - minutes * 60_000 > now);
}

/** False for an event that publishes no figure, such as a speech, and once its time has come. */
export function isFigureAhead(event, now) {
  if (event.cancelled || event.allDay || event.actual) return false;
  return Boolean(event.forecast ?? event.previous) && Date.parse(event.time) > now;
}

export function canSetReminder(event, now) {
  return listAvailableLeads(event, now).length > 0 || isFigureAhead(event, now);
}
