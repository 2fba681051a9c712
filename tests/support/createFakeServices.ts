import { randomUUID } from 'node:crypto';

import type { LifecycleState } from '~/services/AppLifecycle';
import type { AppServices } from '~/services/AppServices';

import { FakeConnectivity, FakeDeviceState } from './services/FakeDeviceState';
import { FakeFileStorage } from './services/FakeFileStorage';
import { FakeFileUploader } from './services/FakeFileUploader';
import { FakeKeyValueStorage } from './services/FakeKeyValueStorage';
import { createFakeCameraPreview, FakeCalendar } from './services/fakeViews';
import { FakePushGateway } from '../../dev/FakePushGateway';

/** The discard port on loopback, so a request that the canned API misses reaches nothing. */
export const API_URL = 'http://127.0.0.1:9';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Starts as `undetermined` and is granted on request. */
function createFakePermission() {
  const getPermission = jest.fn().mockResolvedValue('undetermined');
  const requestPermission = jest.fn().mockImplementation(async () => {
    getPermission.mockResolvedValue('granted');
    return 'granted';
  });
  return { getPermission, requestPermission };
}

/** An online phone in the foreground. Reuse the result across renders to simulate a restart. */
export function createFakeServices() {
  const fileStorage = new FakeFileStorage();
  const takePhoto = jest.fn(async () => fileStorage.createTemporaryFile('camera photo'));

  return {
    apiUrl: API_URL,
    appVersion: '1.0.0',
    deviceLanguageCode: 'en',
    createUuid: randomUUID,
    appLifecycle: new FakeDeviceState<LifecycleState>('active'),
    appSwitcherProtection: { enable: jest.fn(async () => {}), disable: jest.fn(async () => {}) },
    biometrics: {
      getEnrolledKind: jest.fn().mockResolvedValue('fingerprint'),
      authenticate: jest.fn().mockResolvedValue(true),
    },
    camera: { ...createFakePermission(), takePhoto, Preview: createFakeCameraPreview(takePhoto) },
    connectivity: new FakeConnectivity(true),
    crashReporter: { reportError: jest.fn() },
    datePicker: { presentation: 'inline', Calendar: FakeCalendar },
    filePicker: {
      pickImages: jest.fn(async () => [fileStorage.createTemporaryFile('library photo')]),
      pickPdf: jest.fn(async () => ({
        uri: fileStorage.createTemporaryFile('%PDF-1.7'),
        fileName: 'referral.pdf',
        bytes: 8,
      })),
    },
    fileStorage,
    fileUploader: new FakeFileUploader(fileStorage),
    imageCache: { clear: jest.fn(async () => {}) },
    imageEncoder: {
      encodeImage: jest.fn(async (sourceUri: string) => ({
        uri: fileStorage.createTemporaryFile(`JPEG of ${fileStorage.readTemporaryFile(sourceUri)}`),
        mime: 'image/jpeg',
      })),
    },
    keyValueStorage: new FakeKeyValueStorage(),
    linkOpener: {
      openDialler: jest.fn(async () => {}),
      openDirections: jest.fn(async () => {}),
      openAppSettings: jest.fn(async () => {}),
    },
    locationProvider: {
      ...createFakePermission(),
      getPosition: jest
        .fn()
        .mockResolvedValue({ status: 'found', coordinates: { lat: 3.158, lng: 101.712 } }),
    },
    pushGateway: new FakePushGateway(),
    screenBrightness: { maximize: jest.fn(async () => {}), restore: jest.fn(async () => {}) },
    secureStorage: new FakeKeyValueStorage(),
  } satisfies AppServices;
}
