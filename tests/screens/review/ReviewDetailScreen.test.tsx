import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { ScrollView } from 'react-native';

import { buildClaimDocument, buildErrorResponse, mockApi } from '../../support/cannedApi';
import { pressControl } from '../../support/controls';
import { createDeferred } from '../../support/createDeferred';
import { setOnline } from '../../support/renderApp';
import { buildReviewClaim, openReviewDetail } from '../../support/reviewScreens';

const ACTIONS_PATH = '/claims/:claimId/actions';
const VERIFIED_CLAIM = { status: 'verified', allowedActions: ['approve', 'return', 'reject'] };

/** A sheet may have the same label as its button. */
function pressSheetButton(label: string) {
  fireEvent.press(screen.getAllByLabelText(label).at(-1));
}

test("the member's notes and balance are shown", async () => {
  await openReviewDetail({ notes: 'Demam 3 hari' });

  expect(screen.getByText('Demam 3 hari')).toBeOnTheScreen();
  expect(screen.getByText('RM850.00')).toBeOnTheScreen();
});

test('an empty provider address leaves no row', async () => {
  await openReviewDetail({ providerAddress: '' });

  expect(screen.queryByText('Address')).toBeNull();
});

test('Verify sends the version on screen', async () => {
  const { actionRequests } = await openReviewDetail({ version: 7 });

  await pressControl('Verify');

  await screen.findByText('MC-2027-000148 verified');
  expect(actionRequests.map(({ body }) => body)).toEqual([{ action: 'verify', version: 7 }]);
});

test('approving a lower amount sends it and returns to the queue', async () => {
  const { actionRequests } = await openReviewDetail(VERIFIED_CLAIM);

  await pressControl('Approve');
  fireEvent.changeText(await screen.findByLabelText('Approved amount'), '120');
  await pressControl('Approve RM120.00');

  await waitFor(() => expect(screen.queryByText('Klinik Seri Mawar')).not.toBeOnTheScreen());
  expect(actionRequests[0].body).toEqual({ action: 'approve', approvedSen: 12_000, version: 2 });
});

test.each([
  ['150.01', /no more than the amount claimed/],
  ['12.345', /Enter an amount such as/],
])('an approved amount of %s is refused at its field', async (amount, expectedError) => {
  const { actionRequests } = await openReviewDetail(VERIFIED_CLAIM);

  await pressControl('Approve');
  fireEvent.changeText(await screen.findByLabelText('Approved amount'), amount);
  pressSheetButton('Approve claim');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(actionRequests).toEqual([]);
});

test.each(['Return', 'Reject'])('%s requires a comment', async (action) => {
  const { actionRequests } = await openReviewDetail();

  await pressControl(action);
  pressSheetButton(`${action} claim`);

  expect(await screen.findByText('Tell the member why.')).toBeOnTheScreen();
  expect(actionRequests).toEqual([]);
});

test("a common reason is appended in the member's language", async () => {
  await openReviewDetail({ member: { ...buildReviewClaim().member, locale: 'ms' } });
  await pressControl('Reject');
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Maaf.');

  await pressControl('Not covered');

  expect(await screen.findByDisplayValue('Maaf. Rawatan ini tidak ditanggung.')).toBeOnTheScreen();
});

test('a stale version shows the conflict message and reloads the claim', async () => {
  await openReviewDetail();
  mockApi('post', ACTIONS_PATH, buildErrorResponse(409, 'stale_version'));
  mockApi('get', '/claims/:claimId', buildReviewClaim({ status: 'cancelled', allowedActions: [] }));

  await pressControl('Verify');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(screen.getByText('This claim was updated by someone else')).toBeOnTheScreen();
});

test('an action fails at once when offline', async () => {
  const { services } = await openReviewDetail();
  await setOnline(services, false);

  await pressControl('Verify');

  expect(
    await screen.findByText('You are offline. Connect to decide this claim.'),
  ).toBeOnTheScreen();
});

test('a lost response is explained in the sheet, which keeps the comment', async () => {
  await openReviewDetail();
  mockApi('post', ACTIONS_PATH, () => HttpResponse.error());
  await pressControl('Reject');
  await pressControl('Not covered');

  pressSheetButton('Reject claim');

  expect(await screen.findByText(/^We couldn’t confirm your decision/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('This treatment is not covered.');
});

test('a conflict that arrives after the reviewer has left names the claim', async () => {
  const response = createDeferred<Response>();
  await openReviewDetail();
  mockApi('post', ACTIONS_PATH, () => response.promise);
  await pressControl('Verify');
  await pressControl('Back');

  response.resolve(buildErrorResponse(409, 'stale_version'));

  expect(
    await screen.findByText('MC-2027-000148: This claim was updated by someone else'),
  ).toBeOnTheScreen();
});

test('a decision confirmed under the viewer returns to the queue once the viewer closes', async () => {
  const response = createDeferred();
  await openReviewDetail();
  mockApi('post', ACTIONS_PATH, () => response.promise);
  await pressControl('Verify');
  await pressControl('View documents');
  response.resolve();
  await screen.findByText('MC-2027-000148 verified');

  await pressControl('Close');

  expect(await screen.findByLabelText('All categories')).toBeOnTheScreen();
});

test('a claim opened from a push on Home returns to the queue', async () => {
  const { services } = await openReviewDetail();
  await pressControl('Back');
  await pressControl('Home');
  const message = { claimId: buildReviewClaim().id, audience: 'reviewer', isOpened: true };
  await act(async () => services.pushGateway.emitMessage(message));

  await pressControl('Verify');

  expect(await screen.findByLabelText('All categories')).toBeOnTheScreen();
});

test('an approver who verified the claim sees the reason instead of Approve', async () => {
  await openReviewDetail({
    status: 'verified',
    allowedActions: ['return', 'reject'],
    reviewRestriction: 'verified_by_caller',
  });

  expect(screen.getByText(/another approver has to approve it/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Approve')).toBeNull();
});

test('only a duplicate that the reviewer may read is a link', async () => {
  await openReviewDetail({
    possibleDuplicates: [
      { reason: 'same_treatment', claimId: 'claim-131', referenceNo: 'MC-2027-000131' },
      { reason: 'same_receipt', claimId: null, referenceNo: null },
    ],
  });

  expect(screen.getByText('Same receipt file as another claim')).toBeOnTheScreen();
  expect(screen.getByLabelText(/Possible duplicate/)).toHaveTextContent(/MC-2027-000131/);
});

test('a duplicate is shown above the details, whose length varies', async () => {
  await openReviewDetail({
    possibleDuplicates: [{ reason: 'same_receipt', claimId: null, referenceNo: null }],
  });

  const [firstText] = screen.getAllByText(/Possible duplicate|Klinik Seri Mawar/);

  expect(firstText).toHaveTextContent('Possible duplicate');
});

test.each([
  ['Approve', 'Approve RM150.00'],
  ['Return', 'Return claim'],
])('the %s sheet keeps its button outside the scrolling content', async (action, buttonLabel) => {
  await openReviewDetail(VERIFIED_CLAIM);

  await pressControl(action);

  const button = await screen.findByRole('button', { name: buttonLabel });
  const scrollingButtons = screen
    .UNSAFE_getAllByType(ScrollView)
    .flatMap((scrollView) => within(scrollView).queryAllByRole('button'));
  expect(scrollingButtons.includes(button)).toBe(false);
});

test('a screen reader gets a field’s error with its input', async () => {
  await openReviewDetail();
  await pressControl('Reject');

  pressSheetButton('Reject claim');

  expect(await screen.findByHintText('Tell the member why.')).toHaveAccessibleName('Reason');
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
