import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '~/i18n/getErrorMessage';
import { toApiError } from '~/store/api';

import { Notice } from './Notice';

/** Shows why a request failed. Renders nothing while `error` is `null` or `undefined`. */
export function ApiErrorNotice({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice tone="error" icon="alert-circle" message={getErrorMessage(toApiError(error), t)} />
  );
}
