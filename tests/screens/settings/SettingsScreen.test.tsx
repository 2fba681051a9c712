import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, mockApi } from '../../support/cannedApi';
import { pressControl } from '../../support/controls';
import { createFakeServices } from '../../support/createFakeServices';
import { renderApp } from '../../support/renderApp';
import { signOut, submitCredentials } from '../../support/sessionActions';

const BIOMETRIC_SWITCH = { name: 'Unlock with fingerprint' };

async function openSettings(services = createFakeServices()) {
  await renderApp({ services });
  await pressControl('Settings');
}

describe('preferences', () => {
  test('switches every label to Malay', async () => {
    await openSettings();

    fireEvent.press(await screen.findByRole('radio', { name: 'Bahasa Melayu' }));

    expect(await screen.findByRole('heading', { name: 'Tetapan' })).toBeOnTheScreen();
  });

  test('sends the notification preference to the server', async () => {
    const requests = mockApi('patch', '/me');
    await openSettings();

    fireEvent.press(await screen.findByRole('switch', { name: 'Notifications', checked: true }));

    await waitFor(() => expect(requests).toMatchObject([{ body: { pushEnabled: false } }]));
  });

  test('links to the phone settings when notifications are blocked', async () => {
    const services = createFakeServices();
    jest.spyOn(services.pushGateway, 'getPermission').mockResolvedValue('blocked');
    await openSettings(services);

    await pressControl(/blocking notifications/);

    expect(services.linkOpener.openAppSettings).toHaveBeenCalled();
  });

  test.each([true, false])(
    'sets biometric unlock to the prompt result %p',
    async (isAuthenticated) => {
      const services = createFakeServices();
      services.biometrics.authenticate.mockResolvedValue(isAuthenticated);
      await openSettings(services);
      const biometricSwitch = await screen.findByRole('switch', BIOMETRIC_SWITCH);

      await act(async () => fireEvent.press(biometricSwitch));

      expect(
        await screen.findByRole('switch', { ...BIOMETRIC_SWITCH, checked: isAuthenticated }),
      ).toBeOnTheScreen();
    },
  );

  test('omits biometric unlock when none is enrolled', async () => {
    const services = createFakeServices();
    services.biometrics.getEnrolledKind.mockResolvedValue(null);

    await openSettings(services);

    await screen.findByText('Pulih 1.0.0');
    expect(screen.queryByRole('switch', BIOMETRIC_SWITCH)).toBeNull();
  });
});

describe('Change password', () => {
  async function submitPasswords(newPassword: string, confirmation = newPassword) {
    await openSettings();
    await pressControl('Change password');
    fireEvent.changeText(await screen.findByLabelText('Current password'), 'old password');
    fireEvent.changeText(screen.getByLabelText('New password'), newPassword);
    fireEvent.changeText(screen.getByLabelText('Repeat new password'), confirmation);
    await pressControl('Save password');
  }

  test('sends both passwords and confirms', async () => {
    const requests = mockApi('put', '/me/password');

    await submitPasswords('new password');

    await screen.findByText('Password changed');
    expect(requests[0].body).toEqual({
      currentPassword: 'old password',
      newPassword: 'new password',
    });
  });

  test.each([
    ['Use at least 10 characters.', '123456789', '123456789'],
    ['Use at most 128 characters.', 'x'.repeat(129), 'x'.repeat(129)],
    ['The two new passwords are different.', 'new password', 'new passwork'],
  ])('shows %p', async (expectedMessage, newPassword, confirmation) => {
    await submitPasswords(newPassword, confirmation);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('shows a wrong current password at its field', async () => {
    const fieldErrors = [{ field: 'currentPassword', message: 'does not match' }];
    mockApi('put', '/me/password', buildErrorResponse(422, 'validation_failed', { fieldErrors }));

    await submitPasswords('new password');

    expect(await screen.findByText('That is not your current password.')).toBeOnTheScreen();
  });
});

test('says on the Privacy screen what HR cannot see', async () => {
  await openSettings();

  await pressControl('Privacy');

  expect(await screen.findByText(/never the patient, provider/)).toBeOnTheScreen();
});

describe('sign-out', () => {
  test('returns to Sign-in after confirmation', async () => {
    await openSettings();

    await signOut();

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test.each([
    ['Keep and sign out', 'Klinik Draf'],
    ['Delete and sign out', 'No claims yet'],
  ])('with a draft, %p shows %p at the next sign-in', async (confirmLabel, expectedText) => {
    await renderApp();
    await pressControl('New claim');
    fireEvent.changeText(await screen.findByLabelText('Provider name'), 'Klinik Draf');
    await pressControl('Save draft');
    await pressControl('Settings');

    await signOut(confirmLabel);
    await submitCredentials();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
