import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

import { addSocketListener, joinRooms } from '../../services/realtime/socket';

/** Stays in `rooms` while the screen is focused. */
export function useRooms(rooms) {
  const roomsKey = [...new Set(rooms)].join(' ');
  useFocusEffect(useCallback(() => joinRooms(roomsKey.split(' ').filter(Boolean)), [roomsKey]));
}

export function useSocketEvent(eventName, listener) {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => addSocketListener(eventName, (payload) => handleEvent(payload)), [eventName]);
}

/** Calls `refetch` when the screen regains focus, since it missed its rooms' events meanwhile. */
export function useRefetchOnFocus(refetch) {
  const hasBeenFocused = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocused.current) refetch();
      hasBeenFocused.current = true;
    }, [refetch]),
  );
}
