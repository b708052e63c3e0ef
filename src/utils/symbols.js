export function compactSymbol(symbol) {
  return symbol.replace('/', '');
}

export function getChartPath(symbol) {
  return `/chart/${compactSymbol(symbol)}`;
}
