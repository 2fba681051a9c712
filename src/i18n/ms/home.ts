import type { home as en } from '~/i18n/en/home';

export const home: typeof en = {};
