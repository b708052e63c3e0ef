export function compactSymbol(symbol) {
  return symbol.replace('/', '');
}

export function getChartPath(symbol) {
  return `/chart/${compactSymbol(symbol)}`;
}

export function indexBySymbol(items) {
  return new Map(items.map((item) => [item.symbol, item]));
}

/** Returns the instruments of those `symbols` that are in the catalogue, in the symbols' order. */
export function selectInstruments(instruments, symbols) {
  return symbols.flatMap((symbol) =>
    instruments.filter((instrument) => instrument.symbol === symbol),
  );
}
