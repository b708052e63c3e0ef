/** Toasts and haptics. */
import * as Haptics from 'expo-haptics';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from '../../i18n/errors';

export function showSuccess(title) {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  Toast.show({ type: 'success', text1: title });
}

export function showError(error) {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
  Toast.show({ type: 'error', text1: getErrorMessage(error) });
}

export function showNotification({ title, body, onPress }) {
  Toast.show({ type: 'info', text1: title, text2: body, visibilityTime: 6000, onPress });
}

export function playSelectionHaptic() {
  Haptics.selectionAsync();
}

export function hideToast() {
  Toast.hide();
}
