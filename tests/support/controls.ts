import { fireEvent, screen } from '@testing-library/react-native';

export async function pressControl(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
}

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
