import type { Outbox } from '~/outbox/Outbox';

import { useUserSession } from './store';

export function useOutbox(): Outbox {
  return useUserSession().outbox;
}
