import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { showToast } from '~/components/toast';
import { LOCK_TIMEOUT_MS } from '~/store/session/startLockTimer';

import { buildCentre, buildPage, buildProfile, mockApi } from './support/cannedApi';
import { pressControl } from './support/controls';
import { createFakeServices } from './support/createFakeServices';
import { renderApp, setOnline } from './support/renderApp';
import { signOut } from './support/sessionActions';

const announceForAccessibility = jest.mocked(AccessibilityInfo.announceForAccessibility);

function listAnnouncements() {
  return announceForAccessibility.mock.calls.flat();
}

beforeEach(() => void announceForAccessibility.mockClear());

describe('tabs', () => {
  test('omit Review for a member', async () => {
    await renderApp();

    await screen.findByText(buildProfile().name);

    expect(screen.queryByLabelText(/Review/)).toBeNull();
  });

  test('show a reviewer the count of both steps', async () => {
    mockApi('get', '/review-queue/counts', { verify: 7, approve: 5 });

    await renderApp({ profile: buildProfile({ roles: ['member', 'verifier', 'approver'] }) });

    expect(await screen.findByLabelText('Review, 12 waiting')).toBeOnTheScreen();
  });

  test('have a role that the platform’s screen reader announces', async () => {
    await renderApp();

    const expectedRole = Platform.OS === 'ios' ? 'button' : 'tab';
    expect(await screen.findByLabelText('Home')).toHaveProp('role', expectedRole);
  });
});

test('removes a toast when the session ends', async () => {
  await renderApp();
  await pressControl('Settings');
  act(() => showToast('success', 'MC-2027-000148 approved'));

  await signOut();

  await screen.findByLabelText('Sign in');
  expect(screen.queryByText('MC-2027-000148 approved')).toBeNull();
});

test('announces a lost connection once, however many screens are mounted', async () => {
  const { services } = await renderApp();
  await pressControl('Card');
  await screen.findByText('Verification code');

  await setOnline(services, false);

  expect(listAnnouncements().filter((message) => message === 'Offline.')).toHaveLength(1);
});

describe('lock', () => {
  async function launchAndCancelPrompt() {
    const services = createFakeServices();
    services.biometrics.authenticate.mockResolvedValueOnce(false);
    await renderApp({ services, isBiometricUnlockEnabled: true });
    await screen.findByText('Pulih is locked');
    return services;
  }

  async function waitUntilUnlocked() {
    await waitFor(() => expect(screen.queryByText('Pulih is locked')).not.toBeOnTheScreen());
  }

  test('does not prompt again when the cancelled prompt reactivates the app', async () => {
    const { appLifecycle, biometrics } = await launchAndCancelPrompt();

    await act(async () => appLifecycle.setState('inactive'));
    await act(async () => appLifecycle.setState('active'));

    expect(biometrics.authenticate).toHaveBeenCalledTimes(1);
  });

  test('announces nothing from the screens that it covers', async () => {
    await launchAndCancelPrompt();

    await screen.findByText('No claims yet', { includeHiddenElements: true });

    expect(listAnnouncements()).toEqual([]);
  });

  test('offers the password instead', async () => {
    await launchAndCancelPrompt();

    await pressControl('Sign in with password');

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });

  test('keeps the open screen and its typed text', async () => {
    const { appLifecycle, biometrics } = await launchAndCancelPrompt();
    await pressControl('Unlock');
    await waitUntilUnlocked();
    await pressControl('Nearby');
    fireEvent.changeText(await screen.findByLabelText('Town or postcode'), 'Kajang');
    await act(async () => appLifecycle.setState('background'));
    jest.setSystemTime(Date.now() + LOCK_TIMEOUT_MS);

    await act(async () => appLifecycle.setState('active'));

    await waitUntilUnlocked();
    expect(biometrics.authenticate).toHaveBeenCalledTimes(3);
    expect(screen.getByLabelText('Town or postcode')).toHaveDisplayValue('Kajang');
  });
});

describe('a render error', () => {
  let consoleErrorSpy: jest.SpyInstance;

  // React logs every error that a boundary catches.
  beforeEach(() => void (consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation()));
  afterEach(() => consoleErrorSpy.mockRestore());

  async function renderMalformedCentre() {
    mockApi('get', '/centres', {
      ...buildPage([{ ...buildCentre(), distanceKm: null }]),
      totalCount: 1,
    });
    await pressControl('Nearby');
    await pressControl('Allow location');
    await screen.findByText('Something went wrong');
  }

  test('is reported', async () => {
    const { services } = await renderApp();

    await renderMalformedCentre();

    expect(services.crashReporter.reportError).toHaveBeenCalledWith(expect.any(TypeError));
  });

  test('keeps drafts through the restart', async () => {
    await renderApp();
    await pressControl('New claim');
    fireEvent.changeText(await screen.findByLabelText('Provider name'), 'Klinik Draf');
    await pressControl('Save draft');
    await renderMalformedCentre();

    await pressControl('Restart Pulih');

    expect(await screen.findByText('Klinik Draf')).toBeOnTheScreen();
  });
});
