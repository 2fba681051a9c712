import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '~/components/Button';

test('a loading button ignores a press', () => {
  const onPress = jest.fn();
  render(<Button label="Delete" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Delete', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});
