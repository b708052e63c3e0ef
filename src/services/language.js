import { getLocales } from 'expo-localization';

import { i18n } from '../i18n';
import { findLanguage } from '../i18n/languages';
import { useSettingsStore } from '../stores/settingsStore';
import { services } from './providedServices';

/** Returns the first of the phone's preferred languages that the app has, else English. */
export function getDeviceLanguage() {
  return (
    getLocales()
      .map(({ languageCode }) => languageCode)
      .find(findLanguage) ?? 'en'
  );
}

export function restoreLanguage() {
  return i18n.changeLanguage(useSettingsStore.getState().language ?? getDeviceLanguage());
}

/** Reloads the app only when the direction changes; it then opens `returnPath`. */
export async function changeLanguage(code, returnPath) {
  const isRightToLeft = Boolean(findLanguage(code).isRightToLeft);
  const needsReload = isRightToLeft !== services.layoutDirection.isRightToLeft();
  // The persist middleware returns its write, which must finish before the reload.
  await useSettingsStore.setState({
    language: code,
    pathAfterReload: needsReload ? returnPath : null,
  });
  await i18n.changeLanguage(code);
  if (needsReload) await services.layoutDirection.setRightToLeft(isRightToLeft);
}
