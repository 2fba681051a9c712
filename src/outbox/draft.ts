import { z } from 'zod';

import type { ApiErrorCode, Claim, InvalidDocumentReason } from '~/store/api';
import { formatAmountInput } from '~/utils/amount';
import { CLAIM_CATEGORIES } from '~/utils/claims/categories';

export const DRAFT_SCHEMA_VERSION = 1;
export const MAX_DOCUMENT_COUNT = 8;
export const MAX_DOCUMENT_BYTES = 10 * 1024 * 1024;

export const claimCategorySchema = z.enum(CLAIM_CATEGORIES);
export const documentKindSchema = z.enum(['receipt', 'support']);

const draftValuesSchema = z.object({
  patientId: z.string().nullable(),
  treatmentDate: z.string(),
  providerName: z.string(),
  providerAddress: z.string(),
  category: claimCategorySchema.nullable(),
  amount: z.string(),
  notes: z.string(),
});

const claimFieldsSchema = z.object({
  patientId: z.string().nullable(),
  treatmentDate: z.string(),
  providerName: z.string(),
  providerAddress: z.string(),
  category: claimCategorySchema,
  claimedSen: z.int(),
  notes: z.string().nullable(),
});

const documentShape = {
  id: z.string(),
  kind: documentKindSchema,
  mime: z.string(),
  bytes: z.int(),
};

const serverDocumentSchema = z.object({
  ...documentShape,
  source: z.literal('server'),
  pageCount: z.int(),
});

const deviceDocumentSchema = z.object({
  ...documentShape,
  source: z.literal('device'),
  fileName: z.string().nullable(),
  path: z.string(),
});

// A newer server may add codes and reasons, and one of them must not make a draft unreadable.
const refusalSchema = z.object({
  code: z.custom<ApiErrorCode>((value) => typeof value === 'string'),
  reason: z.custom<InvalidDocumentReason>((value) => typeof value === 'string').optional(),
  documentId: z.string().optional(),
});

const recordShape = {
  schemaVersion: z.literal(DRAFT_SCHEMA_VERSION),
  /** The claim's id. */
  id: z.string(),
  /** The send order. It is a counter, because the device clock can move backwards. */
  sequenceNumber: z.int(),
};

const draftSchema = z.object({
  ...recordShape,
  /** `submitting` means that the submit action may have reached the server. */
  state: z.enum(['editing', 'queued', 'submitting']),
  values: draftValuesSchema,
  documents: z.array(z.discriminatedUnion('source', [serverDocumentSchema, deviceDocumentSchema])),
  /** The validated form of `values`; `null` while `state` is `editing`. */
  fields: claimFieldsSchema.nullable(),
  refusal: refusalSchema.nullable(),
  mayExistOnServer: z.boolean(),
  /** The claim version that the draft is based on; `null` accepts the server's current one. */
  baseVersion: z.int().nullable(),
  referenceNo: z.string().nullable(),
  submittedAt: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

const tombstoneSchema = z.object({ ...recordShape, state: z.literal('deleting') });

export const draftRecordSchema = z.discriminatedUnion('state', [draftSchema, tombstoneSchema]);

/** The part of an unreadable record that can be recovered on its own. */
export const recoverableRecordSchema = draftSchema.pick({ values: true });

/** The form's raw values, which may be incomplete or invalid. */
export type DraftValues = z.infer<typeof draftValuesSchema>;
export type ClaimFields = z.infer<typeof claimFieldsSchema>;
export type DeviceDocument = z.infer<typeof deviceDocumentSchema>;
export type DraftRefusal = z.infer<typeof refusalSchema>;
export type Draft = z.infer<typeof draftSchema>;
export type DraftDocument = Draft['documents'][number];
/** A draft, or the tombstone of a deleted draft whose copy on the server is still to be deleted. */
export type DraftRecord = z.infer<typeof draftRecordSchema>;

export const EMPTY_DRAFT_VALUES: DraftValues = {
  patientId: null,
  treatmentDate: '',
  providerName: '',
  providerAddress: '',
  category: null,
  amount: '',
  notes: '',
};

export function isDraft(record: DraftRecord | undefined): record is Draft {
  return record !== undefined && record.state !== 'deleting';
}

export function areValuesEqual(left: DraftValues, right: DraftValues): boolean {
  return draftValuesSchema.keyof().options.every((name) => left[name] === right[name]);
}

export function areFieldsEqual(left: ClaimFields, right: ClaimFields): boolean {
  return claimFieldsSchema.keyof().options.every((name) => left[name] === right[name]);
}

export function createEmptyDraft(claimId: string): Draft {
  const now = new Date().toISOString();
  return {
    schemaVersion: DRAFT_SCHEMA_VERSION,
    id: claimId,
    sequenceNumber: 0,
    state: 'editing',
    values: EMPTY_DRAFT_VALUES,
    documents: [],
    fields: null,
    refusal: null,
    mayExistOnServer: false,
    baseVersion: null,
    referenceNo: null,
    submittedAt: null,
    createdAt: now,
    updatedAt: now,
  };
}

export function createDraftFromClaim(claim: Claim): Draft {
  return {
    ...createEmptyDraft(claim.id),
    values: {
      patientId: claim.patientId,
      treatmentDate: claim.treatmentDate,
      providerName: claim.providerName,
      providerAddress: claim.providerAddress,
      category: claim.category,
      amount: formatAmountInput(claim.claimedSen),
      notes: claim.notes ?? '',
    },
    documents: claim.documents.map(({ id, kind, mime, bytes, pageCount }) => ({
      source: 'server',
      id,
      kind,
      mime,
      bytes,
      pageCount,
    })),
    mayExistOnServer: true,
    baseVersion: claim.version,
    referenceNo: claim.referenceNo,
    submittedAt: claim.submittedAt,
    createdAt: claim.createdAt,
  };
}

export function hasDocument(owner: Claim | Draft, documentId: string): boolean {
  return owner.documents.some(({ id }) => id === documentId);
}

/** A submit deletes every document that the draft lacks, so the member must see them all first. */
export function rebaseDraft(draft: Draft, claim: Claim): Partial<Draft> {
  const { documents, referenceNo, submittedAt } = createDraftFromClaim(claim);
  const addedDocuments = documents.filter(({ id }) => !hasDocument(draft, id));
  const retainedDocuments = draft.documents.filter(
    ({ id, source }) => source === 'device' || hasDocument(claim, id),
  );
  return { documents: [...addedDocuments, ...retainedDocuments], referenceNo, submittedAt };
}
