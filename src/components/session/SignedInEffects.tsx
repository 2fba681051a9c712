import type { ReactNode } from 'react';

import { PushPromptSheet } from '~/components/notifications/PushPromptSheet';
import { usePushMessages } from '~/hooks/notifications/usePushMessages';
import { usePushRegistration } from '~/hooks/notifications/usePushRegistration';
import { useLiveUpdates } from '~/hooks/useLiveUpdates';
import { usePreferenceSync } from '~/hooks/usePreferenceSync';

/** Runs for as long as a user is signed in. Mount it in the first screen of the root stack. */
export function SignedInEffects(): ReactNode {
  useLiveUpdates();
  usePreferenceSync();
  usePushMessages();
  usePushRegistration();
  return <PushPromptSheet />;
}
