import { EMPTY_DRAFT_VALUES, MAX_DOCUMENT_BYTES, MAX_DOCUMENT_COUNT } from '~/outbox/draft';

import { OutboxHarness } from './OutboxHarness';
import { buildClaimFields, buildDraftValues } from '../support/drafts';

const CLAIM_ID = 'claim-a';
const RECORD_KEY = `draft:user-1:${CLAIM_ID}`;

let harness: OutboxHarness;

beforeEach(() => {
  harness = new OutboxHarness();
});

afterEach(() => harness.outbox.stop());

function attachPhoto() {
  const uri = harness.services.fileStorage.createTemporaryFile('photo');
  return harness.outbox.attachImage(CLAIM_ID, 'receipt', uri);
}

function expectErrorCode(operation: Promise<void>, code: string) {
  return expect(operation).rejects.toMatchObject({ apiError: { code } });
}

describe('a draft', () => {
  test('keeps a half-typed amount through a restart', async () => {
    const values = { ...EMPTY_DRAFT_VALUES, amount: '1,2' };
    await harness.outbox.saveDraft(CLAIM_ID, values);

    await harness.restartOutbox();

    expect(harness.drafts).toMatchObject([{ id: CLAIM_ID, values }]);
  });

  test('keeps both of two concurrent changes', async () => {
    await Promise.all([attachPhoto(), harness.outbox.saveDraft(CLAIM_ID, buildDraftValues())]);

    expect(harness.drafts).toMatchObject([
      { values: buildDraftValues(), documents: [{ kind: 'receipt' }] },
    ]);
  });

  test('is neither listed nor sent for another user', async () => {
    harness.isOnline = false;
    await harness.queueClaim(CLAIM_ID);
    await harness.restartOutbox('user-2');
    harness.isOnline = true;

    await harness.outbox.flush();

    expect(harness.drafts).toEqual([]);
    expect(harness.server.claims.size).toBe(0);
  });

  test('leaves nothing on the device when it is deleted', async () => {
    await attachPhoto();

    await harness.outbox.deleteDraft(CLAIM_ID);

    expect(harness.services.keyValueStorage.items.size).toBe(0);
    expect(harness.services.fileStorage.files.size).toBe(0);
  });
});

describe('an attachment', () => {
  test('is stored in the format that the encoder chose', async () => {
    const uri = harness.services.fileStorage.createTemporaryFile('WebP');
    harness.services.imageEncoder.encodeImage.mockResolvedValue({ uri, mime: 'image/webp' });

    await attachPhoto();

    expect(harness.drafts).toMatchObject([
      { documents: [{ mime: 'image/webp', path: expect.stringMatching(/\.webp$/) }] },
    ]);
  });

  test('that the encoder cannot read is refused, and the original is not stored', async () => {
    harness.services.imageEncoder.encodeImage.mockRejectedValue(new Error('unsupported HEIC'));

    await expectErrorCode(attachPhoto(), 'unreadable_image');

    expect(harness.services.fileStorage.files.size).toBe(0);
  });

  test.each([
    { bytes: MAX_DOCUMENT_BYTES + 1, isSizeReported: true, code: 'payload_too_large' },
    { bytes: MAX_DOCUMENT_BYTES + 1, isSizeReported: false, code: 'payload_too_large' },
    { bytes: 0, isSizeReported: true, code: 'invalid_document' },
  ])('of $bytes bytes (reported: $isSizeReported) is $code', async (pdfCase) => {
    const uri = harness.services.fileStorage.createTemporaryFile('x'.repeat(pdfCase.bytes));
    const pdf = { uri, fileName: 'a.pdf', bytes: pdfCase.isSizeReported ? pdfCase.bytes : null };

    await expectErrorCode(harness.outbox.attachPdf(CLAIM_ID, 'support', pdf), pdfCase.code);

    expect(harness.services.fileStorage.files.size).toBe(0);
  });

  test('beyond the eighth is refused', async () => {
    await Promise.all(Array.from({ length: MAX_DOCUMENT_COUNT }, attachPhoto));

    await expectErrorCode(attachPhoto(), 'too_many_documents');
  });

  test('is deleted from the device when it is removed', async () => {
    await attachPhoto();

    await harness.outbox.removeDocument(CLAIM_ID, harness.drafts[0].documents[0].id);

    expect(harness.services.fileStorage.files.size).toBe(0);
  });

  test('without a record is deleted at launch', async () => {
    await attachPhoto();
    harness.services.keyValueStorage.items.clear();

    await harness.restartOutbox();

    expect(harness.services.fileStorage.files.size).toBe(0);
  });
});

describe('when storage is full', () => {
  test.each([
    ['a save', () => harness.outbox.saveDraft(CLAIM_ID, buildDraftValues(9_000))],
    ['an attachment', attachPhoto],
    [
      'a submit',
      () => harness.outbox.submitDraft(CLAIM_ID, buildDraftValues(), buildClaimFields()),
    ],
  ])('%s is refused and changes nothing', async (_name, changeDraft) => {
    await harness.outbox.saveDraft(CLAIM_ID, buildDraftValues());
    const expectedDrafts = harness.drafts;
    jest.spyOn(harness.services.keyValueStorage, 'setItem').mockRejectedValue(new Error('full'));

    await expectErrorCode(changeDraft(), 'storage_error');

    expect(harness.drafts).toEqual(expectedDrafts);
    expect(harness.services.fileStorage.files.size).toBe(0);
  });
});

describe.each([
  ['truncated JSON', '{"schemaVersion":1,"id":"cla'],
  ['a newer schemaVersion', `{"schemaVersion":2,"id":"${CLAIM_ID}","state":"queued"}`],
])('a record with %s', (_name, text) => {
  beforeEach(async () => {
    await attachPhoto();
    harness.services.keyValueStorage.items.set(RECORD_KEY, text);
    await harness.restartOutbox();
  });

  test('is editable, with its reason and its files', () => {
    expect(harness.drafts).toMatchObject([
      {
        state: 'editing',
        refusal: { code: 'unreadable_draft' },
        documents: [{ kind: 'receipt', mime: 'image/jpeg' }],
      },
    ]);
  });

  test('stays as it is while another claim is sent', async () => {
    await harness.queueClaim('claim-b');

    expect(harness.server.submissions).toMatchObject([{ claimId: 'claim-b' }]);
    expect(harness.services.keyValueStorage.items.get(RECORD_KEY)).toBe(text);
  });

  test('is preserved when the member fills the draft in again', async () => {
    await harness.outbox.saveDraft(CLAIM_ID, buildDraftValues());

    expect([...harness.services.keyValueStorage.items.values()]).toContain(text);
  });
});

test('a record that fails its schema keeps the typed values that are readable', async () => {
  const values = buildDraftValues();
  const text = JSON.stringify({ schemaVersion: 2, id: CLAIM_ID, values });
  harness.services.keyValueStorage.items.set(RECORD_KEY, text);

  await harness.restartOutbox();

  expect(harness.drafts).toMatchObject([{ values, refusal: { code: 'unreadable_draft' } }]);
});

describe('a record whose read fails', () => {
  let getItem: jest.SpyInstance;

  beforeEach(async () => {
    harness.isOnline = false;
    await harness.queueClaim(CLAIM_ID);
    getItem = jest.spyOn(harness.services.keyValueStorage, 'getItem');
    getItem.mockRejectedValue(new Error('I/O error'));
    await harness.restartOutbox();
    harness.isOnline = true;
    await harness.outbox.flush();
  });

  test('is not overwritten', async () => {
    const expectedText = harness.services.keyValueStorage.items.get(RECORD_KEY);

    await expectErrorCode(harness.outbox.saveDraft(CLAIM_ID, EMPTY_DRAFT_VALUES), 'storage_error');

    expect(harness.services.keyValueStorage.items.get(RECORD_KEY)).toBe(expectedText);
  });

  test('is sent once it can be read', async () => {
    getItem.mockRestore();

    await jest.runAllTimersAsync();

    expect(harness.server.getDocumentContents(CLAIM_ID)).toEqual([`JPEG of receipt ${CLAIM_ID}`]);
  });
});
