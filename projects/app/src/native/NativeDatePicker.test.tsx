import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../i18n';
import { NativeDatePicker } from './NativeDatePicker';

const [EARLIEST, YESTERDAY, TODAY] = [5, 6, 7].map((date) => new Date(2027, 0, date));

const newProps = () => ({
  value: TODAY,
  earliest: EARLIEST,
  latest: TODAY,
  onPick: jest.fn(),
  onClose: jest.fn(),
  onUpgrade: jest.fn(),
});

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  it('limits the calendar to whole days, and picks only on Done', () => {
    const props = newProps();
    render(<NativeDatePicker {...props} />);
    const calendar = screen.getByTestId('calendar');
    expect(calendar.props).toMatchObject({
      displayIOS: 'inline',
      date: TODAY.getTime(),
      minimumDate: EARLIEST.getTime(),
      maximumDate: new Date(2027, 0, 8).getTime() - 1,
    });

    fireEvent(calendar, 'change', { nativeEvent: { timestamp: YESTERDAY.getTime() } });
    expect(props.onPick).not.toHaveBeenCalled();
    fireEvent.press(screen.getByText('Done'));
    expect(props.onPick).toHaveBeenCalledWith(YESTERDAY);
  });

  it('closes without a pick, and offers Pro only to those without it', () => {
    const props = newProps();
    render(<NativeDatePicker {...props} />);
    fireEvent.press(screen.getByLabelText('Close'));
    fireEvent.press(screen.getByText('See 30 days with Pro'));
    expect([props.onClose, props.onUpgrade, props.onPick].map(({ mock }) => mock.calls.length)).toEqual([
      1, 1, 0,
    ]);

    screen.rerender(<NativeDatePicker {...props} onUpgrade={undefined} />);
    expect(screen.queryByText('See 30 days with Pro')).toBeNull();
  });
});

describe('on Android', () => {
  let open, dismiss;
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
    dismiss = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
  });

  it('opens the system dialog once with its limits, and closes it on leaving', () => {
    render(<NativeDatePicker {...newProps()} />);
    screen.rerender(<NativeDatePicker {...newProps()} />);
    expect(open.mock.calls).toEqual([
      [expect.objectContaining({ value: TODAY, minimumDate: EARLIEST, maximumDate: TODAY })],
    ]);
    screen.rerender(<></>);
    expect(dismiss).toHaveBeenCalledWith('date');
  });

  it('passes on each of the dialog’s three answers', () => {
    const props = newProps();
    render(<NativeDatePicker {...props} />);
    const [[dialog]] = open.mock.calls;
    dialog.onValueChange({}, YESTERDAY);
    dialog.onDismiss();
    dialog.onNeutralButtonPress();
    expect(dialog.neutralButton).toEqual({ label: 'Earlier with Pro' });
    expect(props.onPick).toHaveBeenCalledWith(YESTERDAY);
    expect(props.onClose).toHaveBeenCalledTimes(1);
    expect(props.onUpgrade).toHaveBeenCalledTimes(1);
  });
});
