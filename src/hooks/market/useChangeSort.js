import { useState } from 'react';

import { useQuoteStore } from '../../stores/quoteStore';

const NEXT_ORDERS = { none: 'descending', descending: 'ascending', ascending: 'none' };

function sortByChange(instruments, { order, quotes }) {
  if (order === 'none') return instruments;
  const sign = order === 'ascending' ? 1 : -1;
  const getSortKey = ({ symbol }) =>
    quotes[symbol] ? sign * quotes[symbol].changePct : Number.MAX_SAFE_INTEGER;
  return [...instruments].sort((first, second) => getSortKey(first) - getSortKey(second));
}

/** Sorts by the quotes at the last call of `setOrder`, so that a tick never moves a row. */
export function useChangeSort(instruments) {
  const [sort, setSort] = useState({ order: 'none', quotes: {} });
  return {
    sortedInstruments: sortByChange(instruments, sort),
    order: sort.order,
    nextOrder: NEXT_ORDERS[sort.order],
    setOrder: (order) => setSort({ order, quotes: useQuoteStore.getState().quotes }),
  };
}
