export const LEAD_MINUTES = [5, 15, 60];

/** Returns the identifier of a local reminder; `fireAt` is a Date. */
export const getReminderId = (eventId, fireAt) => `${eventId}:${fireAt.getTime()}`;

/** Returns the lead times that are still ahead of `now`, in milliseconds. */
export function listAvailableLeads(event, now) {
  if (event.cancelled || event.allDay) return [];
  return LEAD_MINUTES.filter((minutes) => Date.parse(event.time) - minutes * 60_000 > now);
}

/** Returns whether a figure is still to come. An event such as a speech has none. */
export function isFigureAhead(event, now) {
  if (event.cancelled || event.allDay || event.actual) return false;
  return Boolean(event.forecast ?? event.previous) && Date.parse(event.time) > now;
}

export function canSetReminder(event, now) {
  return listAvailableLeads(event, now).length > 0 || isFigureAhead(event, now);
}

/** Returns the timing nearest to the preferred one, given the available `leads` and figure. */
export function fitTiming({ leadMinutes, sendsFigure }, leads, hasFigure) {
  const fittedLead = leads.findLast((minutes) => minutes <= leadMinutes) ?? null;
  return {
    leadMinutes: fittedLead,
    sendsFigure: fittedLead === null || (hasFigure && sendsFigure),
  };
}

export function fitTimingToEvent(timing, event, now) {
  return fitTiming(timing, listAvailableLeads(event, now), isFigureAhead(event, now));
}

/** Returns the event's own reminder or the one that repeats for its series, an active one first. */
export function findEventReminder(alerts, eventId) {
  const reminders = alerts.filter(
    (alert) =>
      alert.type === 'event' &&
      (alert.eventId === eventId || alert.upcomingEvents?.some(({ id }) => id === eventId)),
  );
  return reminders.find(({ active }) => active) ?? reminders[0];
}
