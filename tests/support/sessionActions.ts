import { fireEvent, screen, within } from '@testing-library/react-native';

import { FIXTURE_PASSWORD } from './cannedApi';
import { pressControl } from './controls';

export async function submitCredentials({ username = 'S10482', password = FIXTURE_PASSWORD } = {}) {
  fireEvent.changeText(await screen.findByLabelText('Email or staff number'), username);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressControl('Sign in');
}

/** Starts on the Settings screen. */
export async function signOut(confirmLabel = 'Sign out') {
  await pressControl('Sign out');
  const sheet = await screen.findByLabelText('Sign out?');
  fireEvent.press(within(sheet).getByRole('button', { name: confirmLabel }));
}
