import type { Claim } from '~/store/api';

import type { ClaimFields, DeviceDocument } from './draft';

interface UploadOptions {
  signal: AbortSignal;
  onProgress: (sentFraction: number) => void;
}

/** The server calls that the queue makes for one user. Each rejects with an `OutboxError`. */
export interface ClaimGateway {
  getClaim(claimId: string): Promise<Claim>;
  /** Resolves to the stored claim, unchanged, when `claimId` exists. */
  createClaim(claimId: string, fields: ClaimFields): Promise<Claim>;
  updateClaim(claimId: string, version: number, fields: ClaimFields): Promise<Claim>;
  /** A repeat with the same `version` changes nothing and resolves to the current claim. */
  submitClaim(claimId: string, version: number): Promise<Claim>;
  deleteClaim(claimId: string, version: number): Promise<unknown>;
  uploadDocument(claimId: string, document: DeviceDocument, options: UploadOptions): Promise<void>;
  deleteDocument(documentId: string): Promise<unknown>;
}
