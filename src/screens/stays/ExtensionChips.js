import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components';
import { useServerClock } from '../../context/ApiContext';
import { getExtendedEndTime } from '../../utils/stays';
import { formatDuration } from '../../utils/time';
import EndTimePicker from './EndTimePicker';
import { useStayCommands } from './useStayCommands';

const QUICK_MINUTES = [15, 30, 60];
const PICKER_EXTENSION_MINUTES = 30;

export default function ExtensionChips({ stay }) {
  const { t } = useTranslation();
  const clock = useServerClock();
  const { extendStayBy, extendStayUntil } = useStayCommands();
  const [pickerTime, setPickerTime] = useState(null);

  return (
    <>
      <ChipRow>
        {QUICK_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={t(`stays.durations.${minutes}`)}
            accessibilityHint={t('stays.active.extendBy', { duration: formatDuration(minutes) })}
            onPress={() => extendStayBy(stay, minutes)}
          />
        ))}
        <Chip
          label={t('stays.durations.custom')}
          accessibilityHint={t('stays.active.extendUntil')}
          onPress={() =>
            setPickerTime(getExtendedEndTime(stay, PICKER_EXTENSION_MINUTES, clock.getNow()))
          }
        />
      </ChipRow>
      {pickerTime && (
        <EndTimePicker
          initialTime={pickerTime}
          onConfirm={(plannedEndTime) => {
            setPickerTime(null);
            extendStayUntil(stay, plannedEndTime);
          }}
          onCancel={() => setPickerTime(null)}
        />
      )}
    </>
  );
}
