/** Toasts and haptics. */
import * as Haptics from 'expo-haptics';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from '../../i18n/errors';
import { useToastStore } from '../../stores/toastStore';

const NOTIFICATION_DURATION_MS = 6000;
/** The hiding animation, after which the next toast enters. */
const TOAST_GAP_MS = 300;

function showFirstNotification() {
  const [notification, ...laterNotifications] = useToastStore.getState().notifications;
  if (!notification) return;
  Toast.show({
    type: 'info',
    text1: notification.title,
    text2: notification.body,
    visibilityTime: NOTIFICATION_DURATION_MS / (laterNotifications.length > 0 ? 2 : 1),
    onPress: notification.onPress,
    onHide: () => resumeNotifications(notification),
  });
}

/** Continues the queue after a toast. A notification that another toast replaced is shown again. */
function resumeNotifications(shownNotification) {
  const notifications = useToastStore
    .getState()
    .notifications.filter((notification) => notification !== shownNotification);
  useToastStore.setState({ notifications });
  if (notifications.length > 0) setTimeout(showFirstNotification, TOAST_GAP_MS);
}

export function showSuccess(title) {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  Toast.show({ type: 'success', text1: title, onHide: resumeNotifications });
}

export function showError(error) {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
  Toast.show({ type: 'error', text1: getErrorMessage(error), onHide: resumeNotifications });
}

/** Queues `{ title, body, onPress }`, so that simultaneous notifications are shown in turn. */
export function showNotification(notification) {
  const notifications = [...useToastStore.getState().notifications, notification];
  useToastStore.setState({ notifications });
  if (notifications.length === 1) showFirstNotification();
}

export function playSelectionHaptic() {
  Haptics.selectionAsync();
}

export function playAttentionHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
}

export function hideToast() {
  useToastStore.setState({ notifications: [] });
  Toast.hide();
}
