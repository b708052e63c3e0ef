export const fakePushService = {};
