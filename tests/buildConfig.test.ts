import { execFileSync } from 'node:child_process';

import englishPrompts from '~/i18n/native/en.json';
import malayPrompts from '~/i18n/native/ms.json';

import buildAppConfig from '../app.config';
import appJson from '../app.json';

jest.mock('expo/metro-config', () => ({ getDefaultConfig: () => ({}) }));

const originalEnvironment = { ...process.env };

afterEach(() => {
  Object.keys(process.env).forEach((name) => Reflect.deleteProperty(process.env, name));
  Object.assign(process.env, originalEnvironment);
});

function loadAppConfig(environment: Record<string, string>) {
  Object.assign(process.env, environment);
  return buildAppConfig({ config: appJson.expo });
}

function loadReleaseMetroConfig(apiUrl: string) {
  Object.assign(process.env, { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl });
  jest.resetModules();
  return jest.requireActual('../metro.config');
}

test("the environment sets the organisation's values", () => {
  const config = loadAppConfig({
    APP_ID: 'org.example.claims',
    APP_BUILD_NUMBER: '7',
    GOOGLE_SERVICES_FILE: './google-services.json',
  });

  expect(config).toMatchObject({
    ios: { bundleIdentifier: 'org.example.claims', buildNumber: '7' },
    android: {
      package: 'org.example.claims',
      versionCode: 7,
      googleServicesFile: './google-services.json',
    },
  });
});

test('a build number that is not an integer is refused', () => {
  expect(() => loadAppConfig({ APP_BUILD_NUMBER: '1.2' })).toThrow('APP_BUILD_NUMBER=1.2');
});

test.each(['', 'http://pulih.example'])('a release bundle with apiUrl=%j is refused', (apiUrl) => {
  expect(() => loadReleaseMetroConfig(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
});

test('release bundles for two servers share no cache', () => {
  const firstConfig = loadReleaseMetroConfig('https://first.example');

  const secondConfig = loadReleaseMetroConfig('https://second.example');

  expect(secondConfig.cacheVersion).not.toBe(firstConfig.cacheVersion);
});

test('the iOS build links the backup exclusion', () => {
  const command = [
    require.resolve('expo/bin/autolinking'),
    'resolve',
    '--platform=apple',
    '--json',
  ];

  const { modules } = JSON.parse(execFileSync(process.execPath, command, { encoding: 'utf8' }));

  expect(modules).toContainEqual(
    expect.objectContaining({ appDelegateSubscribers: ['BackupExclusionSubscriber'] }),
  );
});

test('the English prompts match the plugin options', () => {
  const pluginPrompts = appJson.expo.plugins
    .flatMap((plugin) => (Array.isArray(plugin) ? Object.entries(plugin[1]) : []))
    .filter(([name, prompt]) => name.endsWith('Permission') && prompt !== false)
    .map(([, prompt]) => prompt);

  expect(Object.values(englishPrompts.ios).sort()).toEqual(pluginPrompts.sort());
});

test('every prompt has a Malay translation', () => {
  expect(Object.keys(malayPrompts.ios)).toEqual(Object.keys(englishPrompts.ios));
});
