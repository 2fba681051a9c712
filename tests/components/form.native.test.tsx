import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';

import { DateField } from '~/components/form/DateField';
import { PasswordField } from '~/components/form/PasswordField';
import { SelectField } from '~/components/form/SelectField';
import { useServices } from '~/hooks/useServices';
import '~/i18n';

import { pressControl } from '../support/controls';
import { FakeCalendar } from '../support/services/fakeViews';

jest.mock('~/hooks/useServices', () => ({ useServices: jest.fn() }));

function SingleFieldForm({ component: FieldComponent, ...fieldProps }) {
  const { control } = useForm({ defaultValues: { value: '' } });
  return <FieldComponent control={control} name="value" label="Field" {...fieldProps} />;
}

describe('DateField', () => {
  async function openCalendar(presentation: string, fieldProps = {}) {
    jest
      .mocked(useServices)
      .mockReturnValue({ datePicker: { presentation, Calendar: FakeCalendar } });
    render(<SingleFieldForm component={DateField} {...fieldProps} />);
    await pressControl('Field, Choose');
    return screen.getByTestId('calendar');
  }

  test.each([
    ['Done', 'Field, 1 Jan 2027'],
    ['Close', 'Field, Choose'],
  ])('with an inline calendar, %s results in %p', async (buttonLabel, expectedName) => {
    fireEvent.changeText(await openCalendar('inline'), '2027-01-01');

    await pressControl(buttonLabel);

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  test('applies the date of a dialog calendar and closes it', async () => {
    const calendar = await openCalendar('dialog');

    fireEvent.changeText(calendar, '2027-01-01');

    expect(screen.getByText('1 Jan 2027')).toBeOnTheScreen();
    expect(screen.queryByTestId('calendar')).toBeNull();
  });

  test('opens inside the allowed range when today is outside it', async () => {
    const calendar = await openCalendar('inline', { maximumDate: '2020-06-30' });

    expect(calendar).toHaveDisplayValue('2020-06-30');
  });
});

describe('SelectField', () => {
  const options = [
    { value: 'outpatient', label: 'Outpatient' },
    { value: 'dental', label: 'Dental' },
  ];

  beforeEach(() => void render(<SingleFieldForm component={SelectField} options={options} />));

  if (Platform.OS === 'ios') {
    test('applies the first option when the wheel is not turned', async () => {
      await pressControl('Field, Choose');

      await pressControl('Done');

      expect(screen.getByText('Outpatient')).toBeOnTheScreen();
    });

    test.each([
      ['Done', 'Dental'],
      ['Close', 'Choose'],
    ])('after a turn of the wheel, %s results in %p', async (buttonLabel, expectedText) => {
      await pressControl('Field, Choose');
      fireEvent(screen.getByTestId('picker'), 'change', {
        nativeEvent: { newValue: 'dental', newIndex: 1 },
      });

      await pressControl(buttonLabel);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });
  } else {
    test.each([
      [0, 'Choose'],
      [1, 'Outpatient'],
      [2, 'Dental'],
    ])('shows dialog position %i as %p', (position, expectedText) => {
      fireEvent(screen.getByTestId('picker'), 'select', { nativeEvent: { position } });

      expect(screen.getByText(expectedText, { includeHiddenElements: true })).toBeOnTheScreen();
    });
  }
});

describe('PasswordField', () => {
  beforeEach(() => void render(<SingleFieldForm component={PasswordField} />));

  test('masks its text', () => {
    expect(screen.getByLabelText('Field')).toHaveProp('secureTextEntry', true);
  });

  test('reveals its text on request', async () => {
    await pressControl('Show password');

    expect(screen.getByLabelText('Field')).toHaveProp('secureTextEntry', false);
  });
});
