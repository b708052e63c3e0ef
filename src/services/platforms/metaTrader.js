/** Opens the MetaTrader apps and their store pages. */
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { i18n } from '../../i18n';
import { showSuccess } from '../shell/feedback';

export const PLATFORMS = {
  MT4: {
    name: 'MetaTrader 4',
    appStoreId: 'id496212596',
    playStoreId: 'net.metaquotes.metatrader4',
  },
  MT5: {
    name: 'MetaTrader 5',
    appStoreId: 'id413251709',
    playStoreId: 'net.metaquotes.metatrader5',
  },
};

export function getStore(platform) {
  const { appStoreId, playStoreId } = PLATFORMS[platform];
  return Platform.OS === 'ios'
    ? { name: 'App Store', url: `https://apps.apple.com/app/${appStoreId}` }
    : { name: 'Google Play', url: `https://play.google.com/store/apps/details?id=${playStoreId}` };
}

function createLink({ login, server }, platformSymbol) {
  const path = platformSymbol ? `trade/${encodeURIComponent(platformSymbol)}` : 'account';
  const query = `login=${encodeURIComponent(login)}&server=${encodeURIComponent(server)}`;
  return `metatrader5://${path}?${query}`;
}

/** Opens MT5 at `account` and `platformSymbol`, or its store page. MT4 has no link of its own. */
export async function openMetaTrader(account, platformSymbol) {
  const storeUrl = getStore(account.platform).url;
  if (account.platform === 'MT5') {
    return openURL(createLink(account, platformSymbol)).catch(() => openURL(storeUrl));
  }
  await setStringAsync(account.login);
  showSuccess(i18n.t('platforms.loginCopied'));
  return openURL(storeUrl);
}
