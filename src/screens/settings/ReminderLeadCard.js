import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ListRow, OptionGroup } from '../../components';
import { useToast } from '../../context/ToastContext';
import { useAccount, useUpdateAccount } from '../../hooks/useAccount';
import { formatDuration } from '../../utils/time';

const LEAD_MINUTES = [5, 10, 15];

export default function ReminderLeadCard() {
  const { t } = useTranslation();
  const { reminderLeadMin } = useAccount();
  const accountUpdate = useUpdateAccount();
  const showToast = useToast();

  function saveLeadTime(minutes) {
    accountUpdate.mutate(
      { reminderLeadMin: minutes },
      { onError: (error) => showToast({ message: error.message, tone: 'danger' }) },
    );
  }

  return (
    <Card padded={false}>
      <ListRow
        icon="notifications-outline"
        title={t('settings.reminder.title')}
        subtitle={t('settings.reminder.subtitle')}
      />
      <View style={styles.options}>
        <OptionGroup
          label={t('settings.reminder.title')}
          options={LEAD_MINUTES.map((value) => ({ value, label: formatDuration(value) }))}
          value={reminderLeadMin}
          onChange={saveLeadTime}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: 14, paddingBottom: 14 },
});
