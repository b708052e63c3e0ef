const PARAMS_BY_SCOPE = {
  all: {},
  online: { online: true },
  onSite: { online: false },
  registered: { registered: true },
};

export const SEMINAR_SCOPES = Object.keys(PARAMS_BY_SCOPE);
export const DEFAULT_SEMINAR_FILTER = { scope: 'all', languages: [], cities: [] };

/** Returns the query parameters of `GET /seminars` for a filter. */
export function buildSeminarParams({ scope, languages, cities }) {
  return { ...PARAMS_BY_SCOPE[scope], language: languages, city: cities };
}

export function countSelectedOptions({ languages, cities }) {
  return languages.length + cities.length;
}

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
