import type { ClaimGateway } from '~/outbox/ClaimGateway';
import { type Draft, isDraft } from '~/outbox/draft';
import { Outbox } from '~/outbox/Outbox';
import { OutboxError } from '~/outbox/OutboxError';
import type { SendProgress } from '~/outbox/SendQueue';

import { FakeClaimGateway } from './FakeClaimGateway';
import { createFakeServices } from '../support/createFakeServices';
import { buildClaimFields, buildDraftValues, queueClaim } from '../support/drafts';

type Interceptor = (performCall: () => Promise<unknown>) => Promise<unknown>;

function interceptCalls<Target extends object>(target: Target, interceptCall: Interceptor): Target {
  return new Proxy(target, {
    get:
      (_target, name) =>
      (...args: unknown[]) =>
        interceptCall(() => Reflect.apply(Reflect.get(target, name), target, args)),
  });
}

export function rejectAsOffline(): Promise<never> {
  return Promise.reject(new OutboxError({ code: 'network_error' }));
}

/** An outbox on a fake device. The device and the server outlive `restartOutbox`. */
export class OutboxHarness {
  readonly services = createFakeServices();
  readonly server = new FakeClaimGateway(this.services.fileStorage);
  readonly progressByClaimId = new Map<string, SendProgress>();
  drafts: Draft[] = [];
  isOnline = true;
  interceptRequest: Interceptor = (sendRequest) =>
    this.isOnline ? sendRequest() : rejectAsOffline();
  interceptStorageCall: Interceptor = (performCall) => performCall();
  private launchCount = 0;
  outbox = this.createOutbox('user-1');

  /** Kills the running outbox, whose pending calls then never settle, and starts another. */
  async restartOutbox(userId = 'user-1') {
    this.outbox.stop();
    this.launchCount += 1;
    this.outbox = this.createOutbox(userId);
    await this.outbox.loadDrafts();
  }

  /** Resolves after the first attempt. Needs fake timers. */
  async queueClaim(claimId: string, claimedSen?: number) {
    await queueClaim(this.outbox, this.services, claimId, claimedSen);
    await jest.advanceTimersByTimeAsync(0);
  }

  /** Submits the draft with its current documents, and resolves after the first attempt. */
  async submitAmount(claimId: string, claimedSen: number) {
    const values = buildDraftValues(claimedSen);
    await this.outbox.submitDraft(claimId, values, buildClaimFields(claimedSen));
    await jest.advanceTimersByTimeAsync(0);
  }

  dropNextResponse(method: 'submitClaim' | 'updateClaim') {
    jest
      .spyOn(this.server, method)
      .mockImplementationOnce((...args: unknown[]) =>
        Reflect.apply(FakeClaimGateway.prototype[method], this.server, args).then(rejectAsOffline),
      );
  }

  private createOutbox(userId: string) {
    const { launchCount } = this;
    const suspendStaleCall = () =>
      launchCount === this.launchCount ? undefined : new Promise<never>(() => {});
    const runCall = (interceptCall: Interceptor, performCall: () => Promise<unknown>) =>
      suspendStaleCall() ?? interceptCall(performCall).finally(suspendStaleCall);

    return new Outbox({
      userId,
      services: {
        ...this.services,
        keyValueStorage: interceptCalls(this.services.keyValueStorage, (performCall) =>
          runCall(this.interceptStorageCall, performCall),
        ),
      },
      gateway: interceptCalls<ClaimGateway>(this.server, (sendRequest) =>
        runCall(this.interceptRequest, sendRequest),
      ),
      onRecordsChange: (records) => (this.drafts = records.filter(isDraft)),
      onProgressChange: (claimId, progress) => this.progressByClaimId.set(claimId, progress),
      onClaimSubmitted: () => {},
      onClaimDeleted: () => {},
    });
  }
}
