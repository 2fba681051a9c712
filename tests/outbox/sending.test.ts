import { OutboxError } from '~/outbox/OutboxError';
import type { ApiErrorCode } from '~/store/api';

import type { FakeClaimGateway } from './FakeClaimGateway';
import { OutboxHarness, rejectAsOffline } from './OutboxHarness';
import { createDeferred } from '../support/createDeferred';
import { buildDraftValues } from '../support/drafts';

const CLAIM_ID = 'claim-a';

let harness: OutboxHarness;
let server: FakeClaimGateway;

beforeEach(() => {
  harness = new OutboxHarness();
  server = harness.server;
});

afterEach(() => harness.outbox.stop());

describe('a queued claim', () => {
  test('leaves nothing on the device once it is submitted', async () => {
    await harness.queueClaim(CLAIM_ID);

    expect(server.findClaim(CLAIM_ID).status).toBe('submitted');
    expect(harness.services.keyValueStorage.items.size).toBe(0);
    expect(harness.services.fileStorage.files.size).toBe(0);
  });

  test('is submitted once when Submit is tapped twice', async () => {
    const photoUri = harness.services.fileStorage.createTemporaryFile('photo');
    await harness.outbox.attachImage(CLAIM_ID, 'receipt', photoUri);
    const createClaim = jest.spyOn(server, 'createClaim');

    await Promise.all([
      harness.submitAmount(CLAIM_ID, 15_000),
      harness.submitAmount(CLAIM_ID, 15_000),
    ]);

    expect(createClaim).toHaveBeenCalledTimes(1);
    expect(server.submissions).toHaveLength(1);
  });

  test('keeps its bytes through a restart, an emptied cache and a moved directory', async () => {
    harness.isOnline = false;
    await harness.queueClaim(CLAIM_ID);
    await harness.services.fileStorage.deleteTemporaryFiles();
    harness.services.fileStorage.documentDirectoryUri = 'file:///moved';
    await harness.restartOutbox();
    harness.isOnline = true;

    await harness.outbox.flush();

    expect(server.findClaim(CLAIM_ID).status).toBe('submitted');
    expect(server.getDocumentContents(CLAIM_ID)).toEqual([`JPEG of receipt ${CLAIM_ID}`]);
  });

  test('that exceeds the balance becomes editable, and the next claim proceeds', async () => {
    harness.isOnline = false;
    await harness.queueClaim('first', 60_000);
    await harness.queueClaim('second', 60_000);
    await harness.queueClaim('third', 5_000);
    harness.isOnline = true;

    await harness.outbox.flush();

    expect(server.submissions.map(({ claimId }) => claimId)).toEqual(['first', 'third']);
    expect(harness.drafts).toMatchObject([
      { id: 'second', state: 'editing', refusal: { code: 'over_balance' } },
    ]);
  });

  test('is not submitted when the member edits it during an upload', async () => {
    const upload = createDeferred();
    jest.spyOn(server, 'uploadDocument').mockReturnValueOnce(upload.promise);
    await harness.queueClaim(CLAIM_ID);

    await harness.outbox.saveDraft(CLAIM_ID, buildDraftValues(9_000));
    upload.resolve();
    await jest.runAllTimersAsync();

    expect(server.submissions).toEqual([]);
    expect(harness.drafts).toMatchObject([{ state: 'editing', values: { amount: '90.00' } }]);
  });

  test('is not recreated by an autosave that follows its submission', async () => {
    await harness.queueClaim(CLAIM_ID);

    await harness.outbox.saveDraft(CLAIM_ID, buildDraftValues());

    expect(harness.drafts).toEqual([]);
  });
});

describe('a claim that is suspended during an upload', () => {
  beforeEach(async () => {
    const upload = createDeferred();
    jest.spyOn(server, 'uploadDocument').mockReturnValueOnce(upload.promise);
    await harness.queueClaim(CLAIM_ID);
    harness.outbox.suspendSending(CLAIM_ID);
    upload.resolve();
  });

  test('stays queued while other claims are sent', async () => {
    await harness.queueClaim('claim-b');

    expect(server.submissions).toMatchObject([{ claimId: 'claim-b' }]);
    expect(harness.drafts).toMatchObject([{ id: CLAIM_ID, state: 'queued' }]);
  });

  test.each([
    ['resumeSending', async () => harness.outbox.resumeSending(CLAIM_ID)],
    ['submitDraft', () => harness.submitAmount(CLAIM_ID, 15_000)],
    ['a restart', () => harness.restartOutbox().then(() => harness.outbox.flush())],
  ])('is submitted after %s', async (_name, endSuspension) => {
    await endSuspension();
    await jest.advanceTimersByTimeAsync(0);

    expect(server.submissions).toMatchObject([{ claimId: CLAIM_ID }]);
  });
});

describe('after the response to a submit is lost', () => {
  beforeEach(async () => {
    harness.dropNextResponse('submitClaim');
    await harness.queueClaim(CLAIM_ID);
  });

  test('the retry ends as submitted, with no conflict', async () => {
    await harness.outbox.flush();

    expect(server.submissions).toHaveLength(1);
    expect(harness.drafts).toEqual([]);
  });

  test('a claim that is returned before the retry stays returned', async () => {
    server.returnClaim(CLAIM_ID);

    await harness.outbox.flush();

    expect(server.findClaim(CLAIM_ID).status).toBe('returned');
    expect(harness.drafts).toEqual([]);
  });

  test.each([
    ['edited', () => harness.outbox.saveDraft(CLAIM_ID, buildDraftValues(9_000))],
    ['deleted', () => harness.outbox.deleteDraft(CLAIM_ID)],
  ])('the draft cannot be %s', async (_name, changeDraft) => {
    await expect(changeDraft()).rejects.toMatchObject({ apiError: { code: 'draft_locked' } });
  });
});

describe('retries', () => {
  function failEveryCreate(code: ApiErrorCode) {
    return jest.spyOn(server, 'createClaim').mockRejectedValue(new OutboxError({ code }));
  }

  test.each<ApiErrorCode>(['network_error', 'timeout', 'rate_limited', 'server_error'])(
    'continue through a day of %s',
    async (code) => {
      const createClaim = failEveryCreate(code);
      await harness.queueClaim(CLAIM_ID);
      await jest.advanceTimersByTimeAsync(24 * 3_600_000);
      createClaim.mockRestore();

      await jest.advanceTimersByTimeAsync(5 * 60_000);

      expect(server.submissions).toHaveLength(1);
    },
  );

  test('double their delay', async () => {
    const createClaim = failEveryCreate('network_error');
    await harness.queueClaim(CLAIM_ID);

    await jest.advanceTimersByTimeAsync(2_000 + 4_000 + 8_000);

    expect(createClaim).toHaveBeenCalledTimes(4);
  });

  test('of one claim do not block another', async () => {
    const uploadDocument = server.uploadDocument.bind(server);
    jest.spyOn(server, 'uploadDocument').mockImplementation(async (claimId, document) => {
      if (claimId === 'failing') throw new OutboxError({ code: 'server_error' });
      await uploadDocument(claimId, document);
    });
    await harness.queueClaim('failing');

    await harness.queueClaim('healthy');

    expect(server.submissions).toMatchObject([{ claimId: 'healthy' }]);
  });

  test('pause on a 401, and the claim stays queued', async () => {
    const createClaim = failEveryCreate('invalid_token');
    await harness.queueClaim(CLAIM_ID);

    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(createClaim).toHaveBeenCalledTimes(1);
    expect(harness.drafts).toMatchObject([{ state: 'queued' }]);
  });

  test('send no submit while the version cannot be stored', async () => {
    harness.isOnline = false;
    await harness.queueClaim(CLAIM_ID);
    jest.spyOn(harness.services.keyValueStorage, 'setItem').mockRejectedValue(new Error('full'));
    harness.isOnline = true;

    await harness.outbox.flush();

    expect(server.submissions).toEqual([]);
    expect(harness.progressByClaimId.get(CLAIM_ID)?.error?.code).toBe('storage_error');
  });
});

describe('a document', () => {
  test('whose upload fails blocks the submit and is marked for retry', async () => {
    jest.spyOn(server, 'uploadDocument').mockImplementationOnce(rejectAsOffline);

    await harness.queueClaim(CLAIM_ID);

    expect(server.submissions).toEqual([]);
    expect(harness.progressByClaimId.get(CLAIM_ID)?.uploads).toMatchObject({
      [harness.drafts[0].documents[0].id]: { status: 'failed' },
    });
  });

  test('that the server has is not uploaded again', async () => {
    const uploadDocument = jest.spyOn(server, 'uploadDocument');
    await harness.queueClaim(CLAIM_ID, 120_000);

    await harness.submitAmount(CLAIM_ID, 12_000);

    expect(server.findClaim(CLAIM_ID)).toMatchObject({ status: 'submitted', claimedSen: 12_000 });
    expect(uploadDocument).toHaveBeenCalledTimes(1);
  });

  test('that the server refuses is named in the refusal', async () => {
    const detail = { code: 'invalid_document', reason: 'password_protected' } as const;
    jest.spyOn(server, 'uploadDocument').mockRejectedValue(new OutboxError(detail));

    await harness.queueClaim(CLAIM_ID);

    const [draft] = harness.drafts;
    expect(draft.refusal).toEqual({ ...detail, documentId: draft.documents[0].id });
  });

  test('that is missing from the device makes the claim editable', async () => {
    harness.isOnline = false;
    await harness.queueClaim(CLAIM_ID);
    harness.services.fileStorage.files.clear();
    harness.isOnline = true;

    await harness.outbox.flush();

    expect(harness.drafts).toMatchObject([{ state: 'editing', refusal: { code: 'missing_file' } }]);
  });
});

test('deleting a draft offline deletes its copy on the server after a restart', async () => {
  await harness.queueClaim(CLAIM_ID, 120_000);
  harness.isOnline = false;
  await harness.outbox.deleteDraft(CLAIM_ID);
  await harness.restartOutbox();
  harness.isOnline = true;

  await harness.outbox.flush();

  expect(server.claims.size).toBe(0);
  expect(harness.services.keyValueStorage.items.size).toBe(0);
});
