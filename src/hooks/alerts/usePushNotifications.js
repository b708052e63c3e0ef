import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { fetchReminderSchedule } from '../../services/api/alerts';
import { getUserKey, queryClient, refetchUserResources } from '../../services/cache/queryClient';
import { services } from '../../services/providedServices';
import { addSocketListener, joinRooms } from '../../services/realtime/socket';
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
const SCHEDULE_KEY = ['alerts', 'schedule'];

function openLink({ link }) {
  if (link?.startsWith('/')) router.navigate(link);
}

function showToast(notification) {
  if (!useSessionStore.getState().user) return;
  const { title, body } = notification;
  showNotification({ title, body, onPress: () => openLink(notification) });
}

/** Wraps `handler` to ignore a repeated id, because the server delivers at least once. */
function dropRepeats(handler) {
  let handledIds = [];
  return (notification) => {
    if (handledIds.includes(notification.id)) return;
    handledIds = [notification.id, ...handledIds].slice(0, MAX_REMEMBERED_IDS);
    handler(notification);
  };
}

/** Reads the permission and the alerts again, as both can change in the background. */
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

const refetchSchedule = () =>
  queryClient.invalidateQueries({ queryKey: getUserKey(...SCHEDULE_KEY) });

/** Refetches the schedule when an event or a portfolio changes, until the result is called. */
function watchScheduleSources() {
  const cleanups = [
    joinRooms(['calendar']),
    addSocketListener('calendar', refetchSchedule),
    addSocketListener('changed', ({ resource }) => resource === 'portfolios' && refetchSchedule()),
  ];
  return () => cleanups.forEach((cleanup) => cleanup());
}

function useLocalReminders() {
  const language = useSessionStore((state) => state.user?.language);
  const isLocal = usePushStore((state) => state.status === 'local');
  const { data: schedule, dataUpdatedAt } = useUserQuery({
    queryKey: [...SCHEDULE_KEY, language],
    queryFn: fetchReminderSchedule,
    enabled: isLocal,
    staleTime: 0,
  });

  useEffect(() => (isLocal ? watchScheduleSources() : undefined), [isLocal]);
  useEffect(() => {
    if (isLocal && schedule) scheduleLocalReminders(schedule.items);
  }, [isLocal, schedule, dataUpdatedAt]);
}

/** Registers the device, and shows and opens its notifications. Mounted once, at the root. */
export function usePushNotifications() {
  useRegistration();
  useLocalReminders();
  useEffect(() => services.pushService.onReceive(dropRepeats(showToast)), []);
  useEffect(() => services.pushService.onOpen(dropRepeats(openLink)), []);
}
