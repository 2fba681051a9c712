import { fireEvent, screen, waitFor } from '@testing-library/react-native';

function getEnabledControl(label: string | RegExp) {
  const control = screen.getByLabelText(label);
  expect(control).toBeEnabled();
  return control;
}

/** Waits until the control is enabled, because a press on a disabled one is silently dropped. */
export async function pressControl(label: string | RegExp) {
  fireEvent.press(await waitFor(() => getEnabledControl(label)));
}

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
