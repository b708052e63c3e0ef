/** Lower-cases `text` and removes its accents. */
export function normalizeText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u064b-\u065f]/g, '')
    .toLowerCase();
}

/** True when `text` contains every word of `query`, ignoring case, accents and separators. */
export function matchesQuery(text, query) {
  const normalizedText = normalizeText(text);
  return normalizeText(query)
    .split(/[\s/.,_-]+/)
    .every((word) => normalizedText.includes(word));
}
