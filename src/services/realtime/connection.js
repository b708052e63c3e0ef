/** Keeps the socket open while the app is in the foreground and has a network. */
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { setServerTime, startClock } from '../../stores/clockStore';
import { useConnectionStore } from '../../stores/connectionStore';
import { applyQuotes } from '../../stores/quoteStore';
import { useSessionStore } from '../../stores/sessionStore';
import { applyEventChanges, storeBasePrices } from '../cache/eventCache';
import { refetchAfterReconnection, scheduleRefetch, startLiveUpdates } from '../cache/liveUpdates';
import { saveMarketSnapshot } from '../cache/marketSnapshot';
import { applyUserChange } from '../cache/userCache';
import { addSocketListener, getSocket } from './socket';

const SNAPSHOT_INTERVAL_MS = 15_000;
// The server sends a status every 5 s; Socket.IO's own timeout takes up to 45 s.
const STATUS_TIMEOUT_MS = 12_000;

let statusTimer;
let disconnectionTime = 0;

// NetInfo's reachability probe calls a third party; the socket already shows reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

function updateSocket(appState = AppState.currentState) {
  if (appState !== 'background' && useConnectionStore.getState().hasNetwork) getSocket().connect();
  else getSocket().disconnect();
}

function handleConnect() {
  if (useConnectionStore.getState().hasMissedEvents) refetchAfterReconnection(disconnectionTime);
  useConnectionStore.setState({ isConnected: true, isUnreachable: false, hasMissedEvents: false });
}

function reconnectSocket() {
  getSocket().disconnect();
  updateSocket();
}

function handleStatusTimeout() {
  useConnectionStore.setState({ isUnreachable: true });
  reconnectSocket();
}

function handleDisconnect() {
  disconnectionTime = Date.now();
  clearTimeout(statusTimer);
  useConnectionStore.setState({ isConnected: false, hasMissedEvents: true });
  saveMarketSnapshot();
}

function handleConnectError() {
  disconnectionTime = Date.now();
  useConnectionStore.setState({ isUnreachable: true, hasMissedEvents: true });
}

function handleStatus({ serverTime, feedAlive, tradingWeek, simulated, unavailableSymbols = [] }) {
  clearTimeout(statusTimer);
  statusTimer = setTimeout(handleStatusTimeout, STATUS_TIMEOUT_MS);
  setServerTime(Date.parse(serverTime));
  // Events may have been lost while the price feed, or the Redis that carries it, was down.
  if (feedAlive && !useConnectionStore.getState().isFeedAlive) scheduleRefetch([]);
  useConnectionStore.setState({
    isFeedAlive: feedAlive,
    isTradingWeek: tradingWeek,
    isSimulated: simulated,
    unavailableSymbols,
    updatedAt: Date.parse(serverTime),
  });
}

function handleNetworkChange({ isConnected }) {
  const hasNetwork = isConnected !== false;
  if (hasNetwork === useConnectionStore.getState().hasNetwork) return;
  useConnectionStore.setState({ hasNetwork, hasMissedEvents: true });
  updateSocket();
}

/** Reconnects when the token changes, because only the handshake carries it. */
function handleSessionChange(session, previousSession) {
  if (session.token !== previousSession.token) reconnectSocket();
}

/** Starts the connection and the clock, and returns the function that stops them. */
export function startConnection() {
  const snapshotTimer = setInterval(saveMarketSnapshot, SNAPSHOT_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', updateSocket);
  const cleanups = [
    () => getSocket().disconnect(),
    () => clearInterval(snapshotTimer),
    () => clearTimeout(statusTimer),
    () => appStateSubscription.remove(),
    startClock(),
    startLiveUpdates(),
    addSocketListener('connect', handleConnect),
    addSocketListener('disconnect', handleDisconnect),
    addSocketListener('connect_error', handleConnectError),
    addSocketListener('status', handleStatus),
    addSocketListener('quote', (quote) => applyQuotes([quote])),
    addSocketListener('calendar', applyEventChanges),
    addSocketListener('basePrices', storeBasePrices),
    addSocketListener('changed', applyUserChange),
    NetInfo.addEventListener(handleNetworkChange),
    useSessionStore.subscribe(handleSessionChange),
  ];
  updateSocket();
  return () => cleanups.forEach((cleanup) => cleanup());
}
