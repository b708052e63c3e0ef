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
    onOpen(handler) {
      pushService.open = handler;
      if (initialNotification) handler(initialNotification);
      return () => {};
    },
    async schedule(eventId, fireAt, content) {
      pushService.scheduled.push({ eventId, fireAt: fireAt.toISOString(), ...content });
    },
    async cancelScheduled() {
      pushService.scheduled = [];
    },
    dismissAll: jest.fn(),
  };
  return pushService;
}
