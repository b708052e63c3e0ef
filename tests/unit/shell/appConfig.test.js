import chinese from '../../../src/i18n/locales/zh.json';

function loadConfig(variables = {}) {
  const environment = jest.replaceProperty(process, 'env', { ...process.env, ...variables });
  jest.resetModules();
  const config = require('../../../app.config');
  environment.restore();
  return config;
}

test('a store build allows no cleartext traffic on iOS', () => {
  expect(loadConfig().ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test('a development build has its own identifier and reaches the local network', () => {
  const { ios } = loadConfig({ APP_VARIANT: 'development', APPLICATION_ID: 'com.example.fx' });

  expect(ios.bundleIdentifier).toBe('com.example.fx.dev');
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
});

test('the camera prompt comes from the locale file, under the language’s iOS code', () => {
  const { ios } = loadConfig().locales['zh-Hans'];

  expect(ios.NSCameraUsageDescription).toMatch(chinese.permissions.camera);
});
