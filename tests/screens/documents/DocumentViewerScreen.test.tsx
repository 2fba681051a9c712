import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildClaimDocument } from '../../support/cannedApi';
import { pressControl } from '../../support/controls';
import { API_URL } from '../../support/createFakeServices';
import { openReviewDetail } from '../../support/reviewScreens';

async function openViewer() {
  await openReviewDetail({
    documents: [
      buildClaimDocument({ id: 'photo' }),
      buildClaimDocument({ id: 'letter', kind: 'support', mime: 'application/pdf', pageCount: 3 }),
    ],
  });
  await pressControl('View documents');
  await screen.findByLabelText('Rotate');
}

function getReceiptImageProps() {
  return screen
    .UNSAFE_getAllByType(Image)
    .find(({ props }) => props.accessibilityLabel === 'Receipt').props;
}

test('Next steps through the pages of a PDF', async () => {
  await openViewer();

  await pressControl('Next');
  await pressControl('Next');

  expect(await screen.findByText('Page 2 of 3')).toBeOnTheScreen();
});

test('an image is requested with the access token', async () => {
  await openViewer();

  expect(getReceiptImageProps().source).toMatchObject({
    uri: `${API_URL}/documents/photo`,
    headers: { Authorization: 'Bearer access-token-user-aisyah' },
  });
});

test('no document under review is written to the disk cache', async () => {
  await openViewer();

  const cachePolicies = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.cachePolicy);
  expect(new Set(cachePolicies)).toEqual(new Set(['memory']));
});

test('an image that fails to load offers a retry', async () => {
  await openViewer();

  await act(getReceiptImageProps().onError);

  expect(await screen.findByLabelText('Try again')).toBeOnTheScreen();
});
