import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Card, StackScreen, Text } from '../../components';
import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useStay } from '../../hooks/useStays';
import { formatMoney } from '../../utils/money';
import { formatReceiptText, getReceiptLines, isMaxStayReached } from '../../utils/payments';
import SessionSummary from './SessionSummary';
import { usePaymentCommands } from './usePaymentCommands';

export default function Receipt({ session, status, now }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // A session that passed `paidUntil` while the phone was offline has no final amount yet.
  const isFinal = session.state !== 'running';

  return (
    <StackScreen
      title={t('payments.receipt.title')}
      footer={
        <>
          <RestartButton session={session} now={now} />
          <ReceiptActions session={session} status={status} />
        </>
      }
    >
      {status === 'failed' && (
        <Banner
          tone="danger"
          title={t('payments.receipt.failedTitle')}
          message={t(isOnline ? 'payments.receipt.failed' : 'payments.needsConnection')}
        />
      )}
      {status === 'pending' && (
        <Banner
          tone="info"
          icon="hourglass-outline"
          message={t(isFinal ? 'payments.receipt.pending' : 'payments.receipt.notFinal')}
        />
      )}
      <SessionSummary session={session} status={status} />
      <Card>
        {getReceiptLines(session, t).map(({ label, value }) => (
          <View key={label} accessible style={styles.line}>
            <Text color="textSecondary">{label}</Text>
            <Text variant="medium" align="right" style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
      </Card>
      <Text variant="caption" size={12} align="center" selectable>
        {`${t('payments.receipt.reference')}\n${session.id}`}
      </Text>
    </StackScreen>
  );
}

/** Shown while the car is still parked and this is the last payment for it. */
function RestartButton({ session, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stay = useStay(session.stayId);
  const canRestart =
    stay?.payment?.id === session.id &&
    session.state !== 'failed' &&
    !stay.endedAt &&
    Date.parse(stay.plannedEndAt) > now &&
    !isMaxStayReached(session, now);
  return (
    canRestart && (
      <Button
        title={t('payments.receipt.restart')}
        variant="outline"
        onPress={() => navigation.replace('ConfirmPayment', { stayId: stay.id })}
      />
    )
  );
}

function ReceiptActions({ session, status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { sharing } = useDevice();
  const { retryCharge } = usePaymentCommands();

  const shareReceipt = () =>
    sharing
      .shareText(formatReceiptText(session, t))
      .catch(() => showToast({ message: t('common.errorMessage'), tone: 'danger' }));

  if (status === 'failed') {
    return (
      <Button
        title={t('payments.receipt.retry', { amount: formatMoney(session.amountCents) })}
        disabled={!isOnline}
        onPress={() => retryCharge(session)}
      />
    );
  }
  // Only a settled session is proof of payment.
  return status === 'pending' ? (
    <Button title={t('common.done')} onPress={navigation.goBack} />
  ) : (
    <Button title={t('payments.receipt.share')} icon="share-outline" onPress={shareReceipt} />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16 },
  value: { flexGrow: 1, maxWidth: '100%' },
});
