export const SEMINAR_SCOPES = ['all', 'online', 'onSite', 'registered'];
export const DEFAULT_SEMINAR_FILTER = { scope: 'all', languages: [], cities: [] };

const SCOPE_PREDICATES = {
  all: () => true,
  online: (seminar) => seminar.online,
  onSite: (seminar) => !seminar.online,
  registered: (seminar) => Boolean(seminar.registrationId),
};

/** Merges `update`, a `seats` event, into `target` if its `version` is higher. */
export function applySeatUpdate(target, update) {
  return update?.version > target.version ? { ...target, ...update } : target;
}

export function countFreeSeats({ seats, taken }) {
  return seats - taken;
}

/** @returns {'cancelled' | 'ended' | 'running' | 'registered' | 'full' | 'open'} */
export function getSeminarStatus(seminar, now) {
  if (seminar.cancelled) return 'cancelled';
  if (Date.parse(seminar.endsAt) <= now) return 'ended';
  if (Date.parse(seminar.startsAt) <= now) return 'running';
  if (seminar.registrationId) return 'registered';
  return countFreeSeats(seminar) > 0 ? 'open' : 'full';
}

/** Editors type city names, so letter case does not distinguish two of them. */
export function isSameCity(first, second) {
  return first?.toLowerCase() === second?.toLowerCase();
}

/** Returns the distinct names in `cities`, sorted and without null. */
export function listDistinctCities(cities) {
  return cities
    .filter((city, index) => city && cities.findIndex((other) => isSameCity(city, other)) === index)
    .sort((first, second) => first.localeCompare(second));
}

export function filterSeminars(seminars, { scope, languages, cities }) {
  return seminars.filter(
    (seminar) =>
      SCOPE_PREDICATES[scope](seminar) &&
      (languages.length === 0 || languages.includes(seminar.language)) &&
      (cities.length === 0 || cities.some((city) => isSameCity(city, seminar.city))),
  );
}
