import { getLocales } from 'expo-localization';
import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { i18n } from '../../../src/i18n';
import { useSettingsStore } from '../../../src/stores/settingsStore';
import { useTutorialStore } from '../../../src/stores/tutorialStore';
import { socketServer } from '../../support/fakeSocket';
import { advanceTime, closeApp, press, renderApp, server } from '../../support/renderApp';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: jest.fn(),
}));

const FRESH_INSTALL = { language: null, onboardingDone: false, tutorialDone: false };
const AT_OFFER = { ...FRESH_INSTALL, language: 'en' };
const STEP_PATHS = ['/', '/markets', '/chart/EURUSD', '/calendar', '/account'];

function setPhoneLanguages(...codes) {
  getLocales.mockReturnValue(codes.map((languageCode) => ({ languageCode })));
}

function createRightToLeftServices() {
  return { layoutDirection: { isRightToLeft: () => true, setRightToLeft: jest.fn() } };
}

/** Starts the app again at its initial route, with the settings that it had saved. */
async function reloadApp(services) {
  const settings = useSettingsStore.getState();
  await closeApp();
  return renderApp('/', { settings, services });
}

async function openTutorial(path = '/', options = {}) {
  const app = await renderApp(path, { settings: AT_OFFER, ...options });
  await press('Start tutorial');
  return app;
}

/** Presses Next up to the last step, and returns the path of every step. */
async function visitSteps(router) {
  const paths = [router.getPathname()];
  while (screen.queryByRole('button', { name: 'Next' })) {
    await press('Next');
    paths.push(router.getPathname());
  }
  return paths;
}

beforeEach(() => {
  setPhoneLanguages('en');
  useTutorialStore.setState(useTutorialStore.getInitialState(), true);
});

describe('onboarding', () => {
  test('lists 12 languages and preselects the phone’s first supported one', async () => {
    setPhoneLanguages('de', 'pl');
    await renderApp('/', { settings: FRESH_INSTALL });

    expect(screen.getAllByRole('radio')).toHaveLength(12);
    expect(screen.getByRole('radio', { name: 'Polski' })).toBeChecked();
  });

  test('hides the screen beneath it from a screen reader', async () => {
    await renderApp('/', { settings: FRESH_INSTALL });

    expect(screen.queryByRole('tab', { name: 'Markets' })).toBeNull();
  });

  test('a language of the same direction leads to the offer without a reload', async () => {
    const { services } = await renderApp('/', { settings: FRESH_INSTALL });

    await press('Français', 'radio');
    await press(i18n.t('onboarding.continue'));

    expect(useSettingsStore.getState().language).toBe('fr');
    expect(screen.getByRole('button', { name: i18n.t('onboarding.start') })).toBeVisible();
    expect(services.layoutDirection.setRightToLeft).not.toHaveBeenCalled();
  });

  test('the offer leads back to the language picker', async () => {
    await renderApp('/', { settings: AT_OFFER });

    await press('Language');

    expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
  });

  test('declining the tutorial shows the Dashboard', async () => {
    await renderApp('/', { settings: AT_OFFER });

    await press('Not now');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    expect(useSettingsStore.getState().onboardingDone).toBe(true);
  });

  test('a deep link survives the reload that Arabic needs', async () => {
    const { services } = await renderApp('/chart/EURUSD?frame=H4', { settings: FRESH_INSTALL });
    await press('العربية', 'radio');
    await press(i18n.t('onboarding.continue'));
    expect(services.layoutDirection.setRightToLeft).toHaveBeenCalledWith(true);

    const { router } = await reloadApp(createRightToLeftServices());
    await press(i18n.t('onboarding.decline'));

    expect(router.getPathnameWithParams()).toBe('/chart/EURUSD?frame=H4');
  });
});

describe('direction at start-up', () => {
  async function startOnHebrewPhone() {
    setPhoneLanguages('he');
    return renderApp('/calculators', {
      settings: FRESH_INSTALL,
      services: createRightToLeftServices(),
    });
  }

  test('a phone set to Hebrew reloads left-to-right and keeps its path', async () => {
    const { services } = await startOnHebrewPhone();
    expect(services.layoutDirection.setRightToLeft).toHaveBeenCalledWith(false);

    const { router } = await reloadApp();

    expect(router.getPathname()).toBe('/calculators');
    expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
  });

  test('a reload that did not change the direction is not repeated', async () => {
    await startOnHebrewPhone();

    const { services } = await reloadApp(createRightToLeftServices());

    expect(services.layoutDirection.setRightToLeft).not.toHaveBeenCalled();
  });
});

describe('tutorial', () => {
  test('opens the five real screens in order', async () => {
    const { router } = await openTutorial();

    expect(await visitSteps(router)).toEqual(STEP_PATHS);
  });

  test('finishes offline with nothing cached', async () => {
    socketServer.isUp = false;
    server.reset();
    server.onAny().networkError();
    const { router } = await openTutorial();

    await visitSteps(router);
    await press('Done');

    expect(useSettingsStore.getState().tutorialDone).toBe(true);
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('Skip returns to the deep link that opened the app', async () => {
    const { router } = await openTutorial('/calculators');
    expect(router.getPathname()).toBe('/');

    await press('Skip');

    expect(router.getPathname()).toBe('/calculators');
  });

  test('Skip sets tutorialDone', async () => {
    await openTutorial();

    await press('Skip');

    expect(useSettingsStore.getState().tutorialDone).toBe(true);
  });

  test('announces each step to a screen reader', async () => {
    await openTutorial();

    await press('Next');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Markets\nOverview shows/),
    );
  });

  test('Settings replays it and gets the user back', async () => {
    const { router } = await renderApp('/settings');

    await press('Replay tutorial');
    expect(await visitSteps(router)).toEqual(STEP_PATHS);
    await press('Done');

    expect(router.getPathname()).toBe('/settings');
  });

  if (Platform.OS === 'android') {
    test('the back button shows the previous step', async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      const { router } = await openTutorial();
      await press('Next');
      const [, handleBack] = addListener.mock.lastCall;

      act(() => void handleBack());
      await advanceTime();

      expect(screen.getByText('Step 1 of 5')).toBeVisible();
      expect(router.getPathname()).toBe('/');
    });
  }
});
