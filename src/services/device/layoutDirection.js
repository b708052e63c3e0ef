import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

export const layoutDirection = {
  isRightToLeft: () => I18nManager.isRTL,

  /** React Native reads the direction only at start-up, so this reloads the app. */
  async setRightToLeft(isRightToLeft) {
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    await reloadAppAsync();
  },
};
