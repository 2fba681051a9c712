import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';

import { ApiErrorNotice } from '~/components/ApiErrorNotice';
import { Button } from '~/components/Button';
import { PasswordField } from '~/components/form/PasswordField';
import { Notice } from '~/components/Notice';
import { Text } from '~/components/Text';
import { useSession } from '~/hooks/useSession';
import type { RootStackParamList } from '~/navigation/types';
import { spacing } from '~/theme';

import { createSignInSchema } from './credentialSchemas';
import { UsernameField } from './UsernameField';

interface SignInFormProps {
  onRequestPasswordLink: (request: RootStackParamList['PasswordReset']) => void;
}

export function SignInForm({ onRequestPasswordLink }: SignInFormProps): ReactNode {
  const { t } = useTranslation();
  const { signIn, hasExpired } = useSession();
  const [signInError, setSignInError] = useState<unknown>(null);
  const passwordRef = useRef<TextInput>(null);
  const { control, handleSubmit, getValues, clearErrors, formState } = useForm({
    resolver: zodResolver(createSignInSchema(t)),
    defaultValues: { username: '', password: '' },
  });

  // Field errors hold translated text, which a change of language would leave out of date.
  useEffect(() => clearErrors(), [t, clearErrors]);

  const submitForm = handleSubmit(async (credentials) => {
    Keyboard.dismiss();
    setSignInError(null);
    await signIn(credentials).catch(setSignInError);
  });

  return (
    <>
      <ApiErrorNotice error={signInError} />
      {hasExpired && !signInError && (
        <Notice tone="warning" icon="time" message={t('auth.sessionExpired')} />
      )}
      <UsernameField
        control={control}
        name="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <View style={styles.passwordSection}>
        <PasswordField
          ref={passwordRef}
          control={control}
          name="password"
          label={t('auth.password')}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={formState.isSubmitting ? undefined : () => submitForm()}
        />
        <Button
          label={t('auth.forgotPassword')}
          variant="link"
          style={styles.forgotPassword}
          onPress={() => onRequestPasswordLink({ mode: 'forgot', username: getValues('username') })}
        />
        <Button label={t('auth.signIn')} isLoading={formState.isSubmitting} onPress={submitForm} />
        <View style={styles.setUpRow}>
          <Text variant="small" color="textSecondary">
            {t('auth.firstTime')}
          </Text>
          <Button
            label={t('auth.setUpAccount')}
            variant="link"
            onPress={() =>
              onRequestPasswordLink({ mode: 'setup', username: getValues('username') })
            }
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  passwordSection: { gap: spacing.xs },
  forgotPassword: { alignSelf: 'flex-end' },
  setUpRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
