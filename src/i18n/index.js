import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import ar from './locales/ar.json';
import cs from './locales/cs.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import id from './locales/id.json';
import it from './locales/it.json';
import ko from './locales/ko.json';
import ms from './locales/ms.json';
import pl from './locales/pl.json';
import th from './locales/th.json';
import zh from './locales/zh.json';

const translations = { en, zh, ar, id, cs, fr, pl, es, it, ko, ms, th };

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    Object.entries(translations).map(([code, translation]) => [code, { translation }]),
  ),
  lng: 'en',
  fallbackLng: 'en',
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
