import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import TimePicker from '../../src/device/TimePicker';

// Android's picker requires its native modules when it is imported.
jest.mock('@react-native-community/datetimepicker/src/DateTimePickerAndroid', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@react-native-community/datetimepicker/src/androidUtils', () => ({}));

const LABELS = { title: 'Park until', confirmLabel: 'OK', cancelLabel: 'Cancel' };
const INITIAL_TIME = new Date('2027-03-10T15:00:00');
const CHOSEN_TIME = new Date('2027-03-10T17:45:00');

const openDialog = DateTimePickerAndroid.open;

function getSpinnerProps() {
  return screen.root.queryAll(({ props }) => props.displayIOS === 'spinner')[0].props;
}

// What the driver does with each platform's picker.
const picker = Platform.select({
  android: {
    getShownTime: () => openDialog.mock.lastCall[0].value,
    confirmTime: (date) => act(async () => openDialog.mock.lastCall[0].onValueChange({}, date)),
    cancel: () => act(async () => openDialog.mock.lastCall[0].onDismiss()),
  },
  ios: {
    getShownTime: () => new Date(getSpinnerProps().date),
    async confirmTime(date) {
      await act(async () => getSpinnerProps().onChange({ nativeEvent: { timestamp: +date } }));
      await userEvent.press(screen.getByRole('button', { name: 'OK' }));
    },
    cancel: () => userEvent.press(screen.getByRole('button', { name: 'Cancel' })),
  },
});

test('reports the chosen hour and minute', async () => {
  const onConfirm = jest.fn();
  await render(<TimePicker {...LABELS} initialTime={INITIAL_TIME} onConfirm={onConfirm} />);

  await picker.confirmTime(CHOSEN_TIME);

  expect(onConfirm).toHaveBeenCalledWith({ hours: 17, minutes: 45 });
});

test('reports a cancellation', async () => {
  const onCancel = jest.fn();
  await render(<TimePicker {...LABELS} initialTime={INITIAL_TIME} onCancel={onCancel} />);

  await picker.cancel();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('keeps its value when a countdown re-renders its parent', async () => {
  await render(<TimePicker {...LABELS} initialTime={INITIAL_TIME} onConfirm={() => {}} />);

  await screen.rerender(<TimePicker {...LABELS} initialTime={new Date()} onConfirm={() => {}} />);

  expect(picker.getShownTime()).toEqual(INITIAL_TIME);
});

test('calls the latest onConfirm', async () => {
  const onConfirm = jest.fn();
  await render(<TimePicker {...LABELS} initialTime={INITIAL_TIME} onConfirm={() => {}} />);
  await screen.rerender(
    <TimePicker {...LABELS} initialTime={INITIAL_TIME} onConfirm={onConfirm} />,
  );

  await picker.confirmTime(CHOSEN_TIME);

  expect(onConfirm).toHaveBeenCalledTimes(1);
});
