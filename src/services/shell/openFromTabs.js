import { router } from 'expo-router';

/** Closes every pushed screen and opens `path`, so that only the tabs are beneath it. */
export function openFromTabs(path) {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(path);
}
