import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateTimeDialog from '../../components/ui/DateTimeDialog';

const mockDateTimePicker = jest.fn(() => null);

jest.mock('../../contexts/DependenciesContext', () => ({
  useDependencies: () => ({ DateTimePicker: mockDateTimePicker }),
}));
jest.mock('../../contexts/ThemeContext', () => ({ useTheme: () => ({ colors: {} }) }));

const getPickerProps = () => mockDateTimePicker.mock.lastCall[0];

afterEach(() => jest.restoreAllMocks());

test('a re-render keeps the callbacks of Android’s picker, which resets when they change', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const createDialog = () => <DateTimeDialog mode="time" value="18:00" onPick={jest.fn()} onDismiss={jest.fn()} />;
  render(createDialog());
  const { onValueChange, onDismiss } = getPickerProps();

  screen.rerender(createDialog());

  expect(getPickerProps().onValueChange).toBe(onValueChange);
  expect(getPickerProps().onDismiss).toBe(onDismiss);
});

test('Done picks minDate, which iOS displays, when the value is earlier', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onPick = jest.fn();
  render(<DateTimeDialog title="Date" mode="date" value="2027-01-02" minDate="2027-01-15" onPick={onPick} />);

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onPick).toHaveBeenCalledWith('2027-01-15');
});
