import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionGroup, Text } from '../../components';
import { useReminderPermissions } from '../../hooks/reminders/useReminderPermissions';
import { useAccount } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { getFirstReminderTime } from '../../utils/reminders';
import { formatTimePhrase, getDurationError, getPlannedEndTime } from '../../utils/stays';
import EndTimePicker from './EndTimePicker';

const QUICK_MINUTES = [30, 60, 120];
const CUSTOM = 'custom';

/** `duration` is `{ minutes }` for a quick option and `{ endTime }` for a custom end. */
export default function DurationField({ duration, onChange }) {
  const { t } = useTranslation();
  const now = useNow();
  const [pickerTime, setPickerTime] = useState(null);
  const endTime = getPlannedEndTime(duration, now);

  const options = [
    ...QUICK_MINUTES.map((minutes) => ({ value: minutes, label: t(`stays.durations.${minutes}`) })),
    { value: CUSTOM, label: t('stays.durations.custom') },
  ];

  return (
    <View style={styles.field}>
      <Text variant="label">{t('stays.park.durationLabel')}</Text>
      <OptionGroup
        label={t('stays.park.durationLabel')}
        options={options}
        value={duration.minutes ?? CUSTOM}
        onChange={(value) =>
          value === CUSTOM ? setPickerTime(endTime) : onChange({ minutes: value })
        }
      />
      <DurationSummary startTime={now} endTime={endTime} />
      {pickerTime && (
        <EndTimePicker
          initialTime={pickerTime}
          onConfirm={(customEndTime) => {
            setPickerTime(null);
            onChange({ endTime: customEndTime });
          }}
          onCancel={() => setPickerTime(null)}
        />
      )}
    </View>
  );
}

function DurationSummary({ startTime, endTime }) {
  const { t } = useTranslation();
  const leadMinutes = useAccount().reminderLeadMin;
  const { status } = useReminderPermissions();

  const error = getDurationError(startTime, endTime);
  if (error) {
    return (
      <Text variant="caption" color="danger" role="alert">
        {t(`stays.errors.${error}`)}
      </Text>
    );
  }

  const reminderTime = getFirstReminderTime({ startTime, endTime, leadMinutes });
  const reminder =
    status === 'denied'
      ? t('stays.park.noReminder')
      : t('stays.park.reminder', { at: formatTimePhrase('at', reminderTime, startTime) });
  return (
    <Text variant="caption">
      <Text variant="captionStrong">
        {t('stays.park.ends', { at: formatTimePhrase('at', endTime, startTime) })}
      </Text>
      {` · ${reminder}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
});
