export function compactSymbol(symbol) {
  return symbol.replace('/', '');
}

export function getChartPath(symbol) {
  return `/chart/${compactSymbol(symbol)}`;
}

/** Returns the instruments of those `symbols` that are in the catalogue, in the symbols' order. */
export function selectInstruments(instruments, symbols) {
  return symbols.flatMap((symbol) =>
    instruments.filter((instrument) => instrument.symbol === symbol),
  );
}
