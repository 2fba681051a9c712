import type { ReactNode } from 'react';

import { Notice } from '~/components/Notice';

export function DecisionError({ message }: { message: string | null }): ReactNode {
  if (message === null) return null;
  return <Notice tone="error" icon="alert-circle" message={message} />;
}
