import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandLayout } from '~/components/auth/BrandLayout';
import { LanguageToggle } from '~/components/auth/LanguageToggle';
import { SignInForm } from '~/components/auth/SignInForm';
import type { RootStackScreenProps } from '~/navigation/types';

export function SignInScreen({ navigation }: RootStackScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  return (
    <BrandLayout headline={t('auth.headline')} tagline={t('auth.tagline')}>
      {isFocused && <StatusBar style="light" />}
      <LanguageToggle />
      <SignInForm
        onRequestPasswordLink={(request) => navigation.navigate('PasswordReset', request)}
      />
    </BrandLayout>
  );
}
