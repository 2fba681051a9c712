import { screen, waitFor } from '@testing-library/react-native';

import {
  buildClaim,
  buildClaimEvent,
  buildDependant,
  buildErrorResponse,
  buildProfile,
  cannedData,
  mockApi,
  network,
} from '../../support/cannedApi';
import { openCompletedClaim, openWaitingClaim } from '../../support/claimScreens';
import { pressControl, typeText } from '../../support/controls';
import { renderApp } from '../../support/renderApp';

// An automatic retry would race with the controls under test, and could pass in their place.
jest.mock('~/utils/getBackoffDelayMs', () => ({ getBackoffDelayMs: () => 3_600_000 }));

const CLAIM_ROW_LABEL = /^Klinik Seri Mawar,/;

async function openDetail(overrides = {}) {
  const claim = buildClaim(overrides);
  const profile = buildProfile({ dependants: [buildDependant({ id: 'adam' })] });
  const { services } = await renderApp({ claims: [claim], profile });
  await pressControl(CLAIM_ROW_LABEL);
  await screen.findByText('Documents');
  return { claim, services };
}

describe('server claim detail', () => {
  test('shows the fields, with a lower approved amount beside the claimed one', async () => {
    await openDetail({
      status: 'approved',
      approvedSen: 13_000,
      patientId: 'adam',
      notes: 'Demam 3 hari',
    });

    for (const text of ['RM130.00', 'of RM150.00', 'Adam bin Hafiz (child)', 'Demam 3 hari']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('lists past events with role, time and comment, then the upcoming steps', async () => {
    const at = '2024-01-06T02:02:00Z';
    const events = [
      buildClaimEvent({ at, fromStatus: 'returned' }),
      buildClaimEvent({ at, toStatus: 'verified', actorRole: 'verifier', comment: 'Complete.' }),
    ];

    await openDetail({ status: 'verified', events });

    const steps = screen.getAllByRole('listitem');
    expect(steps[0]).toHaveTextContent(/Resubmitted by you/);
    expect(steps[1]).toHaveTextContent(/Verified by verifier.*6 Jan 2024, 10:02 am.*Complete\.$/);
    expect(steps[2]).toHaveAccessibleName(/^Still to come: Approval/);
    expect(steps[3]).toHaveAccessibleName(/^Still to come: Payment/);
  });

  test.each([
    ['Paid on 25 Jan 2024', { status: 'approved', approvedSen: 15_000, paidOn: '2024-01-25' }],
    [
      'Why it was rejected',
      { status: 'rejected', events: [buildClaimEvent({ toStatus: 'rejected' })] },
    ],
  ])('shows "%s" with no action and no upcoming step', async (expectedNotice, overrides) => {
    await openDetail(overrides);

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Delete|Remove|Edit|Cancel|Still to come)/)).toBeNull();
  });

  test('cancels a submitted claim after a confirmation', async () => {
    const requests = mockApi('post', '/claims/:claimId/actions');
    const { claim } = await openDetail();
    await pressControl('Cancel claim');

    await pressControl('Yes, cancel it');

    expect(await screen.findByText('Cancelled by you')).toBeOnTheScreen();
    expect(requests).toMatchObject([{ body: { action: 'cancel', version: claim.version } }]);
  });

  test('reports a version conflict and reloads the claim', async () => {
    mockApi('post', '/claims/:claimId/actions', buildErrorResponse(409, 'stale_version'));
    const { claim } = await openDetail();
    await pressControl('Cancel claim');
    cannedData.claims = [buildClaim({ id: claim.id, status: 'verified', version: 3 })];

    await pressControl('Yes, cancel it');

    expect(await screen.findByText('This claim was updated by someone else')).toBeOnTheScreen();
    expect(await screen.findByText('Verified')).toBeOnTheScreen();
  });

  test('deletes a server draft', async () => {
    await openDetail({ status: 'draft' });
    await pressControl('Delete');

    await pressControl('Delete draft');

    expect(await screen.findByText('No claims yet')).toBeOnTheScreen();
    await waitFor(() => expect(cannedData.claims).toEqual([]));
  });

  test('shows an error state for a claim that does not load', async () => {
    mockApi('get', '/claims/:claimId', buildErrorResponse(404, 'not_found'));
    await renderApp({ claims: [buildClaim()] });

    await pressControl(CLAIM_ROW_LABEL);

    expect(await screen.findByText('We couldn’t load this claim')).toBeOnTheScreen();
  });
});

describe('device draft detail', () => {
  test('deletes a draft with its files', async () => {
    const { services } = await openCompletedClaim();
    await pressControl('Save draft');
    await pressControl(CLAIM_ROW_LABEL);
    await pressControl('Delete');

    await pressControl('Delete draft');

    expect(await screen.findByText('No claims yet')).toBeOnTheScreen();
    await waitFor(() => expect(services.fileStorage.files.size).toBe(0));
  });

  test('discards the corrections to a returned claim and keeps the claim', async () => {
    await openDetail({ status: 'returned' });
    await pressControl('Edit and resubmit');
    typeText('Amount', '120');
    await pressControl('Save draft');
    await pressControl('Discard changes');

    await pressControl('Discard');

    expect(
      await screen.findByLabelText(/^Klinik Seri Mawar, RM150.00, Returned/),
    ).toBeOnTheScreen();
  });

  test('disables edit and delete while the outcome of a submit is unknown', async () => {
    mockApi('post', '/claims/:claimId/actions', buildErrorResponse(500, 'server_error'));
    await openCompletedClaim();
    await pressControl('Submit');

    await pressControl('View claim');

    expect(screen.getByLabelText('Edit')).toBeDisabled();
    expect(screen.getByLabelText('Delete')).toBeDisabled();
  });

  test('says why a waiting claim could not be sent on request', async () => {
    await openWaitingClaim();

    await pressControl('Send now');

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });

  test('sends a waiting claim on request although the phone reports no connection', async () => {
    await openWaitingClaim();
    network.isReachable = true;

    await pressControl('Send now');

    expect(await screen.findByText('Submitted by you')).toBeOnTheScreen();
  });
});
