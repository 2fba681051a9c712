import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { LOCK_TIMEOUT_MS } from '~/store/session/startLockTimer';

import { buildCentre, buildPage, buildProfile, mockApi } from './support/cannedApi';
import { createFakeServices } from './support/createFakeServices';
import { renderApp } from './support/renderApp';
import { openTab, pressButton } from './support/sessionActions';

describe('tabs', () => {
  it('omit Review for a member', async () => {
    await renderApp();

    await screen.findByText(buildProfile().name);

    expect(screen.queryByRole('tab', { name: /Review/ })).toBeNull();
  });

  it('show a reviewer the count of both steps', async () => {
    mockApi('get', '/review-queue/counts', { verify: 7, approve: 5 });

    await renderApp({ profile: buildProfile({ roles: ['member', 'verifier', 'approver'] }) });

    expect(await screen.findByRole('tab', { name: 'Review, 12 waiting' })).toBeOnTheScreen();
  });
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

  it('does not prompt again when the cancelled prompt reactivates the app', async () => {
    const { appLifecycle, biometrics } = await launchAndCancelPrompt();

    await act(async () => appLifecycle.setState('inactive'));
    await act(async () => appLifecycle.setState('active'));

    expect(biometrics.authenticate).toHaveBeenCalledTimes(1);
  });

  it('offers the password instead', async () => {
    await launchAndCancelPrompt();

    await pressButton('Sign in with password');

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });

  it('keeps the open screen and its typed text', async () => {
    const { appLifecycle, biometrics } = await launchAndCancelPrompt();
    await pressButton('Unlock');
    await waitUntilUnlocked();
    await openTab('Nearby');
    fireEvent.changeText(await screen.findByLabelText('Town or postcode'), 'Kajang');
    await act(async () => appLifecycle.setState('background'));
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + LOCK_TIMEOUT_MS);

    await act(async () => appLifecycle.setState('active'));
    nowSpy.mockRestore();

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
    await openTab('Nearby');
    await pressButton('Allow location');
    await screen.findByText('Something went wrong');
  }

  it('is reported', async () => {
    const { services } = await renderApp();

    await renderMalformedCentre();

    expect(services.crashReporter.reportError).toHaveBeenCalledWith(expect.any(TypeError));
  });

  it('keeps drafts through the restart', async () => {
    await renderApp();
    await pressButton('New claim');
    fireEvent.changeText(await screen.findByLabelText('Provider name'), 'Klinik Draf');
    await pressButton('Save draft');
    await renderMalformedCentre();

    await pressButton('Restart Pulih');

    expect(await screen.findByText('Klinik Draf')).toBeOnTheScreen();
  });
});
