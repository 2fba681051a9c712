import type { ClaimCategory } from '~/store/api';

export const CLAIM_CATEGORIES = [
  'outpatient',
  'dental',
  'optical',
  'specialist',
  'medication',
] as const satisfies ClaimCategory[];
