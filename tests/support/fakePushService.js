import { getReminderId } from '../../src/utils/alerts/reminders';

/**
 * A phone's PushService. `answer` is the user's reply to the permission dialog, and
 * `initialNotification` the one whose tap starts the app. `receive` and `open` act as the system.
 */
export function createFakePushService({
  permission = 'undetermined',
  answer = 'granted',
  device = { token: 'device-token', platform: 'ios' },
  initialNotification,
} = {}) {
  const pushService = {
    permission,
    scheduled: [],
    getPermission: async () => pushService.permission,
    requestPermission: jest.fn(async () => {
      pushService.permission = answer;
    }),
    register: async () => device,
    onReceive(handler) {
      pushService.receive = handler;
      return () => {};
    },
    getInitialNotification: () => initialNotification,
    onOpen(handler) {
      pushService.open = handler;
      if (initialNotification) handler(initialNotification);
      return () => {};
    },
    async schedule(eventId, fireAt, content) {
      const id = getReminderId(eventId, fireAt);
      pushService.scheduled = [
        ...pushService.scheduled.filter((reminder) => reminder.id !== id),
        { id, eventId, fireAt: fireAt.toISOString(), ...content },
      ];
    },
    async cancelScheduled(keptIds = []) {
      pushService.scheduled = pushService.scheduled.filter(({ id }) => keptIds.includes(id));
    },
    dismissAll: jest.fn(),
  };
  return pushService;
}
