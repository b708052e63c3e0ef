import '../../../src/i18n/pluralRules';

import { runInNewContext } from 'node:vm';

import { LANGUAGES } from '../../../src/i18n/languages';

// The tests delete Node's implementation, but only from their own context.
const ReferenceRules = runInNewContext('Intl.PluralRules');
const COUNTS = [...Array(230).keys(), -1, 0.5, 1.5, 2.5, 3.5, 11.5, 1002, 1_000_000, 2_000_001];

describe.each(LANGUAGES)('$code', ({ code }) => {
  const rules = new Intl.PluralRules(code);
  const referenceRules = new ReferenceRules(code);

  test('has the categories of ICU', () => {
    const listCategories = (instance) => [...instance.resolvedOptions().pluralCategories].sort();

    expect(listCategories(rules)).toEqual(listCategories(referenceRules));
  });

  test('selects what ICU selects', () => {
    const selectAll = (instance) => COUNTS.map((count) => [count, instance.select(count)]);

    expect(selectAll(rules)).toEqual(selectAll(referenceRules));
  });
});
