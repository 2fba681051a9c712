import { act, screen } from '@testing-library/react-native';

import type { LifecycleState } from '~/services/AppLifecycle';

import { pressControl } from '../support/controls';
import { renderApp } from '../support/renderApp';
import { signOut } from '../support/sessionActions';

async function openHome({ isBiometricUnlockEnabled }: { isBiometricUnlockEnabled: boolean }) {
  const { services } = await renderApp({ isBiometricUnlockEnabled });
  await screen.findByText('No claims yet');
  return services;
}

describe('with biometric unlock', () => {
  test('enables the native protection', async () => {
    const { appSwitcherProtection } = await openHome({ isBiometricUnlockEnabled: true });

    expect(appSwitcherProtection.enable).toHaveBeenCalledTimes(1);
    expect(appSwitcherProtection.disable).not.toHaveBeenCalled();
  });

  test('disables the native protection at sign-out', async () => {
    const { appSwitcherProtection } = await openHome({ isBiometricUnlockEnabled: true });
    await pressControl('Settings');

    await signOut();

    await screen.findByLabelText('Sign in');
    expect(appSwitcherProtection.disable).toHaveBeenCalledTimes(1);
  });

  test.each<LifecycleState>(['inactive', 'background'])('covers the %s app', async (state) => {
    const { appLifecycle } = await openHome({ isBiometricUnlockEnabled: true });

    await act(async () => appLifecycle.setState(state));

    expect(screen.getByTestId('app-switcher-cover')).toBeOnTheScreen();
  });

  test('uncovers the app when it is active again', async () => {
    const { appLifecycle } = await openHome({ isBiometricUnlockEnabled: true });
    await act(async () => appLifecycle.setState('inactive'));

    await act(async () => appLifecycle.setState('active'));

    expect(screen.queryByTestId('app-switcher-cover')).toBeNull();
  });
});

test('hides nothing without biometric unlock', async () => {
  const services = await openHome({ isBiometricUnlockEnabled: false });

  await act(async () => services.appLifecycle.setState('inactive'));

  expect(services.appSwitcherProtection.enable).not.toHaveBeenCalled();
  expect(screen.queryByTestId('app-switcher-cover')).toBeNull();
});
