import { create } from 'zustand';

/** The latest quote of each symbol; `time` is its `ts` in milliseconds. */
export const useQuoteStore = create(() => ({ quotes: {} }));

/** Stores each quote unless a newer one is there, as when an HTTP snapshot arrives late. */
export function applyQuotes(incomingQuotes) {
  const quotes = { ...useQuoteStore.getState().quotes };
  for (const quote of incomingQuotes) {
    const time = Date.parse(quote.ts);
    if (time >= (quotes[quote.symbol]?.time ?? 0)) quotes[quote.symbol] = { ...quote, time };
  }
  useQuoteStore.setState({ quotes });
}
