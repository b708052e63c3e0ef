import { EventEmitter } from 'node:events';

const listeners = new EventEmitter().setMaxListeners(0);

/** The server's side of the socket: the rooms that the app is in, and the events that it sends. */
export const socketServer = {
  rooms: new Set(),
  isUp: true,
  options: null,
  send: (eventName, payload) => listeners.emit(eventName, payload),
  stop() {
    socketServer.isUp = false;
    socket.disconnect();
    socket.connect();
  },
  start() {
    socketServer.isUp = true;
    socket.connect();
  },
};

const socket = {
  connected: false,
  on: (eventName, listener) => listeners.on(eventName, listener),
  off: (eventName, listener) => listeners.off(eventName, listener),
  emit(eventName, { rooms }) {
    rooms.forEach((room) =>
      eventName === 'join' ? socketServer.rooms.add(room) : socketServer.rooms.delete(room),
    );
  },
  connect() {
    if (socket.connected) return;
    socket.connected = socketServer.isUp;
    listeners.emit(socket.connected ? 'connect' : 'connect_error');
  },
  disconnect() {
    if (!socket.connected) return;
    socket.connected = false;
    socketServer.rooms.clear();
    listeners.emit('disconnect');
  },
};

export function createSocket(url, options) {
  socketServer.options = options;
  return socket;
}
