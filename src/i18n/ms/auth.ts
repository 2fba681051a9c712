import type { auth as en } from '~/i18n/en/auth';

export const auth: typeof en = {};
