import { createContext, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import type { AppServices } from '~/services/AppServices';

import { AppRuntime } from './AppRuntime';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

interface StoreProviderProps {
  services: AppServices;
  children: ReactNode;
}

/** Renders `children` at once. The session status is `restoring` until storage has been read. */
export function StoreProvider({ services, children }: StoreProviderProps): ReactElement {
  const [runtime] = useState(() => new AppRuntime(services));

  useEffect(() => {
    void runtime.start();
    return () => runtime.stop();
  }, [runtime]);

  return (
    <AppRuntimeContext value={runtime}>
      <Provider store={runtime.store}>{children}</Provider>
    </AppRuntimeContext>
  );
}
