import type { TFunction } from 'i18next';
import { z } from 'zod';

export const MAX_USERNAME_LENGTH = 254;
export const PASSWORD_LIMITS = { minLength: 10, maxLength: 128 };

type FormSchema<FieldName extends string> = z.ZodObject<Record<FieldName, z.ZodString>>;

export function createPasswordResetSchema(t: TFunction): FormSchema<'username'> {
  return z.object({ username: z.string().trim().min(1, t('auth.usernameRequired')) });
}

export function createSignInSchema(t: TFunction): FormSchema<'username' | 'password'> {
  return createPasswordResetSchema(t).extend({
    password: z.string().min(1, t('auth.passwordRequired')),
  });
}

export function createChangePasswordSchema(
  t: TFunction,
): FormSchema<'currentPassword' | 'newPassword' | 'confirmation'> {
  return z
    .object({
      currentPassword: z.string().min(1, t('settings.changePassword.currentPasswordRequired')),
      newPassword: z
        .string()
        .min(
          PASSWORD_LIMITS.minLength,
          t('settings.changePassword.newPasswordTooShort', PASSWORD_LIMITS),
        )
        .max(
          PASSWORD_LIMITS.maxLength,
          t('settings.changePassword.newPasswordTooLong', PASSWORD_LIMITS),
        ),
      confirmation: z.string(),
    })
    .refine(({ newPassword, confirmation }) => newPassword === confirmation, {
      path: ['confirmation'],
      error: t('settings.changePassword.confirmationMismatch'),
    });
}
