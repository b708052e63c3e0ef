/** The one way to render a screen in a test: the whole app, with a mocked API and socket. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import MockAdapter from 'axios-mock-adapter';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { api } from '../../src/services/api';
import { provideServices } from '../../src/services/providedServices';
import { queryClient } from '../../src/services/queryClient';
import { useClockStore } from '../../src/stores/clockStore';
import { useConnectionStore } from '../../src/stores/connectionStore';
import { usePushStore } from '../../src/stores/pushStore';
import { useQuoteStore } from '../../src/stores/quoteStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { useSettingsStore } from '../../src/stores/settingsStore';
import { createFakePushService } from './fakePushService';
import { socketServer } from './fakeSocket';
import { createPage, INSTRUMENTS, NOW, QUOTES, USER } from './fixtures';

/** Declare replies before `renderApp`: `server.onGet('/alerts').reply(200, page)`. Others get 404. */
export const server = new MockAdapter(api);

const secureValues = new Map();

function createServices() {
  return {
    serverUrl: 'https://tickwire.example.test',
    secureStorage: {
      getItemAsync: async (key) => secureValues.get(key) ?? null,
      setItemAsync: async (key, value) => secureValues.set(key, value),
      deleteItemAsync: async (key) => secureValues.delete(key),
    },
    googleSignIn: { requestIdToken: jest.fn(async () => 'id-token'), signOut: jest.fn() },
    layoutDirection: { isRightToLeft: () => false, setRightToLeft: jest.fn() },
    screenOrientation: { lockLandscape: jest.fn(), lockPortrait: jest.fn() },
    pushService: createFakePushService(),
  };
}

/** Forgets everything in memory, as closing the app does. The phone's storage stays. */
export function closeApp() {
  screen.unmount();
  resetMemory();
}

function resetMemory() {
  queryClient.clear();
  for (const store of [
    useClockStore,
    useConnectionStore,
    usePushStore,
    useQuoteStore,
    useSessionStore,
  ]) {
    store.setState(store.getInitialState(), true);
  }
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  resetMemory();
  useSettingsStore.setState(useSettingsStore.getInitialState(), true);
  await AsyncStorage.clear();
  secureValues.clear();
  socketServer.isUp = true;
  server.reset();
  server.onGet('/instruments').reply(200, createPage(INSTRUMENTS));
  server.onGet('/quotes').reply(200, createPage(QUOTES));
  server.onGet('/sparklines').reply(200, createPage([]));
  server.onPost('/auth/google').reply(200, { token: 'token', user: USER });
});

/** Advances the fake clock, and lets requests and renders finish. */
export async function advanceTime(milliseconds = 50) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  await advanceTime();
  await advanceTime();
}

export async function sendSocketEvent(eventName, payload) {
  await act(async () => socketServer.send(eventName, payload));
}

export async function stopServer() {
  await act(async () => socketServer.stop());
}

export async function startServer() {
  await act(async () => socketServer.start());
  await advanceTime();
}

/** Opens the app at `path`, past onboarding. `services` and `settings` override the defaults. */
export async function renderApp(path, { signedIn = false, services = {}, settings = {} } = {}) {
  const providedServices = { ...createServices(), ...services };
  provideServices(providedServices);
  useClockStore.setState({ now: Date.now() });
  useSettingsStore.setState({
    language: 'en',
    onboardingDone: true,
    tutorialDone: true,
    ...settings,
  });
  if (signedIn) secureValues.set('session', JSON.stringify({ token: 'token', user: USER }));
  const router = renderRouter('./app', { initialUrl: path });
  for (let step = 0; step < 3; step += 1) await advanceTime(10);
  return { router, services: providedServices };
}
