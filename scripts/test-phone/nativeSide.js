// Runs on Hermes before a bundle. It stands in for the phone's native side, just far enough for
// every module to load.
/* global print */
(function installNativeSide() {
  const ERROR_LEVEL = 3;
  const ABSENT = /FeatureFlags|Reanimated|Worklets|DevLauncher|Updates|ExpoGo/;
  const screen = { width: 390, height: 844, scale: 3, fontScale: 1 };
  const CONSTANTS = {
    PlatformConstants: { reactNativeVersion: {} },
    DeviceInfo: { Dimensions: { window: screen, screen } },
    SourceCode: { scriptURL: 'file:///main.jsbundle' },
  };

  /** A function whose every property and result is another of its kind. */
  function anything(known) {
    return new Proxy(
      Object.assign(function () {}, known),
      {
        get(target, key) {
          if (key === Symbol.toPrimitive) return () => '';
          return key in target || key === 'then' ? target[key] : anything();
        },
        apply: () => anything(),
      },
    );
  }

  function nativeModule(name) {
    if (ABSENT.test(String(name))) return null;
    return anything({ getConstants: () => CONSTANTS[name] || {}, manifest: '{}' });
  }

  const modules = new Proxy({}, { get: (_, name) => nativeModule(name) });
  Object.assign(globalThis, {
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    __nativeComponentRegistry__hasComponent: () => true,
    __turboModuleProxy: nativeModule,
    nativeModuleProxy: modules,
    nativeFabricUIManager: anything(),
    nativeLoggingHook: (message, level) => level === ERROR_LEVEL && print(message),
    expo: anything({ modules }),
  });
})();
