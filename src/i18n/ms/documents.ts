import type { documents as en } from '~/i18n/en/documents';

export const documents: typeof en = {};
