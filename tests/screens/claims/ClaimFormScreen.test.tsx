import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { i18n } from '~/i18n';
import { Outbox } from '~/outbox/Outbox';

import {
  buildAllocation,
  buildClaim,
  buildClaimDocument,
  buildClaimEvent,
  buildDependant,
  buildErrorResponse,
  buildProfile,
  cannedData,
  FIXTURE_REFERENCE_NO,
  mockApi,
} from '../../support/cannedApi';
import {
  attachReceipt,
  openCompletedClaim,
  openNewClaim,
  openWaitingClaim,
  pickTreatmentDate,
  selectDocumentSource,
} from '../../support/claimScreens';
import { setToday } from '../../support/clock';
import { pressControl, typeText } from '../../support/controls';
import { createDeferred } from '../../support/createDeferred';
import type { FakeServices } from '../../support/createFakeServices';
import { renderApp, setOnline } from '../../support/renderApp';

// An automatic retry would race with the controls under test, and could pass in their place.
jest.mock('~/utils/getBackoffDelayMs', () => ({ getBackoffDelayMs: () => 3_600_000 }));

const ACTIONS_PATH = '/claims/:claimId/actions';
const UPLOAD_PATH = '/claims/:claimId/documents';

beforeEach(() => {
  setToday('2027-01-08');
  cannedData.allocations = [buildAllocation({ year: 2027 })];
});

async function openReturnedClaim() {
  const events = [
    buildClaimEvent({
      toStatus: 'returned',
      actorRole: 'verifier',
      comment: 'The receipt says RM120.',
    }),
  ];
  await renderApp({ claims: [buildClaim({ status: 'returned', events })] });
  await pressControl('1 claim needs your correction');
  await pressControl('Edit and resubmit');
}

async function openFailedUpload() {
  mockApi('post', UPLOAD_PATH, buildErrorResponse(500, 'server_error'));
  const app = await openCompletedClaim();
  await pressControl('Submit');
  await screen.findByText('A file didn’t upload');
  mockApi('post', UPLOAD_PATH, ({ body }) => buildClaimDocument({ id: body.id }));
  return app;
}

describe('validation', () => {
  test('clears the missing receipt error once a receipt is attached', async () => {
    await openNewClaim();
    await pressControl('Submit');
    await screen.findByText('Add at least one receipt');

    await attachReceipt();

    await waitFor(() =>
      expect(screen.queryByText('Add at least one receipt')).not.toBeOnTheScreen(),
    );
  });

  test('replaces an amount over the balance with the remaining balance', async () => {
    const requests = mockApi('post', '/claims');
    await openCompletedClaim({ allocations: [buildAllocation({ limitSen: 3980 })] });
    await pressControl('Submit');

    await pressControl('Claim RM39.80 instead');
    await pressControl('Submit');

    await screen.findByText('Claim submitted');
    expect(requests).toMatchObject([{ body: { claimedSen: 3980 } }]);
  });

  test('checks coverage again when the treatment date changes', async () => {
    const coverageEndDate = '2027-01-07';
    await openNewClaim({
      profile: buildProfile({ dependants: [buildDependant({ coverageEndDate })] }),
    });
    await pressControl('Adam');
    await pressControl('Submit');
    await screen.findByText(/was not covered/);

    await pickTreatmentDate(coverageEndDate);

    await waitFor(() => expect(screen.queryByText(/was not covered/)).not.toBeOnTheScreen());
  });
});

describe('earlier claims', () => {
  test('fills in the address and category of a suggested provider', async () => {
    await openNewClaim({
      claims: [
        buildClaim({
          providerName: 'Optik Jelita',
          providerAddress: '8 Jalan Besar',
          category: 'optical',
        }),
      ],
    });

    await pressControl('Use Optik Jelita');

    expect(screen.getByLabelText('Provider address')).toHaveDisplayValue('8 Jalan Besar');
    expect(screen.getByText('Optical')).toBeOnTheScreen();
  });

  test('sends nothing while it warns of a duplicate', async () => {
    const requests = mockApi('post', '/claims');
    await openCompletedClaim({ claims: [buildClaim()] });

    await pressControl('Submit');

    expect(await screen.findByText('Have you claimed this already?')).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  test('submits a duplicate that the member confirms', async () => {
    await openCompletedClaim({ claims: [buildClaim()] });
    await pressControl('Submit');

    await pressControl('Submit anyway');

    expect(await screen.findByText('Claim submitted')).toBeOnTheScreen();
  });
});

describe('sending', () => {
  test('sends the entered fields and confirms with the reference number', async () => {
    await openCompletedClaim({
      profile: buildProfile({ dependants: [buildDependant({ id: 'adam' })] }),
    });
    await pressControl('Adam');
    typeText('Notes (optional)', 'Demam 3 hari');

    await pressControl('Submit');

    expect(await screen.findByText(FIXTURE_REFERENCE_NO)).toBeOnTheScreen();
    expect(cannedData.claims).toMatchObject([
      { status: 'submitted', patientId: 'adam', claimedSen: 15_000, notes: 'Demam 3 hari' },
    ]);
  });

  test('submits once for a double tap', async () => {
    const requests = mockApi('post', ACTIONS_PATH);
    await openCompletedClaim();
    const submitButton = screen.getByLabelText('Submit');

    fireEvent.press(submitButton);
    fireEvent.press(submitButton);

    await screen.findByText('Claim submitted');
    expect(requests).toHaveLength(1);
  });

  test('shows the progress of a slow upload and disables Submit', async () => {
    const response = createDeferred();
    mockApi('post', UPLOAD_PATH, () => response.promise);
    await openCompletedClaim();

    await pressControl('Submit');

    expect(await screen.findByLabelText('Uploading, 50%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Submit')).toBeDisabled();
    response.resolve();
  });

  test.each([
    ['Retry upload', 'Claim submitted'],
    ['Send later', 'Waiting to send'],
  ])('after a failed upload, "%s" leads to "%s"', async (controlLabel, expectedTitle) => {
    await openFailedUpload();

    fireEvent.press(screen.getByLabelText(controlLabel));

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('shows the reviewer’s comment while the member corrects the claim', async () => {
    await openReturnedClaim();

    expect(screen.getByText('The receipt says RM120.')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('confirms that the claim is waiting, with the last day to send it', async () => {
    const { services } = await openCompletedClaim();
    await setOnline(services, false);

    await pressControl('Submit');

    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
    expect(screen.getByText('8 Apr 2027')).toBeOnTheScreen();
  });

  test('makes a claim refused after reconnecting editable, with the reason', async () => {
    mockApi('post', ACTIONS_PATH, buildErrorResponse(422, 'no_allocation'));
    const { services } = await openWaitingClaim();

    await setOnline(services, true);

    expect(await screen.findByText('No allocation for this year')).toBeOnTheScreen();
    expect(screen.getByLabelText('Edit draft')).toBeEnabled();
  });
});

describe('editing a waiting claim', () => {
  async function reconnectAndFlush(services: FakeServices) {
    await setOnline(services, false);
    const flush = jest.spyOn(Outbox.prototype, 'flush');
    await setOnline(services, true);
    await act(() => flush.mock.results[0].value);
    flush.mockRestore();
  }

  async function editWaitingClaim() {
    const app = await openWaitingClaim();
    await pressControl('Edit');
    return app;
  }

  test.each([
    ['was queued offline', editWaitingClaim],
    ['has a failed upload', openFailedUpload],
  ])('that %s keeps a photo taken while the connection returns', async (_name, openForm) => {
    const { services } = await openForm();
    const uploads = mockApi('post', UPLOAD_PATH, ({ body }) => buildClaimDocument({ id: body.id }));
    await selectDocumentSource(/^Take a photo/);
    await pressControl('Take photo');
    await reconnectAndFlush(services);

    await pressControl('Use photo');
    await screen.findByText('2 of 8');
    await pressControl('Submit');

    await screen.findByText('Claim submitted');
    expect(await Promise.all(uploads.map(({ body }) => body.file.text()))).toEqual([
      'JPEG of library photo',
      'JPEG of camera photo',
    ]);
  });

  test('sends it when the member leaves without a change', async () => {
    const { services } = await editWaitingClaim();
    await reconnectAndFlush(services);
    expect(cannedData.claims).toEqual([]);

    await pressControl('Back');

    await waitFor(() => expect(cannedData.claims).toMatchObject([{ status: 'submitted' }]));
  });

  test('opens no camera once its submit has started', async () => {
    const response = createDeferred();
    const actions = mockApi('post', ACTIONS_PATH, () => response.promise);
    const { services } = await openFailedUpload();
    await pressControl('Add a document');
    await act(async () => services.appLifecycle.setState('background'));
    await act(async () => services.appLifecycle.setState('active'));
    await waitFor(() => expect(actions).toHaveLength(1));

    // Testing Library applies the locked form's `pointerEvents` to its modal, and a phone does not.
    fireEvent(screen.getByLabelText(/^Take a photo/), 'select', 'camera', 'receipt');

    expect(await screen.findByText(i18n.t('errors.draft_locked'))).toBeOnTheScreen();
    response.resolve();
    await screen.findByText('Claim submitted');
  });
});

describe('refusal by the server', () => {
  test('offers the current balance when the cached one was stale', async () => {
    mockApi('post', ACTIONS_PATH, () => {
      cannedData.allocations = [buildAllocation({ pendingSen: 90_000 })];
      return buildErrorResponse(422, 'over_balance');
    });
    await openCompletedClaim();

    await pressControl('Submit');

    expect(await screen.findByLabelText('Claim RM100.00 instead')).toBeOnTheScreen();
  });

  test.each([
    ['corrupt', 'new', openCompletedClaim, /damaged or incomplete/],
    ['password_protected', 'returned', openReturnedClaim, /has a password/],
  ])('marks a %s PDF on a %s claim', async (reason, _claimStatus, openClaim, expectedMessage) => {
    mockApi('post', UPLOAD_PATH, ({ body }) =>
      body.file.type === 'application/pdf'
        ? buildErrorResponse(422, 'invalid_document', { reason })
        : undefined,
    );
    await openClaim();
    await selectDocumentSource(/^Attach a PDF/);
    await waitFor(() => expect(screen.getAllByLabelText('View receipt').length).toBe(2));

    await pressControl(/^(Submit|Resubmit)$/);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('View refused file')).toBeOnTheScreen();
  });
});
