import type { FakeServices } from './createFakeServices';

/** Every key and value in the device's storage, for asserting that something is absent. */
export function readStoredText({ keyValueStorage, secureStorage }: FakeServices) {
  return JSON.stringify([...keyValueStorage.items, ...secureStorage.items]);
}
