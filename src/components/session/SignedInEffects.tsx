import type { ReactNode } from 'react';

import { PushPromptSheet } from '~/components/notifications/PushPromptSheet';
import { useLiveUpdates } from '~/hooks/useLiveUpdates';
import { usePreferenceSync } from '~/hooks/usePreferenceSync';
import { usePushMessages } from '~/hooks/usePushMessages';
import { usePushRegistration } from '~/hooks/usePushRegistration';

/** Runs for as long as a user is signed in. Mount it in the first screen of the root stack. */
export function SignedInEffects(): ReactNode {
  useLiveUpdates();
  usePreferenceSync();
  usePushMessages();
  usePushRegistration();
  return <PushPromptSheet />;
}
