import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Pill } from '~/components/Pill';
import { ScrollRow } from '~/components/ScrollRow';
import type { ClaimFormHandle } from '~/hooks/claims/useClaimForm';
import { useRecentClaims } from '~/hooks/claims/useRecentClaims';
import { type ProviderSuggestion, suggestProviders } from '~/utils/claims/suggestProviders';

const SUGGESTED_FIELD_NAMES = ['providerName', 'providerAddress', 'category'] as const;

export function ProviderSuggestions({ form }: { form: ClaimFormHandle }): ReactNode {
  const { t } = useTranslation();
  const recentClaims = useRecentClaims().data ?? [];
  const [providerName, providerAddress] = useWatch({
    control: form.control,
    name: ['providerName', 'providerAddress'],
  });

  function applySuggestion(suggestion: ProviderSuggestion) {
    Keyboard.dismiss();
    for (const name of SUGGESTED_FIELD_NAMES) {
      // The server accepts a claim without an address, which must not erase a typed one.
      if (suggestion[name] === '') continue;
      form.setValue(name, suggestion[name], { shouldDirty: true, shouldValidate: true });
    }
  }

  const suggestions = suggestProviders(recentClaims, { providerName, providerAddress });
  if (suggestions.length === 0) return null;
  return (
    <ScrollRow>
      {suggestions.map((suggestion) => (
        <Pill
          key={suggestion.providerName}
          icon="time-outline"
          label={suggestion.providerName}
          accessibilityLabel={t('claimForm.useProvider', { providerName: suggestion.providerName })}
          onPress={() => applySuggestion(suggestion)}
        />
      ))}
    </ScrollRow>
  );
}
