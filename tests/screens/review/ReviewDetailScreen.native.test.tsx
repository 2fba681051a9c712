import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildReviewClaim, openReviewDetail, pressButton } from './renderReview';
import { buildClaimDocument, buildErrorResponse, mockApi } from '../../support/cannedApi';
import { setOnline } from '../../support/renderApp';

const verifiedClaim = { status: 'verified', allowedActions: ['approve', 'return', 'reject'] };

test("the member's notes and balance are shown", async () => {
  await openReviewDetail({ notes: 'Demam 3 hari' });

  expect(screen.getByText('Demam 3 hari')).toBeOnTheScreen();
  expect(screen.getByText('RM850.00')).toBeOnTheScreen();
});

test('Verify sends the version on screen', async () => {
  const { actionRequests } = await openReviewDetail({ version: 7 });

  await pressButton('Verify');

  await screen.findByText('MC-2027-000148 verified');
  expect(actionRequests.map(({ body }) => body)).toEqual([{ action: 'verify', version: 7 }]);
});

test('approving a lower amount sends it and returns to the queue', async () => {
  const { actionRequests } = await openReviewDetail(verifiedClaim);

  await pressButton('Approve');
  fireEvent.changeText(await screen.findByLabelText('Approved amount'), '120');
  await pressButton('Approve RM120.00');

  await waitFor(() => expect(screen.queryByText('Klinik Seri Mawar')).not.toBeOnTheScreen());
  expect(actionRequests[0].body).toEqual({ action: 'approve', approvedSen: 12_000, version: 2 });
});

test.each([
  ['150.01', /no more than the amount claimed/],
  ['12.345', /Enter an amount such as/],
])('an approved amount of %s is refused at its field', async (amount, expectedError) => {
  const { actionRequests } = await openReviewDetail(verifiedClaim);

  await pressButton('Approve');
  fireEvent.changeText(await screen.findByLabelText('Approved amount'), amount);
  await pressButton('Approve claim');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(actionRequests).toEqual([]);
});

test.each(['Return', 'Reject'])('%s requires a comment', async (action) => {
  const { actionRequests } = await openReviewDetail();

  await pressButton(action);
  await pressButton(`${action} claim`);

  expect(await screen.findByText('Tell the member why.')).toBeOnTheScreen();
  expect(actionRequests).toEqual([]);
});

test("a common reason is appended in the member's language", async () => {
  await openReviewDetail({ member: { ...buildReviewClaim().member, locale: 'ms' } });
  await pressButton('Reject');
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Maaf.');

  fireEvent.press(screen.getByRole('checkbox', { name: 'Not covered' }));

  expect(await screen.findByDisplayValue('Maaf. Rawatan ini tidak dilindungi.')).toBeOnTheScreen();
});

test('a stale version shows the conflict message and reloads the claim', async () => {
  await openReviewDetail();
  mockApi('post', '/claims/:claimId/actions', buildErrorResponse(409, 'stale_version'));
  mockApi('get', '/claims/:claimId', buildReviewClaim({ status: 'cancelled', allowedActions: [] }));

  await pressButton('Verify');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(screen.getByText('This claim was updated by someone else')).toBeOnTheScreen();
});

test('an action fails at once when offline', async () => {
  const { services } = await openReviewDetail();
  await setOnline(services, false);

  await pressButton('Verify');

  expect(
    await screen.findByText('You are offline. Connect to decide this claim.'),
  ).toBeOnTheScreen();
});

test('an approver who verified the claim sees the reason instead of Approve', async () => {
  await openReviewDetail({
    status: 'verified',
    allowedActions: ['return', 'reject'],
    reviewRestriction: 'verified_by_caller',
  });

  expect(screen.getByText(/another approver has to approve it/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('only a duplicate that the reviewer may read is a link', async () => {
  await openReviewDetail({
    possibleDuplicates: [
      { reason: 'same_treatment', claimId: 'claim-131', referenceNo: 'MC-2027-000131' },
      { reason: 'same_receipt', claimId: null, referenceNo: null },
    ],
  });

  expect(screen.getByText('Same receipt file as another claim')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Possible duplicate/ })).toHaveTextContent(
    /MC-2027-000131/,
  );
});

test('a resubmitted claim shows the return comment and each change', async () => {
  await openReviewDetail({
    resubmission: {
      returnComment: 'Wrong amount',
      fieldChanges: [{ field: 'claimedSen', oldValue: '18000', newValue: '15000' }],
      addedDocuments: [],
      removedDocuments: [buildClaimDocument()],
    },
  });

  expect(screen.getByText('Returned because: Wrong amount')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount. Changed from RM180.00 to RM150.00')).toBeOnTheScreen();
  expect(screen.getByText('Removed')).toBeOnTheScreen();
});
