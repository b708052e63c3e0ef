/** Loads the next page of a usePagedQuery. After a failure, only the footer's Retry does. */
export async function loadNextPage(query) {
  if (!query.hasNextPage || query.isError) return;
  // Waits for a running refetch, which fetchNextPage would cancel or be absorbed by.
  if (query.isRefetching) await query.refetch({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}
