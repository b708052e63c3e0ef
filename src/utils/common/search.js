/** Letters that Unicode does not decompose, and that users type in their plain form. */
const PLAIN_LETTERS = { ł: 'l', ı: 'i', ø: 'o', đ: 'd', ة: 'ه', ى: 'ي' };
/** Latin accents, Arabic vowels and tatweel, and invisible formatting characters. */
const IGNORED_CHARACTERS = /[\u0300-\u036f\u064b-\u065f]|[\u0640\u200b-\u200f\u202a-\u202e]/g;
const SEPARATORS = /[\s/.,_'’،-]+/;
/** Arabic writes "the" as a prefix, which the names of currencies lack. */
const ARABIC_ARTICLE = /^ال(?=..)/;

/** Lower-cases `text` and removes its accents. */
export function normalizeText(text) {
  return text
    .normalize('NFKD')
    .replace(IGNORED_CHARACTERS, '')
    .toLowerCase()
    .replace(/[łıøđةى]/g, (letter) => PLAIN_LETTERS[letter]);
}

/** True when `text` contains every word of `query`, ignoring case, accents and separators. */
export function matchesQuery(text, query) {
  const normalizedText = normalizeText(text);
  return normalizeText(query)
    .split(SEPARATORS)
    .every((word) => normalizedText.includes(word.replace(ARABIC_ARTICLE, '')));
}
