import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import TimePickerDialog from './TimePickerDialog';

function toTimeOfDay(date) {
  return { hours: date.getHours(), minutes: date.getMinutes() };
}

// Uses the imperative API: the library's component resets the open dialog whenever a prop changes.
function AndroidTimePicker({ initialTime, onConfirm, onCancel, confirmLabel, cancelLabel }) {
  const confirmTime = useEffectEvent((date) => onConfirm(toTimeOfDay(date)));
  const cancel = useEffectEvent(() => onCancel());
  const [options] = useState({
    mode: 'time',
    is24Hour: true,
    value: initialTime,
    positiveButton: { label: confirmLabel },
    negativeButton: { label: cancelLabel },
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => confirmTime(date),
      onDismiss: () => cancel(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, [options]);

  return null;
}

function IosTimePicker({ initialTime, onConfirm, ...dialogProps }) {
  const [time, setTime] = useState(initialTime);

  return (
    <TimePickerDialog {...dialogProps} onConfirm={() => onConfirm(toTimeOfDay(time))}>
      <DateTimePicker
        mode="time"
        display="spinner"
        // iOS has no is24Hour: the locale decides.
        locale="it-IT"
        value={time}
        onValueChange={(_event, date) => setTime(date)}
        style={styles.spinner}
      />
    </TimePickerDialog>
  );
}

export default Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
