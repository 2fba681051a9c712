import type { ApiErrorCode, Claim } from '~/store/api';

import type { ClaimGateway } from './ClaimGateway';
import {
  areFieldsEqual,
  type ClaimFields,
  type DeviceDocument,
  type Draft,
  type DraftRecord,
  hasDocument,
  isDraft,
  rebaseDraft,
} from './draft';
import type { DraftFiles } from './DraftFiles';
import type { DraftStorage } from './DraftStorage';
import { OutboxError } from './OutboxError';

export interface UploadProgress {
  status: 'uploading' | 'uploaded' | 'failed';
  fraction: number;
}

export interface SendContext {
  gateway: ClaimGateway;
  storage: DraftStorage;
  files: DraftFiles;
  /** Aborted when the member changes the draft or the session ends. */
  signal: AbortSignal;
  onUploadProgress: (documentId: string, progress: UploadProgress) => void;
  onClaimSubmitted: (claim: Claim) => void;
  onClaimDeleted: (claimId: string) => void;
}

/** Codes that say nothing about the claim itself. Every other code is a refusal. */
const RETRYABLE_CODES = new Set<ApiErrorCode>([
  'network_error',
  'timeout',
  'server_error',
  'rate_limited',
  'storage_error',
  'invalid_token',
]);

/**
 * Makes one attempt to submit a queued draft or to delete a tombstone's claim. Every step is
 * idempotent, so an attempt may stop anywhere. Rejects only when the attempt should be repeated.
 */
export async function sendRecord(record: DraftRecord, context: SendContext): Promise<void> {
  if (!isDraft(record)) {
    await deleteServerDraft(record.id, context);
    await context.storage.updateRecord(record.id, (stored) =>
      isDraft(stored) ? stored : undefined,
    );
    return;
  }

  try {
    context.onClaimSubmitted(await submitDraft(record, context));
    await context.storage.updateRecord(record.id, () => undefined);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    const { code, reason } = error.apiError;
    const refusal = { code, reason, documentId: error.documentId };
    const serverChanges =
      code === 'stale_version'
        ? rebaseDraft(record, await context.gateway.getClaim(record.id))
        : {};
    await storeChanges(
      record.id,
      { ...serverChanges, state: 'editing', fields: null, refusal },
      context,
    );
  }
}

function isRefusal(error: unknown): error is OutboxError {
  return error instanceof OutboxError && !RETRYABLE_CODES.has(error.apiError.code);
}

function storeChanges(
  claimId: string,
  changes: Partial<Draft>,
  { storage, signal }: SendContext,
): Promise<void> {
  return storage.updateRecord(claimId, (stored) => {
    // The check runs under the storage lock, so an edit cannot fall between it and the write.
    if (signal.aborted || !isDraft(stored)) throw new Error(`Send of claimId=${claimId} aborted`);
    return { ...stored, ...changes };
  });
}

async function submitDraft(draft: Draft, context: SendContext): Promise<Claim> {
  const { id, fields, baseVersion } = draft;
  const { gateway } = context;
  if (draft.state === 'submitting' && baseVersion !== null) {
    return gateway.submitClaim(id, baseVersion);
  }
  if (fields === null) throw new OutboxError({ code: 'validation_failed' });

  const storedClaim = await gateway.createClaim(id, fields);
  if (!storedClaim.allowedActions.includes('submit')) {
    if (hasSameContent(storedClaim, draft, fields)) return storedClaim;
    throw new OutboxError({ code: 'already_submitted' });
  }
  // The claim was submitted and returned, and this draft predates that or was unreadable.
  if (storedClaim.referenceNo !== draft.referenceNo) {
    throw new OutboxError({ code: 'stale_version' });
  }
  const newDocuments = await listNewDocuments(storedClaim, draft, context.files);

  const claim = await updateFields(
    storedClaim,
    baseVersion ?? storedClaim.version,
    fields,
    gateway,
  );
  await storeChanges(id, { baseVersion: claim.version }, context);
  await deleteRemovedDocuments(claim, draft, gateway);
  for (const document of newDocuments) await uploadDocument(id, document, context);
  await storeChanges(id, { state: 'submitting' }, context);
  return gateway.submitClaim(id, claim.version);
}

function hasSameContent(claim: Claim, draft: Draft, fields: ClaimFields): boolean {
  return (
    areFieldsEqual(claim, fields) &&
    claim.documents.length === draft.documents.length &&
    draft.documents.every(({ id }) => hasDocument(claim, id))
  );
}

async function updateFields(
  storedClaim: Claim,
  baseVersion: number,
  fields: ClaimFields,
  gateway: ClaimGateway,
): Promise<Claim> {
  const claim = areFieldsEqual(storedClaim, fields)
    ? storedClaim
    : await gateway.updateClaim(storedClaim.id, baseVersion, fields);
  // One increment is this draft's own update, whose response may have been lost.
  if (claim.version > baseVersion + 1) throw new OutboxError({ code: 'stale_version' });
  return claim;
}

/** Rejects when a document is neither on the server nor on the device. */
async function listNewDocuments(
  claim: Claim,
  draft: Draft,
  files: DraftFiles,
): Promise<DeviceDocument[]> {
  const newDocuments: DeviceDocument[] = [];
  for (const document of draft.documents) {
    if (hasDocument(claim, document.id)) continue;
    // Removing a document on another device does not change the claim's version.
    if (document.source === 'server') throw new OutboxError({ code: 'stale_version' });
    if (!(await files.hasDocument(document))) {
      throw new OutboxError({ code: 'missing_file' }, document.id);
    }
    newDocuments.push(document);
  }
  return newDocuments;
}

async function deleteRemovedDocuments(
  claim: Claim,
  draft: Draft,
  gateway: ClaimGateway,
): Promise<void> {
  for (const { id } of claim.documents) {
    if (!hasDocument(draft, id)) await gateway.deleteDocument(id).catch(ignoreNotFound);
  }
}

async function uploadDocument(
  claimId: string,
  document: DeviceDocument,
  { gateway, signal, onUploadProgress }: SendContext,
): Promise<void> {
  const onProgress = (fraction: number): void =>
    onUploadProgress(document.id, { status: 'uploading', fraction });
  try {
    onProgress(0);
    await gateway.uploadDocument(claimId, document, { signal, onProgress });
    onUploadProgress(document.id, { status: 'uploaded', fraction: 1 });
  } catch (error) {
    onUploadProgress(document.id, { status: 'failed', fraction: 0 });
    throw error instanceof OutboxError ? new OutboxError(error.apiError, document.id) : error;
  }
}

function ignoreNotFound(error: unknown): void {
  if (!(error instanceof OutboxError && error.apiError.code === 'not_found')) throw error;
}

/** Leaves a claim in any other status: deleting its draft discards only the local edits. */
async function deleteServerDraft(claimId: string, context: SendContext): Promise<void> {
  try {
    const claim = await context.gateway.getClaim(claimId);
    if (claim.status !== 'draft') return;
    await context.gateway.deleteClaim(claimId, claim.version);
  } catch (error) {
    ignoreNotFound(error);
  }
  context.onClaimDeleted(claimId);
}
