import { router } from 'expo-router';

/** A screen that a deep link opened may have none beneath it. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
