import { screen } from '@testing-library/react-native';

import { buildAllocation, buildClaim, buildErrorResponse, mockApi } from '../../support/cannedApi';
import { setToday } from '../../support/clock';
import { pressControl } from '../../support/controls';
import { createDeferred } from '../../support/createDeferred';
import { renderApp, setOnline } from '../../support/renderApp';

const TWO_YEAR_ALLOCATIONS = [
  buildAllocation({ year: 2027 }),
  buildAllocation({ year: 2026, spentSen: 68_000 }),
];

describe('balance', () => {
  test('shows the available, spent, pending and limit amounts', async () => {
    await renderApp({ allocations: [buildAllocation({ spentSen: 42_000, pendingSen: 15_000 })] });

    expect(await screen.findByLabelText(/^Available in \d{4} RM430.00$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Spent RM420.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pending RM150.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Yearly limit RM1,000.00')).toBeOnTheScreen();
  });

  test('switches to the previous year while it is claimable', async () => {
    setToday('2027-03-31');
    await renderApp({ allocations: TWO_YEAR_ALLOCATIONS });

    await pressControl('RM320.00 left for 2026 treatment');

    expect(screen.getByLabelText('Available in 2026 RM320.00')).toBeOnTheScreen();
  });

  test('omits the previous year after its deadline', async () => {
    setToday('2027-04-01');

    await renderApp({ allocations: TWO_YEAR_ALLOCATIONS });

    await screen.findByText('Available in 2027');
    expect(screen.queryByText(/left for 2026/)).toBeNull();
  });

  test('explains a missing allocation', async () => {
    await renderApp({ allocations: [] });

    expect(await screen.findByText('No allocation for this year')).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('offers a new claim beside the loading skeleton', async () => {
    const response = createDeferred();
    mockApi('get', '/allocations', () => response.promise);

    await renderApp();

    await screen.findByText('No claims yet');
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.getByLabelText('New claim')).toBeEnabled();
    response.resolve();
  });

  test('recovers from an error on retry', async () => {
    mockApi('get', '/allocations', buildErrorResponse(500, 'server_error'));
    await renderApp();
    await screen.findByText('We couldn’t load your balance');
    mockApi('get', '/allocations', [buildAllocation()]);

    await pressControl('Try again');

    expect(await screen.findByLabelText('Yearly limit RM1,000.00')).toBeOnTheScreen();
  });

  test('keeps the balance offline, with its update time', async () => {
    const { services } = await renderApp();
    await screen.findByLabelText('Yearly limit RM1,000.00');

    await setOnline(services, false);

    expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Yearly limit RM1,000.00')).toBeOnTheScreen();
  });
});

describe('claims', () => {
  test('lists the last five', async () => {
    await renderApp({ claims: Array.from({ length: 6 }, () => buildClaim()) });

    expect(await screen.findAllByText('Klinik Seri Mawar')).toHaveLength(5);
  });

  test('opens the filtered list from a reminder of several returned claims', async () => {
    await renderApp({
      claims: [buildClaim({ status: 'returned' }), buildClaim({ status: 'returned' })],
    });

    await pressControl('2 claims need your correction');

    expect(await screen.findByLabelText('Returned')).toBeChecked();
  });
});
