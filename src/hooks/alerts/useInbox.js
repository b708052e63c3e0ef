import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { fetchNotifications, markNotificationsRead } from '../../services/api/notifications';
import { refetchUserResources } from '../../services/cache/queryClient';
import { useConnectionStore } from '../../stores/connectionStore';
import { useAction } from '../common/useAction';
import { usePagedUserQuery, useUserQuery } from '../session/useSession';

/** The paged query of the last 30 days' notifications, newest first. */
export function useInbox() {
  return usePagedUserQuery({
    queryKey: ['notifications', 'list'],
    fetchPage: (cursor) => fetchNotifications({ cursor }),
  });
}

export function useUnreadCount() {
  const { data = 0 } = useUserQuery({
    queryKey: ['notifications'],
    queryFn: () => fetchNotifications({ limit: 1 }),
    select: (page) => page.unreadCount,
  });
  return data;
}

/** Marks `entries` as read while their screen is focused. A reconnection retries a failure. */
export function useMarkRead(entries) {
  const isFocused = useIsFocused();
  const isConnected = useConnectionStore((state) => state.isConnected);
  const unreadId = entries.find(({ read }) => !read)?.id;
  const action = useAction(markNotificationsRead, {
    onSuccess: () => refetchUserResources('notifications'),
  });
  const markRead = useEffectEvent((id) => action.mutate(id));

  useEffect(() => {
    if (isFocused && isConnected && unreadId) markRead(unreadId);
  }, [isFocused, isConnected, unreadId]);
}
