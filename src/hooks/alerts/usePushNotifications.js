import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { fetchReminderSchedule } from '../../services/api/alerts';
import { refetchUserResources } from '../../services/cache/queryClient';
import { services } from '../../services/providedServices';
import {
  clearNotifications,
  scheduleLocalReminders,
  synchronizeRegistration,
} from '../../services/session/pushRegistration';
import { showNotification } from '../../services/shell/feedback';
import { useConnectionStore } from '../../stores/connectionStore';
import { usePushStore } from '../../stores/pushStore';
import { addSignOutListener, useSessionStore } from '../../stores/sessionStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { useUserQuery } from '../session/useSession';

const MAX_REMEMBERED_IDS = 200;

function openLink({ link }) {
  if (link?.startsWith('/')) router.navigate(link);
}

function showToast(notification) {
  if (!useSessionStore.getState().user) return;
  const { title, body } = notification;
  showNotification({ title, body, onPress: () => openLink(notification) });
}

/** The server delivers at least once, so a notification can arrive again. */
function dropRepeats(handler) {
  let handledIds = [];
  return (notification) => {
    if (handledIds.includes(notification.id)) return;
    handledIds = [notification.id, ...handledIds].slice(0, MAX_REMEMBERED_IDS);
    handler(notification);
  };
}

/** The permission may have changed, and events may have moved, while the app was away. */
function handleAppStateChange(appState) {
  if (appState !== 'active') return;
  synchronizeRegistration();
  refetchUserResources('alerts');
}

function useRegistration() {
  const token = useSessionStore((state) => state.token);
  const pushEnabled = useSettingsStore((state) => state.pushEnabled);
  const isConnected = useConnectionStore((state) => state.isConnected);

  useEffect(() => {
    synchronizeRegistration();
  }, [token, pushEnabled]);
  useEffect(() => {
    if (isConnected) synchronizeRegistration();
  }, [isConnected]);
  useEffect(() => addSignOutListener(clearNotifications), []);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', handleAppStateChange);
    return () => subscription.remove();
  }, []);
}

function useLocalReminders() {
  const { language } = useTranslation().i18n;
  const isLocal = usePushStore((state) => state.status === 'local');
  const { data: schedule } = useUserQuery({
    queryKey: ['alerts', 'schedule'],
    queryFn: fetchReminderSchedule,
    enabled: isLocal,
  });

  useEffect(() => {
    if (isLocal && schedule) scheduleLocalReminders(schedule.items);
  }, [isLocal, schedule, language]);
}

/** Registers the device, and shows and opens its notifications. Mounted once, at the root. */
export function usePushNotifications() {
  useRegistration();
  useLocalReminders();
  useEffect(() => services.pushService.onReceive(dropRepeats(showToast)), []);
  useEffect(() => services.pushService.onOpen(dropRepeats(openLink)), []);
}
