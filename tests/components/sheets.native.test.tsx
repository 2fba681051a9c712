import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { ScrollView, TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { ConfirmSheet } from '~/components/ConfirmSheet';
import { showToast, ToastHost } from '~/components/toast';
import '~/i18n';

const TITLE = 'Delete draft?';

function renderClosedSheet() {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn(), onClosed: jest.fn() };
  const buildTree = (props: { isOpen: boolean }) => (
    <View>
      <ConfirmSheet
        title={TITLE}
        message="It is permanent."
        confirmLabel="Delete"
        {...handlers}
        {...props}
      />
      <ToastHost />
    </View>
  );
  render(buildTree({ isOpen: false }));
  return { ...handlers, setProps: (props) => screen.rerender(buildTree(props)) };
}

function renderOpenSheet() {
  const sheet = renderClosedSheet();
  sheet.setProps({ isOpen: true });
  return sheet;
}

test('asks to close on the system back action', () => {
  const { onClose } = renderOpenSheet();

  fireEvent(screen.getByLabelText(TITLE), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('does not call onClosed on mounting or opening', () => {
  const { onClosed } = renderOpenSheet();

  expect(onClosed).not.toHaveBeenCalled();
});

test('calls onClosed once after closing', () => {
  const { onClosed, setProps } = renderOpenSheet();

  setProps({ isOpen: false });

  expect(onClosed).toHaveBeenCalledTimes(1);
});

test('scrolls to the focused input when the keyboard shrinks the sheet', () => {
  renderOpenSheet();
  const inputFrame = { left: 0, top: 200, width: 280, height: 96 };
  jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
    measureLayout: (_ancestor, onSuccess) => onSuccess(...Object.values(inputFrame)),
  });

  fireEvent(screen.getByText('It is permanent.'), 'layout', {
    nativeEvent: { layout: { height: 180 } },
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 148, animated: false });
});

test('shows a toast above the open sheet', () => {
  renderOpenSheet();

  act(() => showToast('error', 'No connection'));

  expect(within(screen.getByLabelText(TITLE)).getByText('No connection')).toBeOnTheScreen();
});

test('moves a visible toast above a sheet that opens', () => {
  const { setProps } = renderClosedSheet();
  act(() => showToast('success', 'Draft saved'));

  setProps({ isOpen: true });

  expect(within(screen.getByLabelText(TITLE)).getByText('Draft saved')).toBeOnTheScreen();
});

test('keeps a toast on screen after the sheet closes', () => {
  const { setProps } = renderOpenSheet();
  act(() => showToast('success', 'Draft deleted'));

  setProps({ isOpen: false });

  expect(screen.getByText('Draft deleted')).toBeOnTheScreen();
});

test('does not repeat a dismissed toast after the sheet closes', () => {
  const { setProps } = renderOpenSheet();
  act(() => showToast('error', 'No connection'));
  fireEvent.press(screen.getByText('No connection'));

  setProps({ isOpen: false });

  expect(screen.queryByText('No connection')).toBeNull();
});
