import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '~/store/api';

import { Notice } from './Notice';

/** Shows why a request failed. Renders nothing while `error` is `null` or `undefined`. */
export function ApiErrorNotice({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice tone="error" icon="alert-circle" message={t(`errors.${toApiError(error).code}`)} />
  );
}
