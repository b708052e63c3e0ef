/**
 * Keeps many signed-in clients connected. Prints a line each time that all of them have received
 * a quote on their current connection, and one when all have been told of a change.
 */
const { io } = require('socket.io-client');

const [url, token, clientCountText] = process.argv.slice(2);
const clientCount = Number(clientCountText);
const quotedClients = new Set();
const changedClients = new Set();

function reportWhenComplete(clients, socket, message) {
  if (!clients.has(socket) && clients.add(socket).size === clientCount) console.log(message);
}

for (let index = 0; index < clientCount; index += 1) {
  const socket = io(url, { transports: ['websocket'], forceNew: true, auth: { token } });
  socket.on('connect', () => socket.emit('join', { rooms: ['quotes:EUR/USD'] }));
  socket.on('disconnect', () => quotedClients.delete(socket));
  socket.on('quote', () => reportWhenComplete(quotedClients, socket, 'all quoted'));
  socket.on('changed', () => reportWhenComplete(changedClients, socket, 'all changed'));
}
