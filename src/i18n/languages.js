/** The app's languages. `name` is in the language's own script; `script` selects the font. */
export const LANGUAGES = [
  { code: 'en', name: 'English', script: 'latin' },
  { code: 'zh', name: '简体中文', script: 'system' },
  { code: 'ar', name: 'العربية', script: 'arabic', isRightToLeft: true },
  { code: 'id', name: 'Bahasa Indonesia', script: 'latin' },
  { code: 'cs', name: 'Čeština', script: 'latin' },
  { code: 'fr', name: 'Français', script: 'latin' },
  { code: 'pl', name: 'Polski', script: 'latin' },
  { code: 'es', name: 'Español', script: 'latin' },
  { code: 'it', name: 'Italiano', script: 'latin' },
  { code: 'ko', name: '한국어', script: 'system' },
  { code: 'ms', name: 'Bahasa Melayu', script: 'latin' },
  { code: 'th', name: 'ไทย', script: 'thai' },
];

export function findLanguage(code) {
  return LANGUAGES.find((language) => language.code === code);
}
