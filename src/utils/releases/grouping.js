/** Groups events into releases. The server decides each release's members, order and verdict. */

/** An event that an earlier version stored on the phone has no `release` until it is refetched. */
function getMembership({ id, impact, release }) {
  return release ?? { key: id, index: 0, impact, verdict: null };
}

export const getReleaseImpact = (event) => getMembership(event).impact;

function createRelease(key, members) {
  const events = members.sort(
    (first, second) => getMembership(first).index - getMembership(second).index,
  );
  const [lead] = events;
  const { time, currency } = lead;
  return { key, time, currency, lead, events, verdict: getMembership(lead).verdict };
}

/**
 * Returns `{ key, time, currency, lead, events, verdict }` for each release in `events`, earliest
 * first and then the most volatile. A release's `events` start with its lead.
 */
export function groupReleases(events) {
  const membersByKey = new Map();
  for (const event of events) {
    const { key } = getMembership(event);
    membersByKey.set(key, [...(membersByKey.get(key) ?? []), event]);
  }
  return [...membersByKey]
    .map(([key, members]) => createRelease(key, members))
    .sort(
      (first, second) =>
        Date.parse(first.time) - Date.parse(second.time) ||
        second.lead.impact - first.lead.impact ||
        second.events.length - first.events.length,
    );
}
