import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildProfile,
  FIXTURE_PASSWORD,
  mockApi,
  mockExpiredSession,
} from '../../support/cannedApi';
import { pressControl } from '../../support/controls';
import { createFakeServices } from '../../support/createFakeServices';
import { renderApp } from '../../support/renderApp';
import { submitCredentials } from '../../support/sessionActions';

describe('Sign-in', () => {
  test('opens Home for correct credentials', async () => {
    await renderApp({ isSignedIn: false });

    await submitCredentials();

    expect(await screen.findByText(buildProfile().name)).toBeOnTheScreen();
  });

  test('trims the username but not the password', async () => {
    const requests = mockApi('post', '/auth/session');
    await renderApp({ isSignedIn: false });

    await submitCredentials({ username: ' s10482 ', password: ' a+b&c ' });

    await waitFor(() =>
      expect(requests[0]?.body).toMatchObject({ username: 's10482', password: ' a+b&c ' }),
    );
  });

  test('shows an error at each empty field', async () => {
    await renderApp({ isSignedIn: false });

    await pressControl('Sign in');

    expect(await screen.findByText('Enter your email or staff number.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  test.each([
    [401, 'invalid_credentials', 'That email, staff number or password is not right.'],
    [403, 'not_registered', 'Account not registered; contact HR'],
    [429, 'rate_limited', 'Too many attempts. Wait a few minutes and try again.'],
  ] as const)('explains a %i %s response', async (status, code, expectedMessage) => {
    mockApi('post', '/auth/session', buildErrorResponse(status, code));
    await renderApp({ isSignedIn: false });

    await submitCredentials();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('says that the session has expired when the refresh token is refused', async () => {
    mockExpiredSession();

    await renderApp();

    expect(await screen.findByText(/session has expired.*drafts are kept/)).toBeOnTheScreen();
  });

  describe('when the server does not answer', () => {
    test('offers a retry after 15 seconds and keeps the form', async () => {
      const requests = mockApi('post', '/auth/session', () => new Promise(() => {}));
      await renderApp({ isSignedIn: false });
      await submitCredentials();
      await waitFor(() => expect(requests).toHaveLength(1));

      await act(() => jest.advanceTimersByTimeAsync(15_000));

      expect(await screen.findByText(/taking too long.*Try again/)).toBeOnTheScreen();
      expect(screen.getByLabelText('Password')).toHaveDisplayValue(FIXTURE_PASSWORD);
    });
  });
});

describe('language', () => {
  test.each([
    ['ms', 'Log masuk'],
    ['zh', 'Sign in'],
  ])('on a device set to %p labels the button %p', async (deviceLanguageCode, expectedLabel) => {
    await renderApp({
      isSignedIn: false,
      services: { ...createFakeServices(), deviceLanguageCode },
    });

    expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  test('keeps typed text when the toggle changes it', async () => {
    await renderApp({ isSignedIn: false });
    fireEvent.changeText(await screen.findByLabelText('Email or staff number'), 'S10482');

    fireEvent.press(screen.getByRole('radio', { name: 'Bahasa Melayu' }));

    expect(await screen.findByLabelText('E-mel atau nombor staf')).toHaveDisplayValue('S10482');
  });
});
