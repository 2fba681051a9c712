import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, LifecycleState } from '~/services/AppLifecycle';

function getLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export const appLifecycle: AppLifecycle = {
  getState: () => getLifecycleState(AppState.currentState),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(getLifecycleState(status)),
    );
    return () => subscription.remove();
  },
};
