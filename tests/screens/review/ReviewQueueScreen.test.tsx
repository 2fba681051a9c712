import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, buildReviewQueueItem, mockApi } from '../../support/cannedApi';
import { setToday } from '../../support/clock';
import { pressControl } from '../../support/controls';
import { mockQueue, openQueue } from '../../support/reviewScreens';

test('a row shows the amount and every flag', async () => {
  mockQueue([
    buildReviewQueueItem({
      isPossibleDuplicate: true,
      isResubmitted: true,
      reviewRestriction: 'own_claim',
    }),
  ]);

  await openQueue();

  await screen.findByText('Tan Wei Ming');
  expect(screen.getByRole('button', { name: /Tan Wei Ming/ })).toHaveTextContent(
    /RM150\.00.*Outpatient.*Possible duplicate.*Resubmitted.*Your claim/,
  );
});

test('an approver sees only the approval step', async () => {
  const requests = mockQueue([]);

  await openQueue(['approver']);

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  expect(screen.queryByText(/To verify/)).toBeNull();
  expect(requests[0].query.reviewStep).toBe('approve');
});

test('choosing a category filters the queue', async () => {
  const requests = mockQueue([]);
  await openQueue();

  await pressControl('All categories');
  await pressControl('Dental');

  expect(await screen.findByText('No claims match these filters')).toBeOnTheScreen();
  expect(requests.at(-1).query.category).toBe('dental');
});

test('the last 7 days include today', async () => {
  setToday('2027-01-08');
  const requests = mockQueue([]);
  await openQueue();

  await pressControl('Any date');
  await pressControl('Last 7 days');

  await waitFor(() => expect(requests.at(-1).query.treatmentDateFrom).toBe('2027-01-02'));
});

test('a queue that failed to load can be retried', async () => {
  mockApi('get', '/review-queue', buildErrorResponse(500, 'server_error'));
  await openQueue();
  await screen.findByText('We couldn’t load the queue');
  mockQueue([buildReviewQueueItem()]);

  await pressControl('Try again');

  expect(await screen.findByText('Tan Wei Ming')).toBeOnTheScreen();
});

test('a queue of 1,000 claims renders only its first rows', async () => {
  mockQueue(Array.from({ length: 1000 }, () => buildReviewQueueItem()));

  await openQueue();

  expect((await screen.findAllByText('Tan Wei Ming')).length).toBeLessThan(30);
});
