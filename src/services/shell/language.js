import { getLocales } from 'expo-localization';

import { i18n } from '../../i18n';
import { findLanguage } from '../../i18n/languages';
import { useSettingsStore } from '../../stores/settingsStore';
import { services } from '../providedServices';
import { openFromTabs } from './openFromTabs';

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

/** Reloads the app if its direction is not the current language's; it then opens `returnPath`. */
async function applyDirection(returnPath) {
  const isRightToLeft = Boolean(findLanguage(i18n.language).isRightToLeft);
  if (isRightToLeft === services.layoutDirection.isRightToLeft()) return;
  // The persist middleware returns its write, which must finish before the reload.
  await useSettingsStore.setState({ pathAfterReload: returnPath });
  await services.layoutDirection.setRightToLeft(isRightToLeft);
}

/** Reloads the app only when the direction changes; it then opens `returnPath`. */
export async function changeLanguage(code, returnPath) {
  useSettingsStore.setState({ language: code });
  await i18n.changeLanguage(code);
  await applyDirection(returnPath);
}

/**
 * Runs once at start-up, when the direction is still the phone's: right-to-left on a phone set to
 * Hebrew. A start that follows a reload only reopens the saved path, so reloads cannot loop.
 */
export async function reconcileDirection(initialPath) {
  const { pathAfterReload } = useSettingsStore.getState();
  if (!pathAfterReload) {
    await applyDirection(initialPath);
    return;
  }
  useSettingsStore.setState({ pathAfterReload: null });
  openFromTabs(pathAfterReload);
}
