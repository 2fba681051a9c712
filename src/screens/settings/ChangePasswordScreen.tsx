import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { createChangePasswordSchema, PASSWORD_LIMITS } from '~/components/auth/credentialSchemas';
import { Button } from '~/components/Button';
import { PasswordField } from '~/components/form/PasswordField';
import { FormScreen } from '~/components/FormScreen';
import { ScreenHeader } from '~/components/ScreenHeader';
import { showErrorToast } from '~/components/showErrorToast';
import { showToast } from '~/components/toast';
import type { RootStackScreenProps } from '~/navigation/types';
import { toApiError, useChangePasswordMutation } from '~/store/api';

export function ChangePasswordScreen({
  navigation,
}: RootStackScreenProps<'ChangePassword'>): ReactNode {
  const { t } = useTranslation();
  const [changePassword] = useChangePasswordMutation();
  const newPasswordRef = useRef<TextInput>(null);
  const confirmationRef = useRef<TextInput>(null);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(createChangePasswordSchema(t)),
    defaultValues: { currentPassword: '', newPassword: '', confirmation: '' },
  });

  function showRequestError(error: unknown) {
    const { fieldErrors } = toApiError(error);
    if (fieldErrors?.some(({ field }) => field === 'currentPassword')) {
      const message = t('settings.changePassword.currentPasswordWrong');
      setError('currentPassword', { message }, { shouldFocus: true });
    } else {
      showErrorToast(error, t);
    }
  }

  const submitForm = handleSubmit(async ({ currentPassword, newPassword }) => {
    try {
      await changePassword({ passwordChangeRequest: { currentPassword, newPassword } }).unwrap();
      showToast('success', t('settings.changePassword.saved'));
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      showRequestError(error);
    }
  });

  return (
    <FormScreen
      header={<ScreenHeader title={t('settings.changePassword.title')} hasBackButton />}
      actions={
        <Button
          label={t('settings.changePassword.save')}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('settings.changePassword.currentPassword')}
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => newPasswordRef.current?.focus()}
      />
      <PasswordField
        ref={newPasswordRef}
        control={control}
        name="newPassword"
        label={t('settings.changePassword.newPassword')}
        hint={t('settings.changePassword.newPasswordHint', PASSWORD_LIMITS)}
        autoComplete="new-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => confirmationRef.current?.focus()}
      />
      <PasswordField
        ref={confirmationRef}
        control={control}
        name="confirmation"
        label={t('settings.changePassword.confirmation')}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={formState.isSubmitting ? undefined : () => submitForm()}
      />
    </FormScreen>
  );
}
