import { i18n } from '../../../src/i18n';
import { LANGUAGES } from '../../../src/i18n/languages';

test('only the chosen language and its fallback are loaded', async () => {
  await i18n.changeLanguage('fr');

  const codes = LANGUAGES.map(({ code }) => code);
  expect(codes.filter((code) => i18n.hasResourceBundle(code, 'translation'))).toEqual(['en', 'fr']);
});
