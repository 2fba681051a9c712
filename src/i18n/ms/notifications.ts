import type { notifications as en } from '~/i18n/en/notifications';

export const notifications: typeof en = {};
