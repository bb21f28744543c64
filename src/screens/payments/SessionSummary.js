import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, LicensePlate, StatusPill, Text } from '../../components';
import { formatMoney } from '../../utils/money';
import { formatDuration } from '../../utils/time';
import { STATUS_STYLES } from './sessionStatus';

export default function SessionSummary({ session, status }) {
  const { t } = useTranslation();
  const statusLabel = t(`payments.status.${status}`);
  const duration = status === 'running' && formatDuration(session.paidMinutes);

  return (
    <Card style={styles.card}>
      <StatusPill
        {...STATUS_STYLES[status]}
        label={duration ? `${statusLabel} · ${duration}` : statusLabel}
      />
      <Text
        variant="figure"
        size={68}
        color={status === 'failed' ? 'danger' : undefined}
        maxFontSizeMultiplier={1}
      >
        {formatMoney(session.amountCents)}
      </Text>
      <LicensePlate plate={session.plate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 4, paddingTop: 22, paddingBottom: 24 },
});
