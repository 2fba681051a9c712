import type { ApiError } from '~/store/api';
import { createMutex } from '~/utils/createMutex';
import { MINUTE_MS } from '~/utils/dates';
import { getBackoffDelayMs } from '~/utils/getBackoffDelayMs';

import type { DraftRecord } from './draft';
import { OutboxError } from './OutboxError';
import { type SendContext, sendRecord, type UploadProgress } from './sendRecord';

const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
/** Backoff is keyed by claim id. This key gives a failed read of the records its own. */
const LOAD_RETRY_KEY = 'load';

export interface SendProgress {
  isSending: boolean;
  /** The retryable error that ended the last attempt. */
  error: ApiError | null;
  /** By document id. */
  uploads: Record<string, UploadProgress>;
}

export const IDLE_PROGRESS: SendProgress = { isSending: false, error: null, uploads: {} };

export interface SendQueueOptions extends Omit<SendContext, 'signal' | 'onUploadProgress'> {
  onProgressChange: (claimId: string, progress: SendProgress) => void;
}

/** Sends records one at a time. A record that fails waits out its own backoff and blocks no other. */
export class SendQueue {
  private readonly runExclusively = createMutex();
  private readonly failureCounts = new Map<string, number>();
  private readonly retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly suspendedClaimIds = new Set<string>();
  private activeAttempt: { claimId: string; controller: AbortController } | null = null;
  private nextFlush: Promise<void> | null = null;
  private state: 'running' | 'paused' | 'stopped' = 'running';

  constructor(private readonly options: SendQueueOptions) {}

  /** Attempts every pending record now, whatever its backoff. Never rejects. */
  flush(): Promise<void> {
    // Calls made during one pass share the next pass.
    this.nextFlush ??= this.runExclusively(() => {
      this.nextFlush = null;
      if (this.state === 'paused') this.state = 'running';
      this.resetBackoff();
      return this.sendDueRecords();
    });
    return this.nextFlush;
  }

  abortAttempt(claimId: string): void {
    if (this.activeAttempt?.claimId === claimId) this.activeAttempt.controller.abort();
    this.options.onProgressChange(claimId, IDLE_PROGRESS);
  }

  suspendClaim(claimId: string): void {
    this.suspendedClaimIds.add(claimId);
    this.abortAttempt(claimId);
  }

  /** Returns whether the claim was suspended. It is attempted in the next pass. */
  resumeClaim(claimId: string): boolean {
    return this.suspendedClaimIds.delete(claimId);
  }

  stop(): void {
    this.state = 'stopped';
    this.resetBackoff();
    this.activeAttempt?.controller.abort();
  }

  private resetBackoff(): void {
    this.retryTimers.forEach((timer) => clearTimeout(timer));
    this.retryTimers.clear();
    this.failureCounts.clear();
  }

  /** Attempts each due record once, so that slow failures cannot starve the records behind them. */
  private async sendDueRecords(): Promise<void> {
    const { storage } = this.options;
    const isLoaded = await storage.loadRecords();
    if (!isLoaded && this.state === 'running') this.scheduleRetry(LOAD_RETRY_KEY);

    const records = storage.getRecords();
    records.sort((left, right) => left.sequenceNumber - right.sequenceNumber);
    for (const { id } of records) {
      if (this.suspendedClaimIds.has(id)) continue;
      // The member may have changed the record during the previous attempt.
      const record = storage.getRecords().find((stored) => stored.id === id);
      const isDue = record && record.state !== 'editing' && !this.retryTimers.has(id);
      if (isDue && this.state === 'running') await this.attemptSend(record);
    }
  }

  private async attemptSend(record: DraftRecord): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    let progress = IDLE_PROGRESS;
    const reportProgress = (changes: Partial<SendProgress>): void => {
      progress = { ...progress, ...changes };
      if (!signal.aborted) this.options.onProgressChange(record.id, progress);
    };
    const onUploadProgress = (documentId: string, upload: UploadProgress): void =>
      reportProgress({ uploads: { ...progress.uploads, [documentId]: upload } });

    this.activeAttempt = { claimId: record.id, controller };
    reportProgress({ isSending: true });
    try {
      await sendRecord(record, { ...this.options, signal, onUploadProgress });
      reportProgress(IDLE_PROGRESS);
    } catch (error) {
      if (signal.aborted) return;
      // The gateway rejects only with an OutboxError, so any other error comes from the device.
      const { apiError } =
        error instanceof OutboxError ? error : new OutboxError({ code: 'storage_error' });
      reportProgress({ isSending: false, error: apiError });
      if (apiError.code === 'invalid_token') this.state = 'paused';
      else this.scheduleRetry(record.id);
    } finally {
      this.activeAttempt = null;
    }
  }

  private scheduleRetry(retryKey: string): void {
    clearTimeout(this.retryTimers.get(retryKey));
    const failureCount = (this.failureCounts.get(retryKey) ?? 0) + 1;
    const timer = setTimeout(
      () => {
        this.retryTimers.delete(retryKey);
        void this.runExclusively(() => this.sendDueRecords());
      },
      getBackoffDelayMs(failureCount, MAX_RETRY_DELAY_MS),
    );
    this.failureCounts.set(retryKey, failureCount);
    this.retryTimers.set(retryKey, timer);
  }
}
