import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/Button';
import { showErrorToast } from '~/components/showErrorToast';
import { useOutbox } from '~/hooks/claims/useOutbox';
import { useSendProgress } from '~/hooks/claims/useSendProgress';

/** Reports the failure of an attempt that the member asked for. Automatic retries stay silent. */
export function SendNowButton({ claimId }: { claimId: string }): ReactNode {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const { isSending, error } = useSendProgress(claimId);
  const isRequestedRef = useRef(false);

  useEffect(() => {
    if (!error || !isRequestedRef.current) return;
    isRequestedRef.current = false;
    showErrorToast(error, t);
  }, [error, t]);

  function sendClaim() {
    isRequestedRef.current = true;
    void outbox.flush();
  }

  return <Button label={t('claims.actions.sendNow')} isLoading={isSending} onPress={sendClaim} />;
}
