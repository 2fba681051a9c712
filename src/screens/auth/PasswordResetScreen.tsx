import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiErrorNotice } from '~/components/ApiErrorNotice';
import { createPasswordResetSchema } from '~/components/auth/credentialSchemas';
import { UsernameField } from '~/components/auth/UsernameField';
import { Button } from '~/components/Button';
import { EmptyState } from '~/components/EmptyState';
import { FormScreen } from '~/components/FormScreen';
import { IconCircle } from '~/components/IconCircle';
import { Notice } from '~/components/Notice';
import { ScreenHeader } from '~/components/ScreenHeader';
import { Text } from '~/components/Text';
import type { RootStackScreenProps } from '~/navigation/types';
import { useRequestPasswordResetMutation } from '~/store/api';

/** A first password and a forgotten one use the same emailed link; only the wording differs. */
export function PasswordResetScreen({
  navigation,
  route,
}: RootStackScreenProps<'PasswordReset'>): ReactNode {
  const { mode, username = '' } = route.params;
  const { t } = useTranslation();
  const [requestPasswordReset, { error, isLoading, isSuccess }] = useRequestPasswordResetMutation();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(createPasswordResetSchema(t)),
    defaultValues: { username },
  });
  const submitForm = handleSubmit((values) =>
    requestPasswordReset({ passwordResetRequest: values }),
  );
  const header = <ScreenHeader title={t(`auth.passwordReset.${mode}.title`)} hasBackButton />;

  if (isSuccess) {
    return (
      <FormScreen
        header={header}
        actions={
          <Button label={t('auth.passwordReset.backToSignIn')} onPress={navigation.goBack} />
        }
      >
        <EmptyState
          icon="mail-unread-outline"
          tone="success"
          title={t('auth.passwordReset.sentTitle')}
          message={t('auth.passwordReset.sentMessage', { username: getValues('username').trim() })}
        />
        <Notice
          tone="neutral"
          icon="help-circle-outline"
          message={t('auth.passwordReset.notReceived')}
        />
      </FormScreen>
    );
  }

  return (
    <FormScreen
      header={header}
      actions={
        <Button label={t('auth.passwordReset.send')} isLoading={isLoading} onPress={submitForm} />
      }
    >
      <IconCircle icon={mode === 'setup' ? 'person-add-outline' : 'key-outline'} size={56} />
      <Text color="textSecondary">{t(`auth.passwordReset.${mode}.introduction`)}</Text>
      <UsernameField
        control={control}
        name="username"
        enterKeyHint="send"
        readOnly={isLoading}
        onSubmitEditing={() => submitForm()}
      />
      <ApiErrorNotice error={error} />
    </FormScreen>
  );
}
