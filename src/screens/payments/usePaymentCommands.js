import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useServerClock } from '../../context/ApiContext';
import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { useFetchCards } from '../../hooks/useCards';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useExtendPayment, useRetryPayment } from '../../hooks/usePaymentActions';
import { formatCardLabel, formatExpiry } from '../../utils/cards';
import { isSessionRunning } from '../../utils/payments';

const NEW_CARD = 'new';
const CARD_ERROR_CODES = ['card_declined', 'card_expired', 'card_deleted'];

/** The driver's commands on a session, with their questions and toasts. None rejects. */
export function usePaymentCommands() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clock = useServerClock();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { choose } = useDialog();
  const fetchCards = useFetchCards();
  const { mutateAsync: extendPayment } = useExtendPayment();
  const { mutateAsync: retryPayment } = useRetryPayment();

  const showError = (message) => showToast({ message, tone: 'danger' });

  /** Resolves to a card id, or to null if the driver cancels or goes to add a card. */
  async function chooseCard(message) {
    const cardOptions = (await fetchCards()).map((card) => ({
      value: card.id,
      icon: 'card-outline',
      label: formatCardLabel(card.brand, card.lastFour),
      subtitle: t('payments.cards.expires', { date: formatExpiry(card) }),
    }));
    const choice = await choose({
      title: t('payments.cards.choose'),
      message,
      options: [...cardOptions, { value: NEW_CARD, icon: 'add', label: t('payments.cards.add') }],
    });
    if (choice === NEW_CARD) {
      navigation.navigate('CardForm');
      return null;
    }
    return choice;
  }

  async function extendWithAnyCard(session, paidUntil) {
    try {
      await extendPayment({ session, paidUntil });
    } catch (error) {
      if (!CARD_ERROR_CODES.includes(error.code)) {
        throw error;
      }
      const cardId = await chooseCard(error.message);
      if (cardId) {
        await extendPayment({ session, paidUntil, cardId });
      }
    }
  }

  /** Extends the stay's session to `endTime`, if it is running. */
  async function extendRunningPayment({ payment }, endTime) {
    if (!isSessionRunning(payment, clock.getNow())) {
      return;
    }
    if (!isOnline) {
      showError(t('payments.notExtendedOffline'));
      return;
    }
    await extendWithAnyCard(payment, new Date(endTime).toISOString()).catch(({ message }) =>
      showError(t('payments.notExtended', { reason: message })),
    );
  }

  return {
    extendRunningPayment,

    /** Pays up to the planned end: by extending the session, or by confirming a new one. */
    payUntilPlannedEnd: (stay) =>
      isSessionRunning(stay.payment, clock.getNow())
        ? extendRunningPayment(stay, stay.plannedEndAt)
        : navigation.navigate('ConfirmPayment', { stayId: stay.id }),

    async retryCharge(session) {
      try {
        const cardId = await chooseCard();
        const result = cardId && (await retryPayment({ sessionId: session.id, cardId }));
        if (result?.state === 'failed') {
          showError(t('payments.receipt.declinedAgain'));
        }
      } catch ({ message }) {
        showError(message);
      }
    },
  };
}
