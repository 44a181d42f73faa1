import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const isAndroid = Platform.OS === 'android';

function renderPicker(isSuggested = false) {
  const props = {
    isSuggested,
    value: '2027-03-01',
    maximumDate: '2027-09-01',
    locale: 'de-DE',
    accessibilityLabel: 'Next deadline',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  const { rerender } = render(<DatePicker {...props} />);
  const nativeProps = isAndroid
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]
    : jest.mocked(DateTimePicker).mock.lastCall?.[0];
  return { props, nativeProps, rerender };
}

beforeEach(() => jest.clearAllMocks());

test('shows the value and its limit as local dates', () => {
  const { nativeProps } = renderPicker();

  expect(nativeProps).toMatchObject({ value: new Date(2027, 2, 1), maximumDate: new Date(2027, 8, 1) });
});

test.each(['00:30', '23:30'])('reports a date picked at %s as that local day', (time) => {
  const { props, nativeProps } = renderPicker();

  nativeProps?.onValueChange?.(CHANGE_EVENT, new Date(`2027-03-28T${time}`));

  expect(props.onChange).toHaveBeenCalledWith('2027-03-28');
});

test("closes Android's dialog after a choice, and keeps the iOS calendar open", () => {
  const { props, nativeProps } = renderPicker();

  nativeProps?.onValueChange?.(CHANGE_EVENT, new Date(2027, 2, 8));

  expect(props.onClose).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test("chooses a suggested day when the iOS calendar opens, and waits for Android's OK", () => {
  const { props } = renderPicker(true);

  expect(props.onChange.mock.calls).toEqual(isAndroid ? [] : [['2027-03-01']]);
});

if (isAndroid) {
  test('closes without a change when the dialog is cancelled', () => {
    const { props, nativeProps } = renderPicker();

    nativeProps?.onDismiss?.();

    expect(props.onClose).toHaveBeenCalled();
    expect(props.onChange).not.toHaveBeenCalled();
  });

  test('does not reopen the dialog when the form renders again', () => {
    const { props, rerender } = renderPicker();

    rerender(<DatePicker {...props} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
}
