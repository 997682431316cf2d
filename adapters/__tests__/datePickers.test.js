import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AndroidDatePicker } from '../AndroidDatePicker';
import { IosDatePicker } from '../IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_DATE = new Date('2027-03-01T10:00:00Z');
const SELECTED_DATE = new Date('2027-03-09T10:00:00Z');

beforeEach(() => jest.clearAllMocks());

describe('AndroidDatePicker', () => {
  it('passes the confirmed date to onSelect', () => {
    const onSelect = jest.fn();
    render(<AndroidDatePicker value={INITIAL_DATE} onSelect={onSelect} />);

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, SELECTED_DATE);

    expect(onSelect).toHaveBeenCalledWith(SELECTED_DATE);
  });

  it('does not reopen the dialog when its props change', () => {
    render(<AndroidDatePicker value={INITIAL_DATE} onSelect={jest.fn()} />);
    screen.rerender(<AndroidDatePicker value={SELECTED_DATE} onSelect={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('IosDatePicker', () => {
  it('passes the changed date to onSelect on Done only', () => {
    const onSelect = jest.fn();
    render(<IosDatePicker value={INITIAL_DATE} onSelect={onSelect} />);

    act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, SELECTED_DATE));
    fireEvent.press(screen.getByText(/^done$/i));

    expect(onSelect.mock.calls).toEqual([[SELECTED_DATE]]);
  });
});
