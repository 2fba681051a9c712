import { useUserSession } from '~/hooks/store';
import type { Outbox } from '~/outbox/Outbox';

export function useOutbox(): Outbox {
  return useUserSession().outbox;
}
