import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Banner,
  Button,
  Card,
  LicensePlate,
  ListGroup,
  ListRow,
  SectionLabel,
  StackScreen,
  Text,
} from '../../components';
import { useToast } from '../../context/ToastContext';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useNow } from '../../hooks/useNow';
import { useStartPayment } from '../../hooks/usePaymentActions';
import { usePaymentChoices } from '../../hooks/usePaymentChoices';
import { useQuote } from '../../hooks/usePaymentZones';
import { isCardExpired } from '../../utils/cards';
import { formatMoney } from '../../utils/money';
import { formatFreeUntil } from '../../utils/payments';
import { MINUTE_MS } from '../../utils/time';
import CardRow from './CardRow';
import Footnote from './Footnote';
import { AutomaticStopRow, CommissionRow, ZoneRow } from './TariffRows';

export default function ConfirmPaymentForm({ stay, zones, cards }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const now = useNow(MINUTE_MS);
  const { requestPayment } = usePaymentChoices();
  const start = useStartPayment();

  // One id for every attempt, so that repeating one whose reply was lost returns its session.
  const [sessionId] = useState(() => randomUUID());
  const [zoneId, setZoneId] = useState(null);
  const [cardId, setCardId] = useState(null);
  // Of several zones none is preselected: a wrong one is a fine.
  const zone = zones.length === 1 ? zones[0] : zones.find(({ id }) => id === zoneId);
  const card =
    cards.find(({ id }) => id === cardId) ?? cards.find((item) => !isCardExpired(item, now));
  const quote = useQuote(zone?.id, { endTime: Date.parse(stay.plannedEndAt) }, stay.id);

  function openCardForm() {
    setCardId(null);
    start.reset();
    navigation.navigate('CardForm');
  }

  function startPaying() {
    requestPayment(stay);
    start.mutate(
      { id: sessionId, stayId: stay.id, zoneId: zone.id, cardId: card.id },
      {
        onSuccess() {
          showToast({ message: t('payments.confirm.started') });
          navigation.replace('Payment', { sessionId });
        },
      },
    );
  }

  return (
    <StackScreen
      title={t('payments.title')}
      footer={
        <>
          {!isOnline && <Banner tone="offline" message={t('payments.needsConnection')} />}
          {isOnline && start.error && (
            <Banner
              tone="danger"
              title={t('payments.warnings.notStartedTitle')}
              message={start.error.message}
            />
          )}
          {card ? (
            <Button
              title={t(zone ? 'payments.confirm.start' : 'payments.confirm.chooseZone')}
              disabled={!isOnline || !zone}
              loading={start.isPending || start.isSuccess}
              onPress={startPaying}
            />
          ) : (
            <Button title={t('payments.cards.add')} icon="card-outline" onPress={openCardForm} />
          )}
        </>
      }
    >
      <Card style={styles.plateCard}>
        <LicensePlate plate={stay.car.plate} large />
        <Text variant="caption" align="center">
          {t('payments.confirm.checkPlate', { car: stay.car.nickname })}
        </Text>
      </Card>

      {zones.length > 1 && (
        <>
          <Banner
            tone="warning"
            title={t('payments.confirm.whichZone')}
            message={t('payments.confirm.whichZoneHint')}
          />
          <ListGroup role="radiogroup" aria-label={t('payments.confirm.whichZone')}>
            {zones.map((item) => (
              <ZoneRow
                key={item.id}
                zone={item}
                icon={undefined}
                checked={item === zone}
                onPress={() => setZoneId(item.id)}
              />
            ))}
          </ListGroup>
        </>
      )}

      {zone && (
        <>
          <SectionLabel>{t('payments.sections.tariff')}</SectionLabel>
          <ListGroup>
            {zones.length === 1 && <ZoneRow zone={zone} />}
            <CostRow zone={zone} quote={quote} now={now} />
            <CommissionRow />
            {quote.data && (
              <AutomaticStopRow
                paidUntil={quote.data.paidUntil}
                isMaxStay={quote.data.isLimited}
                now={now}
              />
            )}
          </ListGroup>
        </>
      )}

      {cards.length > 0 && (
        <>
          <SectionLabel>{t('payments.sections.card')}</SectionLabel>
          <ListGroup>
            {cards.map((item) => (
              <CardRow
                key={item.id}
                card={item}
                checked={item === card}
                disabled={isCardExpired(item, now)}
                onPress={() => setCardId(item.id)}
              />
            ))}
            <ListRow icon="add" title={t('payments.cards.addAnother')} onPress={openCardForm} />
          </ListGroup>
        </>
      )}
      {zone && (
        <Footnote icon="information-circle-outline">{t('payments.confirm.holdNote')}</Footnote>
      )}
    </StackScreen>
  );
}

function CostRow({ zone, quote, now }) {
  const { t } = useTranslation();
  const freeUntil = formatFreeUntil(zone, now, t);
  const hint = freeUntil
    ? t('payments.confirm.costFreeHint', { freeUntil })
    : t('payments.confirm.costHint');
  return (
    <ListRow
      icon="wallet-outline"
      title={t('payments.confirm.cost')}
      subtitle={!quote.data && quote.error ? quote.error.message : hint}
      value={quote.data && formatMoney(quote.data.amountCents)}
      loading={quote.isPending}
    />
  );
}

const styles = StyleSheet.create({
  plateCard: { alignItems: 'center', paddingVertical: 20 },
});
