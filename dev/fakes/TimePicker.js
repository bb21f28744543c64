import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import TimePickerDialog from '../../src/device/TimePickerDialog';
import { DISPLAY_FONT, useTheme } from '../../src/theme';

const TIME_PATTERN = /^([01]?\d|2[0-3])[:.]?([0-5]\d)$/;

/** Takes the time as text, such as `15:45`, in a field labelled `HH:MM`. */
export default function TimePicker({ initialTime, onConfirm, ...dialogProps }) {
  const { colors } = useTheme();
  const [text, setText] = useState(initialTime.toTimeString().slice(0, 5));
  const match = TIME_PATTERN.exec(text);

  return (
    <TimePickerDialog
      {...dialogProps}
      canConfirm={Boolean(match)}
      onConfirm={() => onConfirm({ hours: Number(match[1]), minutes: Number(match[2]) })}
    >
      <TextInput
        aria-label="HH:MM"
        value={text}
        onChangeText={setText}
        maxLength={5}
        style={[styles.input, { backgroundColor: colors.input, color: colors.text }]}
      />
    </TimePickerDialog>
  );
}

const styles = StyleSheet.create({
  input: {
    marginBottom: 12,
    paddingVertical: 12,
    borderRadius: 20,
    fontFamily: DISPLAY_FONT,
    fontSize: 56,
    textAlign: 'center',
  },
});
