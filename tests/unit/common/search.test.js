import { i18n } from '../../../src/i18n';
import { getInstrumentSearchText } from '../../../src/i18n/names';
import { matchesQuery } from '../../../src/utils/common/search';

test.each([
  ['Złoto', 'zloto'],
  ['Côte d’Ivoire', "cote d'ivoire"],
  ['ليرة تركية', 'الليره التركيه'],
  ['ألمانيا', 'المانيا'],
  ['EURUSD', '\u200eＥＵＲ/usd'],
])('"%s" is found by "%s"', (text, query) => {
  expect(matchesQuery(text, query)).toBe(true);
});

test('the Arabic name of the euro with its article finds only the euro’s pairs', async () => {
  await i18n.changeLanguage('ar');

  const symbols = ['EUR/USD', 'USD/JPY', 'EUR/GBP'].filter((symbol) =>
    matchesQuery(getInstrumentSearchText(symbol), 'اليورو'),
  );

  expect(symbols).toEqual(['EUR/USD', 'EUR/GBP']);
});
