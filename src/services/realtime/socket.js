/** The one Socket.IO connection, with reference-counted rooms that survive a reconnection. */
import { io } from 'socket.io-client';

import { useSessionStore } from '../../stores/sessionStore';
import { services } from '../providedServices';

const subscriberCounts = new Map();
let socket;

export function getSocket() {
  if (!socket) {
    socket = io(services.serverUrl, {
      transports: ['websocket'],
      autoConnect: false,
      reconnectionDelay: 1000,
      reconnectionDelayMax: 30_000,
      auth: (sendAuth) => sendAuth({ token: useSessionStore.getState().token }),
    });
    socket.on('connect', () => emitRooms('join', [...subscriberCounts.keys()]));
  }
  return socket;
}

function emitRooms(eventName, rooms) {
  if (rooms.length > 0 && getSocket().connected) getSocket().emit(eventName, { rooms });
}

/** Joins `rooms` and returns the function that leaves them. */
export function joinRooms(rooms) {
  emitRooms(
    'join',
    rooms.filter((room) => !subscriberCounts.has(room)),
  );
  rooms.forEach((room) => subscriberCounts.set(room, (subscriberCounts.get(room) ?? 0) + 1));

  return () => {
    rooms.forEach((room) => subscriberCounts.set(room, subscriberCounts.get(room) - 1));
    const unusedRooms = rooms.filter((room) => subscriberCounts.get(room) === 0);
    unusedRooms.forEach((room) => subscriberCounts.delete(room));
    emitRooms('leave', unusedRooms);
  };
}

/** Adds a listener and returns the function that removes it. */
export function addSocketListener(eventName, listener) {
  getSocket().on(eventName, listener);
  return () => getSocket().off(eventName, listener);
}
