import { z } from 'zod';

import { claimCategorySchema, documentKindSchema } from '~/outbox/draft';

import type { Allocation, Claim, ClaimSummary, Notification, Profile } from './api';

// Each schema is annotated with its generated type, so a new field in the API fails to compile here.

export const localeSchema = z.enum(['ms', 'en']);

const roleSchema = z.enum(['member', 'verifier', 'approver']);

const claimStatusSchema = z.enum([
  'draft',
  'submitted',
  'returned',
  'verified',
  'approved',
  'rejected',
  'cancelled',
]);

const patientSchema = z.object({
  name: z.string(),
  relation: z.enum(['spouse', 'child']),
  birthDate: z.string(),
});

const profileSchema: z.ZodType<Profile> = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  roles: z.array(roleSchema),
  locale: localeSchema,
  pushEnabled: z.boolean(),
  organisationName: z.string(),
  member: z.object({
    id: z.string(),
    memberNo: z.string(),
    staffCategory: z.string(),
    cardValidYear: z.int(),
    cardVerificationCode: z.string(),
    cardUrl: z.string(),
  }),
  dependants: z.array(
    patientSchema.extend({ id: z.string(), coverageEndDate: z.string().nullable() }),
  ),
});

const allocationSchema: z.ZodType<Allocation> = z.object({
  year: z.int(),
  limitSen: z.int(),
  spentSen: z.int(),
  pendingSen: z.int(),
  availableSen: z.int(),
});

const claimSummaryShape = {
  id: z.string(),
  referenceNo: z.string().nullable(),
  status: claimStatusSchema,
  version: z.int(),
  year: z.int(),
  patientId: z.string().nullable(),
  patientName: z.string().nullable(),
  treatmentDate: z.string(),
  providerName: z.string(),
  providerAddress: z.string(),
  category: claimCategorySchema,
  claimedSen: z.int(),
  approvedSen: z.int().nullable(),
  createdAt: z.string(),
  submittedAt: z.string().nullable(),
  updatedAt: z.string(),
  paidOn: z.string().nullable(),
};

export const claimSummarySchema: z.ZodType<ClaimSummary> = z.object(claimSummaryShape);

const ownClaimSchema: z.ZodType<Claim> = z.object({
  ...claimSummaryShape,
  memberId: z.string(),
  notes: z.string().nullable(),
  patient: patientSchema.nullable(),
  documents: z.array(
    z.object({
      id: z.string(),
      claimId: z.string(),
      kind: documentKindSchema,
      mime: z.string(),
      bytes: z.int(),
      pageCount: z.int(),
      uploadedAt: z.string(),
    }),
  ),
  events: z.array(
    z.object({
      id: z.string(),
      fromStatus: claimStatusSchema,
      toStatus: claimStatusSchema,
      actorRole: roleSchema,
      comment: z.string().nullable(),
      at: z.string(),
    }),
  ),
  allowedActions: z.array(z.enum(['submit', 'cancel'])),
  // Review data is never persisted.
  member: z.null(),
  availableSen: z.null(),
  reviewRestriction: z.null(),
  possibleDuplicates: z.tuple([]),
  resubmission: z.null(),
});

const notificationSchema: z.ZodType<Notification> = z.object({
  id: z.string(),
  notificationType: z.enum(['status_change', 'payment']),
  audience: z.literal('member'),
  claimId: z.string(),
  referenceNo: z.string(),
  toStatus: claimStatusSchema,
  providerName: z.string(),
  claimedSen: z.int(),
  approvedSen: z.int().nullable(),
  comment: z.string().nullable(),
  read: z.boolean(),
  at: z.string(),
});

export interface CacheEntry<Data> {
  data: Data;
  /** Epoch milliseconds. */
  fetchedAt: number;
}

function createEntrySchema<Data>(dataSchema: z.ZodType<Data>): z.ZodType<CacheEntry<Data>> {
  return z.object({ data: dataSchema, fetchedAt: z.number() });
}

/** Each part falls back alone, so that a damaged claim list does not discard the member card. */
export const readCacheSchema = z.object({
  userId: z.string().nullable(),
  profile: createEntrySchema(profileSchema).nullable().catch(null),
  allocations: createEntrySchema(z.array(allocationSchema)).nullable().catch(null),
  recentClaims: createEntrySchema(z.array(claimSummarySchema)).nullable().catch(null),
  /** Most recently fetched first. */
  openedClaims: z.array(createEntrySchema(ownClaimSchema)).catch([]),
  notifications: createEntrySchema(z.array(notificationSchema)).nullable().catch(null),
});

export type ReadCacheState = z.infer<typeof readCacheSchema>;
