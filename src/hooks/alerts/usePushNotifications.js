import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { fetchReminderSchedule } from '../../services/api/alerts';
import { scheduleRefetch } from '../../services/cache/liveUpdates';
import { getUserKey, queryClient } from '../../services/cache/queryClient';
import { services } from '../../services/providedServices';
import { addSocketListener, joinRooms } from '../../services/realtime/socket';
import {
  clearNotifications,
  scheduleLocalReminders,
  synchronizeRegistration,
} from '../../services/session/pushRegistration';
import { showNotification } from '../../services/shell/feedback';
import { getServerTime, updateClock } from '../../stores/clockStore';
import { useConnectionStore } from '../../stores/connectionStore';
import { usePushStore } from '../../stores/pushStore';
import { addSignOutListener, useSessionStore } from '../../stores/sessionStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { useUserQuery } from '../session/useSession';

const MAX_REMEMBERED_IDS = 200;
const SCHEDULE_KEY = ['alerts', 'schedule'];

function openLink({ link }) {
  // The clock's timer does not run in the background.
  updateClock();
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

const refetchSchedule = () =>
  queryClient.invalidateQueries({ queryKey: getUserKey(...SCHEDULE_KEY) });

/** Reads the permission and the schedule again, as both can change in the background. */
function handleAppStateChange(appState) {
  if (appState !== 'active') return;
  synchronizeRegistration();
  refetchSchedule();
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

/** A released event matters only if it is scheduled for another time. */
function handleEventChanges({ items, truncated }) {
  const queryKey = getUserKey(...SCHEDULE_KEY);
  const scheduledEvents = queryClient
    .getQueriesData({ queryKey })
    .flatMap(([, schedule]) => schedule?.items ?? [])
    .flatMap(({ events }) => events);
  const affectsSchedule = ({ id, time }) =>
    Date.parse(time) > getServerTime() ||
    scheduledEvents.some((event) => event.id === id && event.time !== time);
  if (truncated || items.some(affectsSchedule)) scheduleRefetch(queryKey);
}

/** Refetches the schedule when an event or a portfolio changes, until the result is called. */
function watchScheduleSources() {
  const cleanups = [
    joinRooms(['calendar']),
    addSocketListener('calendar', handleEventChanges),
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
