import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList, RefreshControl } from 'react-native';

import {
  buildAllocation,
  buildClaim,
  buildErrorResponse,
  buildPage,
  cannedData,
  mockApi,
} from '../../support/cannedApi';
import { openNewClaim } from '../../support/claimScreens';
import { pressControl, typeText } from '../../support/controls';
import { renderApp } from '../../support/renderApp';

describe('claim list', () => {
  test('groups claims under their treatment month', async () => {
    await renderApp({ claims: [buildClaim({ treatmentDate: '2024-12-18' })] });

    await pressControl('Claims');

    expect(await screen.findByText('December 2024')).toBeOnTheScreen();
  });

  test('sends the status and year filters', async () => {
    const requests = mockApi('get', '/claims');
    await renderApp({ allocations: [buildAllocation({ year: 2024 })] });
    await pressControl('Claims');

    await pressControl('Approved');
    await pressControl('Treatment year: All years');
    await pressControl('2024');

    await waitFor(() =>
      expect(requests.at(-1)?.query).toMatchObject({ status: 'approved', year: '2024' }),
    );
  });

  test('clears filters that match nothing', async () => {
    await renderApp();
    await pressControl('Claims');
    await pressControl('Rejected');

    await pressControl('Show all claims');

    expect(await screen.findByText('No claims yet')).toBeOnTheScreen();
  });

  test('appends the next page', async () => {
    mockApi('get', '/claims', ({ query }) =>
      query.cursor
        ? buildPage([buildClaim({ providerName: 'Optik Jelita' })])
        : buildPage([buildClaim()], 'next'),
    );
    await renderApp();
    await pressControl('See all');

    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

    expect(await screen.findByText('Optik Jelita')).toBeOnTheScreen();
  });

  test('reloads on pull to refresh', async () => {
    await renderApp({ claims: [buildClaim()] });
    await pressControl('See all');
    cannedData.claims = [buildClaim({ providerName: 'Optik Jelita' })];

    fireEvent(screen.UNSAFE_getByType(FlatList).findByType(RefreshControl), 'refresh');

    expect(await screen.findByText('Optik Jelita')).toBeOnTheScreen();
  });

  test('keeps device drafts above the error state', async () => {
    mockApi('get', '/claims', buildErrorResponse(500, 'server_error'));
    await openNewClaim();
    typeText('Amount', '24.50');
    await pressControl('Save draft');

    await pressControl('Claims');

    expect(await screen.findByText('We couldn’t load your claims')).toBeOnTheScreen();
    expect(screen.getByText('On this phone')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Unfinished claim, RM24.50, Draft/)).toBeOnTheScreen();
  });
});
