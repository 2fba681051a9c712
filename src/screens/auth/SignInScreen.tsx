import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandLayout } from '~/components/auth/BrandLayout';
import { LanguageToggle } from '~/components/auth/LanguageToggle';
import { SignInForm } from '~/components/auth/SignInForm';
import { LightStatusBar } from '~/components/LightStatusBar';
import type { RootStackScreenProps } from '~/navigation/types';

export function SignInScreen({ navigation }: RootStackScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  return (
    <BrandLayout headline={t('auth.headline')} tagline={t('auth.tagline')}>
      <LightStatusBar />
      <LanguageToggle />
      <SignInForm
        onRequestPasswordLink={(request) => navigation.navigate('PasswordReset', request)}
      />
    </BrandLayout>
  );
}
