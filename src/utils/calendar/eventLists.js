/** Changes the loaded pages of GET /events as the server's next reply would. */
import { matchesEventParams } from './calendarFilter';

/** The server's order. */
function compareEvents(first, second) {
  return Date.parse(first.time) - Date.parse(second.time) || (first.id < second.id ? -1 : 1);
}

const findEvent = (pages, id) => pages.flatMap(({ items }) => items).find((item) => item.id === id);

/** Returns the index of the page that `event` belongs to, or -1 if that page is not loaded. */
function findPageIndex(pages, event) {
  return pages.findIndex(
    ({ items, nextCursor }) =>
      !nextCursor || (items.length > 0 && compareEvents(items.at(-1), event) > 0),
  );
}

/** Adds, replaces, moves or removes `event`. Only the server can add one to a keyword's list. */
export function applyEventToList(data, event, params) {
  const isListed = Boolean(findEvent(data.pages, event.id));
  const isIncluded = matchesEventParams(event, params) && (isListed || !params.q);
  if (!isListed && !isIncluded) return data;
  const pageIndex = isIncluded ? findPageIndex(data.pages, event) : -1;
  const pages = data.pages.map((page, index) => {
    const items = page.items.filter(({ id }) => id !== event.id);
    return { ...page, items: index === pageIndex ? [...items, event].sort(compareEvents) : items };
  });
  return { ...data, pages };
}
