/** Joins `news` at the URL in the first argument, and prints as many events as the second. */
const { io } = require('socket.io-client');

const TIMEOUT_MS = 30000;
const [url, expectedCount] = process.argv.slice(2);
const socket = io(url, { transports: ['websocket'], reconnection: false });
let receivedCount = 0;

setTimeout(() => process.exit(1), TIMEOUT_MS).unref();
socket.emit('join', { rooms: ['seminars'] }, () => console.log('joined'));
socket.on('changed', (payload) => {
  console.log(JSON.stringify(payload));
  receivedCount += 1;
  if (receivedCount === Number(expectedCount)) socket.close();
});
