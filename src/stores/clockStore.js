import { create } from 'zustand';

/** The server's time in milliseconds. One timer drives every age, countdown and relative time. */
export const useClockStore = create(() => ({ now: Date.now(), offset: 0 }));

export function getServerTime() {
  return Date.now() + useClockStore.getState().offset;
}

export function setServerTime(now) {
  useClockStore.setState({ now, offset: now - Date.now() });
}

export function updateClock() {
  useClockStore.setState({ now: getServerTime() });
}

/** Starts the timer and returns the function that stops it. */
export function startClock() {
  const timer = setInterval(updateClock, 1000);
  return () => clearInterval(timer);
}
