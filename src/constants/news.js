export const NEWS_CATEGORIES = [
  'forex',
  'central_banks',
  'metals',
  'economy',
  'energy',
  'stocks',
  'broker',
  'general',
];

/** The Dashboard and the stream share this filter, and so one cached list. */
export const BREAKING_FILTER = { kind: 'news' };

export const MAX_FEED_SYMBOLS = 30;
