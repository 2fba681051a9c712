import { use } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { AppRuntime } from '~/store/AppRuntime';
import type { AppDispatch, RootState } from '~/store/createStore';
import type { UserSession } from '~/store/session/SessionManager';
import { AppRuntimeContext } from '~/store/StoreProvider';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  if (!runtime) throw new Error('useAppRuntime requires a StoreProvider ancestor');
  return runtime;
}

export function useUserSession(): UserSession {
  const { userSession } = useAppRuntime().sessionManager;
  if (!userSession) throw new Error('useUserSession requires status signedIn or locked');
  return userSession;
}
