import type { claims as en } from '~/i18n/en/claims';

export const claims: typeof en = {};
