import type { centres as en } from '~/i18n/en/centres';

export const centres: typeof en = {};
