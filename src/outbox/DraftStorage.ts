import type { KeyValueStorage } from '~/services/KeyValueStorage';
import { createMutex } from '~/utils/createMutex';
import { parseJson } from '~/utils/parseJson';

import {
  createEmptyDraft,
  type DraftRecord,
  draftRecordSchema,
  isDraft,
  recoverableRecordSchema,
} from './draft';
import type { DraftFiles } from './DraftFiles';
import { OutboxError } from './OutboxError';

type OptionalRecord = DraftRecord | undefined;

interface StoredRecord {
  record: OptionalRecord;
  /** The stored text when it fails the schema. `record` then holds what could be recovered. */
  unreadableText?: string;
}

/** One user's draft records, each under its own key. */
export class DraftStorage {
  private readonly records = new Map<string, DraftRecord>();
  private readonly runExclusively = createMutex();
  private readonly keyPrefix: string;
  private readonly backupKeyPrefix: string;
  private isLoaded = false;

  constructor(
    private readonly keyValueStorage: KeyValueStorage,
    private readonly files: DraftFiles,
    userId: string,
    private readonly onChange: (records: DraftRecord[]) => void,
  ) {
    this.keyPrefix = `draft:${userId}:`;
    this.backupKeyPrefix = `unreadableDraft:${userId}:`;
  }

  getRecords(): DraftRecord[] {
    return [...this.records.values()];
  }

  /** Reads every record once. Resolves to `false` when a read fails; the next call then retries. */
  loadRecords(): Promise<boolean> {
    return this.runExclusively(async () => {
      if (this.isLoaded) return true;
      this.isLoaded = await this.readAllRecords().catch(() => false);
      this.onChange(this.getRecords());
      return this.isLoaded;
    });
  }

  /**
   * Replaces a record with the result of `applyChange`, or deletes it when that is `undefined`, and
   * resolves once the write is durable. The record is read from storage, not from memory, so one
   * that cannot be read is never overwritten.
   */
  async updateRecord(
    claimId: string,
    applyChange: (record: OptionalRecord) => OptionalRecord | Promise<OptionalRecord>,
  ): Promise<void> {
    try {
      await this.runExclusively(async () => {
        const stored = await this.readRecord(claimId);
        const record = await applyChange(stored.record);
        if (record !== stored.record) await this.writeRecord(claimId, record, stored);
        if (record) this.records.set(claimId, record);
        else this.records.delete(claimId);
        this.onChange(this.getRecords());
      });
    } catch (error) {
      throw error instanceof OutboxError ? error : new OutboxError({ code: 'storage_error' });
    }
  }

  /** Resolves to `false` when the read of any record fails. */
  private async readAllRecords(): Promise<boolean> {
    const claimIds = (await this.keyValueStorage.getAllKeys())
      .filter((key) => key.startsWith(this.keyPrefix))
      .map((key) => key.slice(this.keyPrefix.length));
    const results = await Promise.allSettled(
      claimIds.map(async (claimId) => {
        const { record } = await this.readRecord(claimId);
        if (record) this.records.set(claimId, record);
      }),
    );
    await this.files.deleteOrphanDirectories(claimIds);
    return results.every((result) => result.status === 'fulfilled');
  }

  private async readRecord(claimId: string): Promise<StoredRecord> {
    const text = await this.keyValueStorage.getItem(this.keyPrefix + claimId);
    if (text === null) return { record: undefined };

    const record = parseJson(text, draftRecordSchema);
    if (record?.id === claimId) return { record };

    return {
      unreadableText: text,
      record: {
        ...createEmptyDraft(claimId),
        ...parseJson(text, recoverableRecordSchema),
        documents: await this.files.recoverDocuments(claimId),
        refusal: { code: 'unreadable_draft' },
        mayExistOnServer: true,
      },
    };
  }

  private async writeRecord(
    claimId: string,
    record: OptionalRecord,
    { unreadableText }: StoredRecord,
  ): Promise<void> {
    const key = this.keyPrefix + claimId;
    const backupKey = this.backupKeyPrefix + claimId;

    if (!isDraft(record)) {
      await this.keyValueStorage.removeItem(backupKey);
    } else if (unreadableText !== undefined) {
      await this.keyValueStorage.setItem(backupKey, unreadableText);
    }

    if (record) await this.keyValueStorage.setItem(key, JSON.stringify(record));
    else await this.keyValueStorage.removeItem(key);

    if (!isDraft(record)) await this.files.deleteClaimDirectory(claimId);
  }
}
