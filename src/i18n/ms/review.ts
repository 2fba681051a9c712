import type { review as en } from '~/i18n/en/review';

export const review: typeof en = {};
