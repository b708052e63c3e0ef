import { MINUTE_MS } from '../../constants/time';

/** Returns the `openCentres` at `now`, and the `next` to open as `{ centre, minutes }`. */
export function getSessionStatus(sessions, now) {
  const remainingSessions = sessions.filter(({ closesAt }) => Date.parse(closesAt) > now);
  const nextSession = remainingSessions.find(({ opensAt }) => Date.parse(opensAt) > now);
  return {
    openCentres: remainingSessions
      .filter(({ opensAt }) => Date.parse(opensAt) <= now)
      .map(({ centre }) => centre),
    next: nextSession && {
      centre: nextSession.centre,
      minutes: Math.ceil((Date.parse(nextSession.opensAt) - now) / MINUTE_MS),
    },
  };
}
