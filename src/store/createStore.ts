import { combineReducers, configureStore, type Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistState } from 'redux-persist';
import type { ZodType } from 'zod';

import type { KeyValueStorage } from '~/services/KeyValueStorage';

import { api } from './api/api';
import type { ApiDependencies } from './api/baseApi';
import { readCacheSchema } from './readCacheSchema';
import { connectivitySlice } from './slices/connectivitySlice';
import { draftsSlice } from './slices/draftsSlice';
import { preferencesSchema, preferencesSlice } from './slices/preferencesSlice';
import { pushSlice } from './slices/pushSlice';
import { readCacheSlice } from './slices/readCacheSlice';
import { sessionSlice } from './slices/sessionSlice';

const PREFERENCES_VERSION = 1;
const READ_CACHE_VERSION = 1;

/** Stored state that has another version or fails `schema` is replaced by the initial state. */
function persistSlice<State>(
  slice: { name: string; reducer: Reducer<State> },
  schema: ZodType<State>,
  version: number,
  keyValueStorage: KeyValueStorage,
): Reducer<State & { _persist: PersistState }> {
  const removeItem = (key: string): Promise<void> => keyValueStorage.removeItem(key);
  return persistReducer<State>(
    {
      key: slice.name,
      version,
      // After its default 5 s timeout, redux-persist overwrites the state that it is still reading.
      timeout: 0,
      storage: {
        getItem: (key: string) => keyValueStorage.getItem(key),
        // When storage is full, removing the outdated copy frees space for drafts.
        setItem: (key: string, text: string) =>
          keyValueStorage.setItem(key, text).catch(() => removeItem(key)),
        removeItem,
      },
      migrate: async (stored) => {
        if (stored?._persist?.version !== version) return undefined;
        const { success, data } = schema.safeParse(stored);
        return success ? { ...data, _persist: stored._persist } : undefined;
      },
    },
    slice.reducer,
  );
}

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- `AppStore` is inferred from the result.
export function createStore(storage: KeyValueStorage, apiDependencies: ApiDependencies) {
  const reducer = combineReducers({
    [api.reducerPath]: api.reducer,
    connectivity: connectivitySlice.reducer,
    drafts: draftsSlice.reducer,
    preferences: persistSlice(preferencesSlice, preferencesSchema, PREFERENCES_VERSION, storage),
    push: pushSlice.reducer,
    readCache: persistSlice(readCacheSlice, readCacheSchema, READ_CACHE_VERSION, storage),
    session: sessionSlice.reducer,
  });
  return configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: apiDependencies },
        // Both development checks traverse every cached page on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
    devTools: false,
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type RootState = ReturnType<AppStore['getState']>;
