/** Returns the items of a paged query. An item that moved between two requests is listed once. */
export function flattenPages({ pages }) {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
