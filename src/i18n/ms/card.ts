import type { card as en } from '~/i18n/en/card';

export const card: typeof en = {};
