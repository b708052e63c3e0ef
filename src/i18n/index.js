import './pluralRules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

/** Every language is in the bundle, but is evaluated only once it is chosen. */
const TRANSLATION_LOADERS = {
  en: () => require('./locales/en.json'),
  zh: () => require('./locales/zh.json'),
  ar: () => require('./locales/ar.json'),
  id: () => require('./locales/id.json'),
  cs: () => require('./locales/cs.json'),
  fr: () => require('./locales/fr.json'),
  pl: () => require('./locales/pl.json'),
  es: () => require('./locales/es.json'),
  it: () => require('./locales/it.json'),
  ko: () => require('./locales/ko.json'),
  ms: () => require('./locales/ms.json'),
  th: () => require('./locales/th.json'),
};

const bundleBackend = {
  type: 'backend',
  read: (language, namespace, callback) => callback(null, TRANSLATION_LOADERS[language]()),
};

export const i18n = createInstance();

i18n
  .use(bundleBackend)
  .use(initReactI18next)
  .init({
    lng: 'en',
    fallbackLng: 'en',
    supportedLngs: Object.keys(TRANSLATION_LOADERS),
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
