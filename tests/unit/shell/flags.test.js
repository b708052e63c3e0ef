import { loadFlagSvg } from '../../../src/components/common/flagSvgs';
import { currencies } from '../../../src/i18n/locales/en.json';

test('every currency has a flag', () => {
  const hasFlag = (currency) => loadFlagSvg(currency.slice(0, 2))?.startsWith('<svg');

  expect(Object.keys(currencies).filter((currency) => !hasFlag(currency))).toEqual([]);
});
