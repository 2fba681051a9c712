import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { buildCentre, buildPage, mockApi } from '../../support/cannedApi';
import { pressControl } from '../../support/controls';
import { createFakeServices, type FakeServices } from '../../support/createFakeServices';
import { readStoredText } from '../../support/readStoredText';
import { renderApp, restartApp, setOnline } from '../../support/renderApp';

function mockCentres(centres = [buildCentre()]) {
  return mockApi('get', '/centres', {
    ...buildPage(centres),
    totalCount: centres.length,
    originState: 'Selangor',
  });
}

async function openNearby({ permission = 'granted', positionStatus = 'found' } = {}) {
  const services = createFakeServices();
  services.locationProvider.getPermission.mockResolvedValue(permission);
  if (positionStatus !== 'found') {
    services.locationProvider.getPosition.mockResolvedValue({ status: positionStatus });
  }
  await renderApp({ services });
  await pressControl('Nearby');
  return services;
}

async function suspendAndResumeApp({ appLifecycle }: FakeServices) {
  await act(async () => appLifecycle.setState('background'));
  await act(async () => appLifecycle.setState('active'));
}

describe('location', () => {
  test('explains its use before any prompt', async () => {
    const { locationProvider } = await openNearby({ permission: 'undetermined' });

    await screen.findByText(/used only to list the closest centres/);

    expect(locationProvider.requestPermission).not.toHaveBeenCalled();
  });

  test('lists the centres within 25 km once allowed', async () => {
    const requests = mockCentres();
    await openNearby({ permission: 'undetermined' });

    await pressControl('Allow location');

    await screen.findByText('1 centre within 25 km, by straight-line distance');
    expect(requests[0].query).toMatchObject({ lat: '3.158', lng: '101.712', radius: '25' });
  });

  test.each([
    [{ permission: 'denied' }, /doesn’t have your location/],
    [{ permission: 'blocked' }, 'Open phone settings'],
    [{ positionStatus: 'servicesOff' }, 'Location is switched off'],
    [{ positionStatus: 'unavailable' }, 'We couldn’t find your location'],
    [{ positionStatus: 'found' }, 'No centres within 25 km'],
  ])('with %j, shows %s and the search box', async (deviceState, expectedText) => {
    await openNearby(deviceState);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByLabelText('Town or postcode')).toBeOnTheScreen();
  });

  test('uses a permission granted in the phone settings', async () => {
    mockCentres();
    const services = await openNearby({ permission: 'blocked' });
    await pressControl('Open phone settings');
    services.locationProvider.getPermission.mockResolvedValue('granted');

    await suspendAndResumeApp(services);

    expect(await screen.findByText('Poliklinik Aman')).toBeOnTheScreen();
  });

  test('is not read again after a short absence', async () => {
    mockCentres();
    const services = await openNearby();
    await screen.findByText('Poliklinik Aman');

    await suspendAndResumeApp(services);

    expect(services.locationProvider.getPosition).toHaveBeenCalledTimes(1);
  });

  test('is never stored on the device', async () => {
    mockCentres();
    const services = await openNearby();
    await screen.findByText('Poliklinik Aman');

    await restartApp(services);

    await waitFor(() => expect(readStoredText(services)).toContain('S10482'));
    expect(readStoredText(services)).not.toMatch(/3\.158|101\.712|Poliklinik Aman/);
  });
});

describe('search', () => {
  test('sends the query without the position, and names its state', async () => {
    const requests = mockCentres();
    await openNearby();

    fireEvent.changeText(await screen.findByLabelText('Town or postcode'), ' Serdang ');

    await screen.findByText(/1 centre near Serdang, Selangor/);
    expect(requests.at(-1)?.query).toMatchObject({ q: 'Serdang' });
    expect(requests.at(-1)?.query).not.toHaveProperty('lat');
  });

  test('returns to the position when cleared', async () => {
    await openNearby();
    const searchField = await screen.findByLabelText('Town or postcode');
    fireEvent.changeText(searchField, 'Atlantis');
    fireEvent(searchField, 'submitEditing');
    await screen.findByText('No centres found for “Atlantis”');

    await pressControl('Clear search');

    expect(await screen.findByText('No centres within 25 km')).toBeOnTheScreen();
  });

  test('combines the panel and type filters', async () => {
    const requests = mockCentres();
    await openNearby();

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Panel only' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Dental' }));

    await waitFor(() =>
      expect(requests.at(-1)?.query).toMatchObject({ isPanel: 'true', type: 'dental' }),
    );
  });

  test('shows an error state offline', async () => {
    const services = await openNearby({ permission: 'undetermined' });
    await setOnline(services, false);

    await pressControl('Allow location');

    expect(await screen.findByText('We couldn’t load the centres')).toBeOnTheScreen();
  });
});

describe('the list scrolls to its top', () => {
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

  beforeEach(async () => {
    mockCentres();
    await openNearby();
    await screen.findByText('Poliklinik Aman');
    scrollTo.mockClear();
  });

  test('when a filter changes', async () => {
    await pressControl('Dental');

    await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: false }));
  });

  test('when its tab is pressed again', async () => {
    await pressControl('Nearby');

    await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: true }));
  });
});

describe('a centre', () => {
  test('dials the first of several numbers', async () => {
    mockCentres([buildCentre({ phone: '03-0000 0103 / 03-0000 0104' })]);
    const { linkOpener } = await openNearby();

    await pressControl('Call Poliklinik Aman');

    expect(linkOpener.openDialler).toHaveBeenCalledWith('0300000103');
  });

  test('shows the number when the device cannot dial', async () => {
    mockCentres();
    const { linkOpener } = await openNearby();
    linkOpener.openDialler.mockRejectedValue(new Error('No activity handles tel:'));

    await pressControl('Call Poliklinik Aman');

    expect(await screen.findByText(/The number is 03-8000 0000/)).toBeOnTheScreen();
  });

  test('opens directions to its coordinates', async () => {
    mockCentres();
    const { linkOpener } = await openNearby();

    await pressControl('Directions to Poliklinik Aman');

    expect(linkOpener.openDirections).toHaveBeenCalledWith({
      name: 'Poliklinik Aman',
      lat: 2.993,
      lng: 101.788,
    });
  });

  test('has no Call button or separator without a phone and hours', async () => {
    mockCentres([buildCentre({ phone: null, hours: null })]);

    await openNearby();

    await screen.findByText('Poliklinik Aman');
    expect(screen.queryByText(/^Call$|·/)).toBeNull();
  });
});
