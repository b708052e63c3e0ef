const { runInContext } = require('node:vm');

const { calculators } = require('../../src/i18n/locales/en.json');
const { createNativeContext } = require('./nativeContext');

const START_TIMEOUT_MS = 60_000;
const SETTINGS = { language: 'en', onboardingDone: true, tutorialDone: true };

/** Of the views that a start renders, only the Dashboard's quick access menu has this text. */
const showsDashboard = ({ props, children }) =>
  props?.text === calculators.title || children.some(showsDashboard);

/** Wraps Metro's `__d`, and returns a list that gains each module's path as it is evaluated. */
function recordEvaluations(context, modulePaths) {
  const evaluatedPaths = [];
  const remainingPaths = modulePaths.values();
  let defineModule;

  function defineRecordedModule(factory, ...definition) {
    const modulePath = remainingPaths.next().value;
    const recordingFactory = (...parameters) => {
      evaluatedPaths.push(modulePath);
      factory(...parameters);
    };
    defineModule(recordingFactory, ...definition);
  }

  Object.defineProperty(context, '__d', {
    get: () => defineRecordedModule,
    set: (value) => {
      defineModule = value;
    },
  });
  return evaluatedPaths;
}

/**
 * Starts a production bundle as a returning guest. Resolves to the paths of the modules that were
 * evaluated up to the Dashboard's first frame, and rejects at the first error before it.
 */
function startBundle({ code, modulePaths }) {
  const controller = new AbortController();
  let timeout;
  return new Promise((resolve, reject) => {
    const context = createNativeContext({
      storedValues: { settings: { state: SETTINGS, version: 0 } },
      signal: controller.signal,
      onError: reject,
      onCommit(rootView) {
        // Layout effects follow the commit, and also precede the frame.
        if (showsDashboard(rootView)) queueMicrotask(() => resolve([...evaluatedPaths]));
      },
    });
    const evaluatedPaths = recordEvaluations(context, modulePaths);
    runInContext(code, context, { displayErrors: false });
    context.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
    timeout = setTimeout(
      reject,
      START_TIMEOUT_MS,
      new Error(`No Dashboard after ${START_TIMEOUT_MS} ms.`),
    );
  }).finally(() => {
    clearTimeout(timeout);
    controller.abort();
  });
}

module.exports = { startBundle };
