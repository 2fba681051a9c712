import type { AppServices } from '~/services/AppServices';
import type { PickedPdf } from '~/services/FilePicker';
import type { Claim, DocumentKind } from '~/store/api';

import {
  areValuesEqual,
  type ClaimFields,
  createDraftFromClaim,
  createEmptyDraft,
  type DeviceDocument,
  type Draft,
  DRAFT_SCHEMA_VERSION,
  type DraftRecord,
  type DraftValues,
  isDraft,
  MAX_DOCUMENT_BYTES,
  MAX_DOCUMENT_COUNT,
} from './draft';
import { DraftFiles, type NewDocument, PDF_MIME } from './DraftFiles';
import { DraftStorage } from './DraftStorage';
import { OutboxError } from './OutboxError';
import { SendQueue, type SendQueueOptions } from './SendQueue';

interface OutboxOptions extends Omit<SendQueueOptions, 'storage' | 'files'> {
  userId: string;
  services: Pick<AppServices, 'keyValueStorage' | 'fileStorage' | 'imageEncoder' | 'createUuid'>;
  onRecordsChange: (records: DraftRecord[]) => void;
}

function checkDocumentSize(bytes: number): void {
  if (bytes === 0) throw new OutboxError({ code: 'invalid_document', reason: 'empty' });
  if (bytes > MAX_DOCUMENT_BYTES) throw new OutboxError({ code: 'payload_too_large' });
}

/**
 * One user's drafts and the queue that sends them. Each change resolves once it is durable, and
 * otherwise rejects with an `OutboxError` and leaves the stored draft as it was.
 */
export class Outbox {
  private readonly services: OutboxOptions['services'];
  private readonly files: DraftFiles;
  private readonly storage: DraftStorage;
  private readonly queue: SendQueue;
  /** Claims sent or deleted during this run, which a late autosave must not recreate. */
  private readonly closedClaimIds = new Set<string>();

  constructor({ userId, services, onRecordsChange, ...queueOptions }: OutboxOptions) {
    this.services = services;
    this.files = new DraftFiles(services.fileStorage, userId);
    this.storage = new DraftStorage(services.keyValueStorage, this.files, userId, onRecordsChange);
    this.queue = new SendQueue({
      ...queueOptions,
      files: this.files,
      storage: this.storage,
      onClaimSubmitted: (claim) => {
        this.closedClaimIds.add(claim.id);
        queueOptions.onClaimSubmitted(claim);
      },
    });
  }

  async loadDrafts(): Promise<void> {
    await this.storage.loadRecords();
  }

  /** Attempts every queued claim now. Never rejects. */
  flush(): Promise<void> {
    return this.queue.flush();
  }

  /** Ends sending. Saves still succeed, so a form that closes with the session keeps its values. */
  stop(): void {
    this.queue.stop();
  }

  /** Keeps a queued claim unsent until `resumeSending`, `submitDraft` or the next launch. */
  suspendSending(claimId: string): void {
    this.queue.suspendClaim(claimId);
  }

  resumeSending(claimId: string): void {
    if (this.queue.resumeClaim(claimId)) void this.flush();
  }

  saveDraft(claimId: string, values: DraftValues): Promise<void> {
    return this.storage.updateRecord(claimId, (record) => {
      if (this.closedClaimIds.has(claimId)) return record;
      if (isDraft(record) && areValuesEqual(record.values, values)) return record;
      return { ...this.beginEdit(claimId, record), values: { ...values } };
    });
  }

  startDraftFromClaim(claim: Claim): Promise<void> {
    return this.storage.updateRecord(claim.id, (record) => {
      this.closedClaimIds.delete(claim.id);
      return isDraft(record) ? record : createDraftFromClaim(claim);
    });
  }

  async attachImage(claimId: string, kind: DocumentKind, sourceUri: string): Promise<void> {
    const { uri, mime } = await this.services.imageEncoder.encodeImage(sourceUri).catch(() => {
      throw new OutboxError({ code: 'unreadable_image' });
    });
    await this.attachFile(claimId, uri, { kind, mime, fileName: null });
  }

  async attachPdf(claimId: string, kind: DocumentKind, pdf: PickedPdf): Promise<void> {
    if (pdf.bytes !== null) checkDocumentSize(pdf.bytes);
    await this.attachFile(claimId, pdf.uri, { kind, mime: PDF_MIME, fileName: pdf.fileName });
  }

  async removeDocument(claimId: string, documentId: string): Promise<void> {
    const document = this.getDrafts()
      .flatMap((draft) => draft.documents)
      .find(({ id }) => id === documentId);
    await this.storage.updateRecord(claimId, (record) => {
      if (!isDraft(record)) return record;
      return {
        ...this.beginEdit(claimId, record),
        documents: record.documents.filter(({ id }) => id !== documentId),
        refusal: record.refusal?.documentId === documentId ? null : record.refusal,
      };
    });
    if (document?.source === 'device') await this.files.deleteDocument(document);
  }

  /** Resolves when the claim is queued. Sending continues in the background. */
  async submitDraft(claimId: string, values: DraftValues, fields: ClaimFields): Promise<void> {
    await this.storage.updateRecord(claimId, (record) => {
      if (this.closedClaimIds.has(claimId)) return record;
      if (isDraft(record) && record.state !== 'editing' && areValuesEqual(record.values, values)) {
        return record;
      }
      return {
        ...this.beginEdit(claimId, record),
        state: 'queued',
        sequenceNumber: this.getNextSequenceNumber(),
        values: { ...values },
        fields,
        refusal: null,
        mayExistOnServer: true,
      };
    });
    this.queue.resumeClaim(claimId);
    void this.flush();
  }

  /** Also deletes the claim on the server, once it is reachable, if that claim is still a draft. */
  async deleteDraft(claimId: string): Promise<void> {
    await this.storage.updateRecord(claimId, (record) => {
      if (record?.state === 'submitting') throw new OutboxError({ code: 'draft_locked' });
      return this.beginDelete(claimId, record);
    });
    this.closedClaimIds.add(claimId);
    void this.flush();
  }

  /** For sign-out: removes the content of every draft from the device, whatever its state. */
  async deleteAllDrafts(): Promise<void> {
    for (const { id } of this.getDrafts()) {
      await this.storage.updateRecord(id, (record) => this.beginDelete(id, record));
      this.closedClaimIds.add(id);
    }
  }

  private async attachFile(
    claimId: string,
    temporaryUri: string,
    description: Omit<NewDocument, 'id'>,
  ): Promise<void> {
    let document: DeviceDocument | undefined;
    try {
      await this.storage.updateRecord(claimId, async (record) => {
        if (this.closedClaimIds.has(claimId)) throw new OutboxError({ code: 'already_submitted' });
        const draft = this.beginEdit(claimId, record);
        if (draft.documents.length >= MAX_DOCUMENT_COUNT) {
          throw new OutboxError({ code: 'too_many_documents' });
        }
        const id = this.services.createUuid();
        document = await this.files.importDocument(claimId, temporaryUri, { ...description, id });
        checkDocumentSize(document.bytes);
        return { ...draft, documents: [...draft.documents, document] };
      });
    } catch (error) {
      if (document) await this.files.deleteDocument(document);
      throw error;
    }
  }

  /** Takes the draft out of the queue. Call it under the storage lock. */
  private beginEdit(claimId: string, record: DraftRecord | undefined): Draft {
    if (!isDraft(record)) return createEmptyDraft(claimId);
    if (record.state === 'submitting') throw new OutboxError({ code: 'draft_locked' });

    this.queue.abortAttempt(claimId);
    // An attempt may have changed the version on the server, and only an edit may adopt that.
    const wasAttempted = record.state === 'queued' || record.refusal !== null;
    return {
      ...record,
      state: 'editing',
      fields: null,
      baseVersion: wasAttempted ? null : record.baseVersion,
      updatedAt: new Date().toISOString(),
    };
  }

  /** Returns the tombstone that replaces the draft, if it needs one. Call it under the lock. */
  private beginDelete(claimId: string, record: DraftRecord | undefined): DraftRecord | undefined {
    this.queue.abortAttempt(claimId);
    if (isDraft(record) && !record.mayExistOnServer) return undefined;
    return {
      schemaVersion: DRAFT_SCHEMA_VERSION,
      id: claimId,
      state: 'deleting',
      sequenceNumber: this.getNextSequenceNumber(),
    };
  }

  private getDrafts(): Draft[] {
    return this.storage.getRecords().filter(isDraft);
  }

  private getNextSequenceNumber(): number {
    return Math.max(0, ...this.storage.getRecords().map((record) => record.sequenceNumber)) + 1;
  }
}
