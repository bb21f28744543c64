import { useTranslation } from 'react-i18next';

import { useServerClock } from '../../context/ApiContext';
import { useDevice } from '../../context/DeviceContext';
import { useDialogSuspension } from '../../context/DialogContext';
import { getNextClockTime } from '../../utils/stays';

/** Asks for a time of day and confirms its next occurrence, in epoch milliseconds. */
export default function EndTimePicker({ initialTime, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const { TimePicker } = useDevice();
  const clock = useServerClock();
  useDialogSuspension();
  return (
    <TimePicker
      title={t('stays.pickerTitle')}
      confirmLabel={t('common.done')}
      cancelLabel={t('common.cancel')}
      initialTime={new Date(initialTime)}
      onConfirm={(clockTime) => onConfirm(getNextClockTime(clockTime, clock.getNow()))}
      onCancel={onCancel}
    />
  );
}
