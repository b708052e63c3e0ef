import { lockAsync, OrientationLock } from 'expo-screen-orientation';

export const screenOrientation = {
  lockLandscape: () => lockAsync(OrientationLock.LANDSCAPE),
  lockPortrait: () => lockAsync(OrientationLock.PORTRAIT_UP),
};
