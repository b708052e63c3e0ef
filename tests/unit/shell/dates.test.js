import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import { i18n } from '../../../src/i18n';
import { formatAge, formatDate } from '../../../src/i18n/dates';
import { LANGUAGES } from '../../../src/i18n/languages';

const LOCALE_PATHS = { en: 'en-US', zh: 'zh-CN' };
const FIRST_DATE = new Date(2027, 0, 15, 9, 5, 7);

/** One date in each month; together they fall on every weekday. */
const DATES = Array.from({ length: 12 }, (_, index) => addDays(FIRST_DATE, 30 * index));

test.each(LANGUAGES)('dates in $code equal those of the date-fns locale', async ({ code }) => {
  const [locale] = Object.values(require(`date-fns/locale/${LOCALE_PATHS[code] ?? code}`));
  await i18n.changeLanguage(code);
  const patterns = i18n.getResource(code, 'translation', 'datePatterns');
  const formatAll = (formatOne) =>
    Object.keys(patterns).flatMap((style) => DATES.map((date) => formatOne(date, style)));

  expect(formatAll(formatDate)).toEqual(
    formatAll((date, style) => format(date, patterns[style], { locale })),
  );
});

test.each([
  ['en', 1, '1 day'],
  ['en', 59, '59 days'],
  ['en', 60, '2 months'],
  ['en', 400, '13 months'],
  ['pl', 90, '3 miesiące'],
  ['pl', 150, '5 miesięcy'],
])('in %s, an age of %d days is "%s"', async (code, dayCount, expected) => {
  await i18n.changeLanguage(code);

  expect(formatAge(FIRST_DATE, addDays(FIRST_DATE, dayCount))).toBe(expected);
});
