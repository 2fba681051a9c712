import { OutboxError } from '~/outbox/OutboxError';

import type { FakeClaimGateway } from './FakeClaimGateway';
import { OutboxHarness } from './OutboxHarness';
import { buildClaim, buildClaimDocument } from '../../dev/cannedApi/fixtures';

const CLAIM_ID = 'claim-a';

let harness: OutboxHarness;
let server: FakeClaimGateway;

beforeEach(() => {
  harness = new OutboxHarness();
  server = harness.server;
});

afterEach(() => harness.outbox.stop());

async function startEditingReturnedClaim() {
  const claim = buildClaim({ id: CLAIM_ID, status: 'returned', version: 3 });
  server.claims.set(CLAIM_ID, claim);
  await harness.outbox.startDraftFromClaim(claim);
  return claim;
}

describe('a returned claim', () => {
  test('is resubmitted with its new amount and its replaced receipt', async () => {
    const claim = await startEditingReturnedClaim();
    await harness.outbox.removeDocument(CLAIM_ID, claim.documents[0].id);

    await harness.queueClaim(CLAIM_ID, 12_000);

    expect(server.findClaim(CLAIM_ID)).toMatchObject({ status: 'submitted', claimedSen: 12_000 });
    expect(server.getDocumentContents(CLAIM_ID)).toEqual([`JPEG of receipt ${CLAIM_ID}`]);
  });

  test('is resubmitted when the removal of a document answers 404', async () => {
    const claim = await startEditingReturnedClaim();
    await harness.outbox.removeDocument(CLAIM_ID, claim.documents[0].id);
    jest.spyOn(server, 'deleteDocument').mockRejectedValue(new OutboxError({ code: 'not_found' }));

    await harness.queueClaim(CLAIM_ID);

    expect(server.submissions).toHaveLength(1);
  });

  test('is resubmitted after the response to its update is lost', async () => {
    await startEditingReturnedClaim();
    harness.dropNextResponse('updateClaim');
    await harness.submitAmount(CLAIM_ID, 12_000);

    await harness.outbox.flush();

    expect(server.submissions).toEqual([{ claimId: CLAIM_ID, version: 4 }]);
  });

  test('keeps its edits when another device has already resubmitted it', async () => {
    await startEditingReturnedClaim();
    await server.submitClaim(CLAIM_ID, 3);

    await harness.submitAmount(CLAIM_ID, 12_000);

    expect(harness.drafts).toMatchObject([
      { refusal: { code: 'already_submitted' }, values: { amount: '120.00' } },
    ]);
  });

  test('stays on the server when its draft is deleted', async () => {
    await startEditingReturnedClaim();

    await harness.outbox.deleteDraft(CLAIM_ID);
    await jest.runAllTimersAsync();

    expect(server.findClaim(CLAIM_ID).status).toBe('returned');
  });

  test('keeps its receipt on the server when the replacement is missing', async () => {
    const claim = await startEditingReturnedClaim();
    await harness.outbox.removeDocument(CLAIM_ID, claim.documents[0].id);
    jest.spyOn(harness.services.fileStorage, 'hasFile').mockResolvedValue(false);

    await harness.queueClaim(CLAIM_ID);

    expect(server.findClaim(CLAIM_ID).documents).toEqual(claim.documents);
  });

  test('whose draft is unreadable regains its documents instead of deleting them', async () => {
    const { documents, referenceNo } = await startEditingReturnedClaim();
    harness.services.keyValueStorage.items.set(`draft:user-1:${CLAIM_ID}`, '{"schemaVer');
    await harness.restartOutbox();

    await harness.queueClaim(CLAIM_ID);

    expect(server.findClaim(CLAIM_ID)).toMatchObject({ status: 'returned', documents });
    expect(harness.drafts).toMatchObject([
      { referenceNo, documents: [{ id: documents[0].id }, { source: 'device' }] },
    ]);
  });

  describe('whose documents another device changes during the edit', () => {
    const newReceipt = buildClaimDocument({ id: 'new-receipt', claimId: CLAIM_ID });

    beforeEach(async () => {
      await startEditingReturnedClaim();
      server.changeClaim(CLAIM_ID, { notes: 'Second phone', documents: [newReceipt] });
      await harness.submitAmount(CLAIM_ID, 12_000);
    });

    test('shows the current documents beside the typed values', () => {
      expect(harness.drafts).toMatchObject([
        {
          refusal: { code: 'stale_version' },
          values: { amount: '120.00' },
          documents: [{ id: newReceipt.id }],
        },
      ]);
    });

    test('keeps those documents at the next Submit', async () => {
      await harness.submitAmount(CLAIM_ID, 12_000);

      const expectedClaim = { status: 'submitted', documents: [newReceipt] };
      expect(server.findClaim(CLAIM_ID)).toMatchObject(expectedClaim);
    });
  });

  describe('that is returned again during the edit', () => {
    beforeEach(async () => {
      await startEditingReturnedClaim();
      await server.submitClaim(CLAIM_ID, 3);
      server.returnClaim(CLAIM_ID);
    });

    test.each([
      ['changed', 12_000],
      ['unchanged', 15_000],
    ])('is refused as stale with %s fields', async (_name, claimedSen) => {
      await harness.submitAmount(CLAIM_ID, claimedSen);

      expect(server.findClaim(CLAIM_ID).status).toBe('returned');
      expect(harness.drafts).toMatchObject([{ refusal: { code: 'stale_version' } }]);
    });

    test('adopts the new version at the next edit', async () => {
      await harness.submitAmount(CLAIM_ID, 12_000);

      await harness.submitAmount(CLAIM_ID, 11_000);

      expect(server.findClaim(CLAIM_ID)).toMatchObject({ status: 'submitted', claimedSen: 11_000 });
    });
  });
});
