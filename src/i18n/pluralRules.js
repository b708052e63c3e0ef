/** Hermes has no Intl.PluralRules. This polyfill has CLDR's cardinal rules for the app's languages. */
import createPluralRules from 'intl-pluralrules/factory';

const isOne = (count) => count === 1;
const isWholeMillions = (count) => count > 0 && count % 1_000_000 === 0;
const isInRange = (count, min, max) => Number.isInteger(count) && count >= min && count <= max;

/** A count has the first category whose condition it meets, or else `other`. */
const CONDITIONS = {
  en: { one: isOne },
  zh: {},
  ar: {
    zero: (count) => count === 0,
    one: isOne,
    two: (count) => count === 2,
    few: (count) => isInRange(count % 100, 3, 10),
    many: (count) => isInRange(count % 100, 11, 99),
  },
  id: {},
  cs: {
    one: isOne,
    few: (count) => isInRange(count, 2, 4),
    many: (count) => !Number.isInteger(count),
  },
  fr: { one: (count) => count < 2, many: isWholeMillions },
  pl: {
    one: isOne,
    few: (count) => isInRange(count % 10, 2, 4) && !isInRange(count % 100, 12, 14),
    many: Number.isInteger,
  },
  es: { one: isOne, many: isWholeMillions },
  it: { one: isOne, many: isWholeMillions },
  ko: {},
  ms: {},
  th: {},
};

function createSelector(language) {
  if (!(language in CONDITIONS)) return undefined;
  const conditions = Object.entries(CONDITIONS[language]);
  return (formattedCount) => {
    const count = Number(formattedCount.replaceAll(',', ''));
    return conditions.find(([, isMet]) => isMet(count))?.[0] ?? 'other';
  };
}

const listCategories = (language) => [...Object.keys(CONDITIONS[language]), 'other'];

// The last argument is only for `selectRange`, which i18next never calls.
Intl.PluralRules ??= createPluralRules(
  Intl.NumberFormat,
  createSelector,
  listCategories,
  () => null,
);
