import type { claimForm as en } from '~/i18n/en/claimForm';

export const claimForm: typeof en = {};
