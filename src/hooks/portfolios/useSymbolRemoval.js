import { useRef, useState } from 'react';

import { removeSymbol, replaceSymbols } from '../../services/api/portfolios';
import { showError } from '../../services/shell/feedback';
import { usePortfolioMutation } from './usePortfolios';

/** The second tap of a double tap lands on the row that has moved up meanwhile. */
const DOUBLE_TAP_MS = 500;

/** Removes a symbol from `portfolio`. `undo` restores `removedSymbol` at its index. */
export function useSymbolRemoval(portfolio) {
  const [removal, setRemoval] = useState(null);
  const lastTapTime = useRef(0);
  const options = { onError: showError };
  const remover = usePortfolioMutation((symbol) => removeSymbol(portfolio.id, symbol), options);
  const restorer = usePortfolioMutation(
    (symbols) => replaceSymbols(portfolio.id, symbols),
    options,
  );

  function remove(symbol) {
    if (Date.now() - lastTapTime.current < DOUBLE_TAP_MS) return;
    lastTapTime.current = Date.now();
    const index = portfolio.symbols.indexOf(symbol);
    remover.mutate(symbol, { onSuccess: () => setRemoval({ symbol, index }) });
  }

  function undo() {
    const { symbols } = portfolio;
    const { symbol, index } = removal;
    restorer.mutate([...symbols.slice(0, index), symbol, ...symbols.slice(index)], {
      onSuccess: () => setRemoval(null),
    });
  }

  return { remove, undo, removedSymbol: removal?.symbol };
}
