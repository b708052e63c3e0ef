/** A JavaScript context with stand-ins for the globals that a phone's native code installs. */
const { EventEmitter } = require('node:events');
const { createContext } = require('node:vm');

const SCREEN = { x: 0, y: 0, width: 390, height: 844, scale: 3, fontScale: 1 };
const SAFE_AREA = { frame: SCREEN, insets: { top: 24, right: 0, bottom: 0, left: 0 } };
const FRAME_INTERVAL_MS = 16;

/** The libraries look for these native modules, which a release build lacks. */
const ABSENT_MODULES = [
  'EXDevLauncher',
  'ExpoGo',
  'ExpoObserve',
  'ExpoUpdates',
  'NativeUnimoduleProxy',
  'PlatformLocalStorage',
  'RNC_AsyncSQLiteDBStorage',
];

/** The static feature flags that Reanimated enables by default. */
const REANIMATED_FLAGS = [
  'EXPERIMENTAL_CSS_ANIMATIONS_FOR_SVG_COMPONENTS',
  'FORCE_REACT_RENDER_FOR_SETTLED_ANIMATIONS',
  'USE_COMMIT_HOOK_ONLY_FOR_REACT_COMMITS',
  'USE_SYNCHRONIZABLE_FOR_MUTABLES',
];

/** Not an async function, because a library may extend it as a native class. */
function resolveNull() {
  return Promise.resolve(null);
}

/** Returns an object with `members`, whose every other member is `defaultMember`. */
function createStub(members, defaultMember = resolveNull) {
  const target = { then: undefined, ...members };
  return new Proxy(target, { get: (_, name) => (name in target ? target[name] : defaultMember) });
}

/** Returns `modules`, extended by `createModule()` under every other name. */
function createRegistry(modules, createModule) {
  return new Proxy(modules, {
    get: (_, name) =>
      ABSENT_MODULES.includes(name) ? undefined : (modules[name] ??= createModule()),
  });
}

function createReactNativeModules(storedValues) {
  const createModule = (members) => createStub({ getConstants: () => ({}), ...members });
  const createConstantsModule = (constants) => createModule({ getConstants: () => constants });
  const readEntry = (key) => [key, JSON.stringify(storedValues[key])];
  const modules = {
    AppState: createConstantsModule({ initialAppState: 'active' }),
    Appearance: createModule({ getColorScheme: () => 'dark' }),
    DeviceInfo: createConstantsModule({ Dimensions: { window: SCREEN, screen: SCREEN } }),
    NativeMicrotasksCxx: createModule({ queueMicrotask }),
    NativePerformanceCxx: createModule({ now: () => performance.now() }),
    NativeReactNativeFeatureFlagsCxx: createStub({}, () => undefined),
    PlatformConstants: createConstantsModule({
      Version: 35,
      osVersion: '18.0',
      reactNativeVersion: { major: 0, minor: 86, patch: 0 },
    }),
    RNCAsyncStorage: createModule({
      multiGet: (keys, callback) => callback(null, keys.map(readEntry)),
    }),
    RNCNetInfo: createModule({ getCurrentState: async () => ({ isConnected: true }) }),
  };
  return createRegistry(modules, createModule);
}

function createExpoGlobal() {
  const createModule = (members) =>
    createStub({ addListener: () => ({ remove() {} }), ...members });
  const modules = {
    ExpoFontLoader: createModule({ getLoadedFonts: () => [] }),
    ExpoLinking: createModule({ getLinkingURL: () => null }),
    ExpoNotificationsEmitter: createModule({ getLastNotificationResponse: () => null }),
    ExponentConstants: createModule({
      manifest: { scheme: 'tickwire' },
      executionEnvironment: 'bare',
    }),
  };
  return {
    modules: createRegistry(modules, createModule),
    EventEmitter,
    NativeModule: EventEmitter,
    SharedObject: EventEmitter,
    SharedRef: EventEmitter,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  };
}

/** A worklet captures a view by reference only if, like a host object, it has every property. */
const createView = (props, children) => new Proxy({ props, children }, { has: () => true });

/** Fabric's tree operations, on views of `{ props, children }`. */
function createUiManager(onCommit) {
  let dispatchEvent;
  const cloneView = (view, props, children) => createView({ ...view.props, ...props }, children);
  const operations = {
    registerEventHandler(handler) {
      dispatchEvent = handler;
    },
    createNode(tag, viewName, rootTag, props, eventTarget) {
      // The provider renders its children only after this event.
      if (viewName === 'RNCSafeAreaProvider') {
        setImmediate(dispatchEvent, eventTarget, 'topInsetsChange', SAFE_AREA);
      }
      return createView(props, []);
    },
    cloneNodeWithNewChildren: (view) => cloneView(view, {}, []),
    cloneNodeWithNewChildrenAndProps: (view, props) => cloneView(view, props, []),
    cloneNodeWithNewProps: (view, props) => cloneView(view, props, view.children),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (children, child) => children.push(child),
    completeRoot: (rootTag, children) => onCommit({ children }),
  };
  return createStub(operations, () => null);
}

/** These timers do not keep the process alive, and do nothing once `signal` is aborted. */
function createTimers(signal) {
  function startTimer(schedule, callback, delay, ...parameters) {
    return schedule(() => signal.aborted || callback(...parameters), delay).unref();
  }
  return {
    setTimeout: (...parameters) => startTimer(setTimeout, ...parameters),
    setInterval: (...parameters) => startTimer(setInterval, ...parameters),
    requestAnimationFrame: (callback) => startTimer(setTimeout, callback, FRAME_INTERVAL_MS),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
  };
}

/**
 * AsyncStorage holds `storedValues`, and no network request is answered. `onCommit` receives the
 * root view of each frame, and `onError` each exception and `console.error` call.
 */
function createNativeContext({ storedValues, onCommit, onError, signal }) {
  return createContext({
    RN$Bridgeless: true,
    RN$handleException: onError,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$registerCallableModule() {},
    __nativeComponentRegistry__hasComponent: () => true,
    __reanimatedModuleProxy: createStub(
      {
        getSettledUpdates: () => [],
        getStaticFeatureFlag: (name) => REANIMATED_FLAGS.includes(name),
      },
      () => null,
    ),
    __workletsModuleProxy: createStub({ synchronizableGetBlocking: () => false }, () => ({})),
    expo: createExpoGlobal(),
    nativeFabricUIManager: createUiManager(onCommit),
    nativeLoggingHook() {},
    nativeModuleProxy: createReactNativeModules(storedValues),
    TextEncoder,
    ...createTimers(signal),
  });
}

module.exports = { createNativeContext };
