import fc from 'fast-check';

import { OutboxHarness, rejectAsOffline } from './OutboxHarness';
import { buildClaim } from '../../dev/cannedApi/fixtures';
import { buildClaimFields, buildDraftValues } from '../support/drafts';

const requestFault = fc.oneof(
  { weight: 2, arbitrary: fc.constant('none') },
  fc.constantFrom(
    'dropRequest',
    'dropResponse',
    'delayRequest',
    'deliverDelayedRequests',
    'restartBefore',
    'restartAfter',
    'returnClaimsAndDropResponse',
  ),
);

const storageFault = fc.oneof(
  { weight: 6, arbitrary: fc.constant('none') },
  fc.constantFrom('fail', 'restartBefore', 'restartAfter'),
);

const claimPlan = fc.record({
  claimedSen: fc.integer({ min: 1, max: 60_000 }),
  photoCount: fc.integer({ min: 1, max: 3 }),
  isResubmission: fc.boolean(),
});

type ClaimPlan = (typeof claimPlan extends fc.Arbitrary<infer Plan> ? Plan : never) & {
  id: string;
};

function getPhotoContents({ id, photoCount }: ClaimPlan) {
  return Array.from({ length: photoCount }, (_, index) => `${id} photo ${index}`);
}

async function queuePlannedClaim({ outbox, server, services }: OutboxHarness, plan: ClaimPlan) {
  const { id, claimedSen } = plan;
  if (plan.isResubmission) {
    const claim = buildClaim({ id, status: 'returned', version: 3 });
    server.claims.set(id, claim);
    await outbox.startDraftFromClaim(claim);
    await outbox.removeDocument(id, claim.documents[0].id);
  }
  for (const content of getPhotoContents(plan)) {
    await outbox.attachImage(id, 'receipt', services.fileStorage.createTemporaryFile(content));
  }
  await outbox.submitDraft(id, buildDraftValues(claimedSen), buildClaimFields(claimedSen));
}

/** Applies the next fault to each call, and none once `faults` is exhausted. */
function createFaultInjector(harness: OutboxHarness, faults: string[]) {
  const remainingFaults = [...faults];
  const delayedCalls: (() => Promise<unknown>)[] = [];

  async function deliverDelayedCalls() {
    await Promise.allSettled(delayedCalls.splice(0).map((performCall) => performCall()));
  }

  function returnSubmittedClaims() {
    for (const { id, status } of harness.server.claims.values()) {
      if (status === 'submitted') harness.server.returnClaim(id);
    }
  }

  function restartApp() {
    void harness.restartOutbox().then(() => harness.outbox.flush());
  }

  async function injectFault(performCall: () => Promise<unknown>) {
    switch (remainingFaults.shift()) {
      case 'fail':
        throw new Error('database or disk is full');
      case 'dropRequest':
        return rejectAsOffline();
      case 'dropResponse':
        return performCall().finally(rejectAsOffline);
      case 'returnClaimsAndDropResponse':
        return performCall().then(returnSubmittedClaims).finally(rejectAsOffline);
      case 'delayRequest':
        delayedCalls.push(performCall);
        return rejectAsOffline();
      case 'deliverDelayedRequests':
        return deliverDelayedCalls().then(performCall);
      case 'restartBefore':
        return restartApp();
      case 'restartAfter':
        return performCall().finally(restartApp);
      default:
        return performCall();
    }
  }

  return { injectFault, deliverDelayedCalls };
}

async function sendClaimsWithFaults(
  plans: ClaimPlan[],
  requestFaults: string[],
  storageFaults: string[],
) {
  const harness = new OutboxHarness();
  harness.isOnline = false;
  for (const plan of plans) await queuePlannedClaim(harness, plan);

  const network = createFaultInjector(harness, requestFaults);
  harness.interceptRequest = network.injectFault;
  harness.interceptStorageCall = createFaultInjector(harness, storageFaults).injectFault;
  await jest.runAllTimersAsync();
  await network.deliverDelayedCalls();

  harness.interceptStorageCall = (performCall) => performCall();
  await harness.restartOutbox();
  return harness;
}

function expectSubmittedOnceOrEditable(
  { drafts, server, services }: OutboxHarness,
  plan: ClaimPlan,
) {
  const expectedContents = getPhotoContents(plan).map((content) => `JPEG of ${content}`);
  const submissions = server.submissions.filter(({ claimId }) => claimId === plan.id);
  const localContents = [...services.fileStorage.files.values()].filter((content) =>
    content.includes(plan.id),
  );
  const draft = drafts.find(({ id }) => id === plan.id);

  if (draft) {
    expect(draft).toMatchObject({
      state: 'editing',
      refusal: { code: 'over_balance' },
      values: buildDraftValues(plan.claimedSen),
    });
    expect(localContents).toEqual(expectedContents);
    expect(submissions.length).toBeLessThanOrEqual(1);
  } else {
    expect(submissions).toHaveLength(1);
    expect(server.findClaim(plan.id)).toMatchObject(buildClaimFields(plan.claimedSen));
    expect(server.getDocumentContents(plan.id)).toEqual(expectedContents);
    expect(localContents).toEqual([]);
  }
}

test('every queued claim ends submitted exactly once or editable with its reason', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(claimPlan, { minLength: 1, maxLength: 4 }),
      fc.array(requestFault, { maxLength: 50, size: 'max' }),
      fc.array(storageFault, { maxLength: 80, size: 'max' }),
      async (claimPlans, requestFaults, storageFaults) => {
        const plans = claimPlans.map((plan, index) => ({ ...plan, id: `claim-${index}` }));

        const harness = await sendClaimsWithFaults(plans, requestFaults, storageFaults);

        for (const plan of plans) expectSubmittedOnceOrEditable(harness, plan);
      },
    ),
    { seed: 20270108, numRuns: 200 },
  );
});
