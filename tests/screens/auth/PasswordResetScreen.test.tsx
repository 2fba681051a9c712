import { fireEvent, screen } from '@testing-library/react-native';

import { mockApi } from '../../support/cannedApi';
import { pressControl } from '../../support/controls';
import { renderApp, setOnline } from '../../support/renderApp';

describe.each(['Forgot password?', 'Set up your account'])('%s', (linkLabel) => {
  async function openPasswordReset() {
    const app = await renderApp({ isSignedIn: false });
    fireEvent.changeText(await screen.findByLabelText('Email or staff number'), 'S10482');
    await pressControl(linkLabel);
    return app;
  }

  test('requests a link for the username typed on Sign-in', async () => {
    const requests = mockApi('post', '/auth/password-reset');
    await openPasswordReset();

    await pressControl('Email me a link');

    await screen.findByText('Check your email');
    expect(requests).toMatchObject([{ body: { username: 'S10482' } }]);
  });

  test('reports that it needs a connection', async () => {
    const { services } = await openPasswordReset();
    await setOnline(services, false);

    await pressControl('Email me a link');

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });
});
