import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '../../support/controls';
import { openReviewDetail } from '../../support/reviewScreens';

async function openReturnSheet() {
  await openReviewDetail();
  await pressControl('Return');
  await pressControl('Amount differs');
}

test('a decision returns to the queue although Android never calls onDismiss', async () => {
  await openReturnSheet();

  await pressControl('Return claim');

  expect(await screen.findByLabelText('All categories')).toBeOnTheScreen();
});

test('a comment survives the back button closing its sheet', async () => {
  await openReturnSheet();

  fireEvent(screen.getByLabelText('Return for correction'), 'requestClose');

  await pressControl('Return');
  expect(screen.getByDisplayValue('The amount does not match the receipt.')).toBeOnTheScreen();
});
