import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, buildProfile, FIXTURE_PASSWORD, mockApi } from '../support/cannedApi';
import { pressControl } from '../support/controls';
import { createFakeServices } from '../support/createFakeServices';
import { renderApp, setOnline } from '../support/renderApp';
import { submitCredentials } from '../support/sessionActions';

describe('Sign-in', () => {
  it('opens Home for correct credentials', async () => {
    await renderApp({ isSignedIn: false });

    await submitCredentials();

    expect(await screen.findByText(buildProfile().name)).toBeOnTheScreen();
  });

  it('trims the username but not the password', async () => {
    const requests = mockApi('post', '/auth/session');
    await renderApp({ isSignedIn: false });

    await submitCredentials({ username: ' s10482 ', password: ' a+b&c ' });

    await waitFor(() =>
      expect(requests[0]?.body).toMatchObject({ username: 's10482', password: ' a+b&c ' }),
    );
  });

  it('shows an error at each empty field', async () => {
    await renderApp({ isSignedIn: false });

    await pressControl('Sign in');

    expect(await screen.findByText('Enter your email or staff number.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  it.each([
    [401, 'invalid_credentials', 'That email, staff number or password is not right.'],
    [403, 'not_registered', 'Account not registered; contact HR'],
    [429, 'rate_limited', 'Too many attempts. Wait a few minutes and try again.'],
  ] as const)('explains a %i %s response', async (status, code, expectedMessage) => {
    mockApi('post', '/auth/session', buildErrorResponse(status, code));
    await renderApp({ isSignedIn: false });

    await submitCredentials();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('says that the session has expired when the refresh token is refused', async () => {
    mockApi('get', '/me', buildErrorResponse(401, 'invalid_token'));
    mockApi('post', '/auth/refresh', buildErrorResponse(401, 'invalid_token'));

    await renderApp();

    expect(await screen.findByText(/session has expired.*drafts are kept/)).toBeOnTheScreen();
  });

  describe('when the server does not answer', () => {
    beforeEach(() =>
      jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }),
    );
    afterEach(() => jest.useRealTimers());

    it('offers a retry after 15 seconds and keeps the form', async () => {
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
  it.each([
    ['ms', 'Log masuk'],
    ['zh', 'Sign in'],
  ])('on a device set to %p labels the button %p', async (deviceLanguageCode, expectedLabel) => {
    await renderApp({
      isSignedIn: false,
      services: { ...createFakeServices(), deviceLanguageCode },
    });

    expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  it('keeps typed text when the toggle changes it', async () => {
    await renderApp({ isSignedIn: false });
    fireEvent.changeText(await screen.findByLabelText('Email or staff number'), 'S10482');

    fireEvent.press(screen.getByRole('radio', { name: 'Bahasa Melayu' }));

    expect(await screen.findByLabelText('E-mel atau nombor staf')).toHaveDisplayValue('S10482');
  });
});

describe.each(['Forgot password?', 'Set up your account'])('%s', (linkLabel) => {
  async function openPasswordReset() {
    const app = await renderApp({ isSignedIn: false });
    fireEvent.changeText(await screen.findByLabelText('Email or staff number'), 'S10482');
    await pressControl(linkLabel);
    return app;
  }

  it('requests a link for the username typed on Sign-in', async () => {
    const requests = mockApi('post', '/auth/password-reset');
    await openPasswordReset();

    await pressControl('Email me a link');

    await screen.findByText('Check your email');
    expect(requests).toMatchObject([{ body: { username: 'S10482' } }]);
  });

  it('reports that it needs a connection', async () => {
    const { services } = await openPasswordReset();
    await setOnline(services, false);

    await pressControl('Email me a link');

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });
});
