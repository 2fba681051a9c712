import type { ClaimGateway } from '~/outbox/ClaimGateway';
import {
  areFieldsEqual,
  type ClaimFields,
  type DeviceDocument,
  MAX_DOCUMENT_COUNT,
} from '~/outbox/draft';
import { OutboxError } from '~/outbox/OutboxError';
import type { ApiErrorCode, Claim } from '~/store/api';

import { buildClaim, buildClaimDocument, FIXTURE_REFERENCE_NO } from '../../dev/cannedApi/fixtures';
import type { FakeFileStorage } from '../support/services/FakeFileStorage';

function refuseRequestIf(condition: boolean, code: ApiErrorCode) {
  if (condition) throw new OutboxError({ code });
}

function requireEditableClaim({ allowedActions }: Claim) {
  refuseRequestIf(!allowedActions.includes('submit'), 'invalid_transition');
}

/** Applies the checks of `server/pulih/claims` that the outbox relies on, in the same order. */
export class FakeClaimGateway implements ClaimGateway {
  availableSen = 100_000;
  readonly claims = new Map<string, Claim>();
  readonly contentByDocumentId = new Map<string, string>();
  /** One entry for each submit action that changed a claim. */
  readonly submissions: { claimId: string; version: number }[] = [];

  constructor(private readonly fileStorage: FakeFileStorage) {}

  async getClaim(claimId: string) {
    return this.findClaim(claimId);
  }

  async createClaim(id: string, fields: ClaimFields) {
    if (!this.claims.has(id)) {
      this.claims.set(id, buildClaim({ ...fields, id, status: 'draft', documents: [] }));
    }
    return this.findClaim(id);
  }

  async updateClaim(claimId: string, version: number, fields: ClaimFields) {
    const claim = this.findClaim(claimId);
    if (areFieldsEqual(claim, fields)) return claim;
    refuseRequestIf(claim.version !== version, 'stale_version');
    requireEditableClaim(claim);
    return this.changeClaim(claimId, fields);
  }

  async submitClaim(claimId: string, version: number) {
    const claim = this.findClaim(claimId);
    const isReplay = this.submissions.some(
      (submission) => submission.claimId === claimId && submission.version === version,
    );
    if (isReplay) return claim;
    refuseRequestIf(claim.version !== version, 'stale_version');
    requireEditableClaim(claim);
    refuseRequestIf(!claim.documents.some(({ kind }) => kind === 'receipt'), 'receipt_required');
    refuseRequestIf(claim.claimedSen > this.availableSen, 'over_balance');
    this.availableSen -= claim.claimedSen;
    this.submissions.push({ claimId, version });
    return this.changeClaim(claimId, {
      status: 'submitted',
      allowedActions: ['cancel'],
      referenceNo: FIXTURE_REFERENCE_NO,
    });
  }

  async deleteClaim(claimId: string, version: number) {
    const claim = this.findClaim(claimId);
    refuseRequestIf(claim.version !== version, 'stale_version');
    refuseRequestIf(claim.status !== 'draft', 'invalid_transition');
    this.claims.delete(claimId);
  }

  async uploadDocument(claimId: string, { id, kind, path }: DeviceDocument) {
    const claim = this.findClaim(claimId);
    if (claim.documents.some((document) => document.id === id)) return;
    requireEditableClaim(claim);
    refuseRequestIf(claim.documents.length >= MAX_DOCUMENT_COUNT, 'too_many_documents');
    this.contentByDocumentId.set(id, this.fileStorage.readFile(path));
    const documents = [...claim.documents, buildClaimDocument({ id, claimId, kind })];
    this.claims.set(claimId, { ...claim, documents });
  }

  async deleteDocument(documentId: string) {
    for (const claim of this.claims.values()) {
      const documents = claim.documents.filter(({ id }) => id !== documentId);
      if (documents.length === claim.documents.length) continue;
      requireEditableClaim(claim);
      this.claims.set(claim.id, { ...claim, documents });
      return;
    }
    throw new OutboxError({ code: 'not_found' });
  }

  /** A verifier's action. */
  returnClaim(claimId: string) {
    this.availableSen += this.findClaim(claimId).claimedSen;
    return this.changeClaim(claimId, { status: 'returned', allowedActions: ['submit'] });
  }

  changeClaim(claimId: string, changes: Partial<Claim>) {
    const claim = this.findClaim(claimId);
    this.claims.set(claimId, { ...claim, ...changes, version: claim.version + 1 });
    return this.findClaim(claimId);
  }

  findClaim(claimId: string) {
    const claim = this.claims.get(claimId);
    if (!claim) throw new OutboxError({ code: 'not_found' });
    return claim;
  }

  getDocumentContents(claimId: string) {
    return this.findClaim(claimId).documents.map(({ id }) => this.contentByDocumentId.get(id));
  }
}
