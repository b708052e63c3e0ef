/** The one way to render a screen in a test: the whole app, with a mocked API and socket. */
import { readdirSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import MockAdapter from 'axios-mock-adapter';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { api } from '../../src/services/api/client';
import { queryClient } from '../../src/services/cache/queryClient';
import { provideServices } from '../../src/services/providedServices';
import { useClockStore } from '../../src/stores/clockStore';
import { useSettingsStore } from '../../src/stores/settingsStore';
import { createFakePushService } from './fakePushService';
import { socketServer } from './fakeSocket';
import { createPage, INSTRUMENTS, NOW, QUOTES, USER } from './fixtures';

/** Declare replies before `renderApp`: `server.onGet('/alerts').reply(200, page)`. Others get 404. */
export const server = new MockAdapter(api);

export const secureValues = new Map();

const STORES = readdirSync('src/stores')
  .flatMap((fileName) => Object.values(require(`../../src/stores/${fileName}`)))
  .filter((value) => value.getInitialState);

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
export async function closeApp() {
  screen.unmount();
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  resetMemory();
  await AsyncStorage.multiSet(storedEntries);
  await Promise.all(STORES.map((store) => store.persist?.rehydrate()));
}

function resetMemory() {
  queryClient.clear();
  for (const store of STORES) store.setState(store.getInitialState(), true);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  resetMemory();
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
    marketsTab: 'major',
    ...settings,
  });
  if (signedIn) secureValues.set('session', JSON.stringify({ token: 'token', user: USER }));
  const router = renderRouter('./app', { initialUrl: path });
  for (let step = 0; step < 3; step += 1) await advanceTime(10);
  return { router, services: providedServices };
}
