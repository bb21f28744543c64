import { useTranslation } from 'react-i18next';

import { useServerClock } from '../../context/ApiContext';
import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useStayActions } from '../../hooks/useStayActions';
import { isSessionRunning } from '../../utils/payments';
import { formatTimePhrase, getExtendedEndTime, getExtensionError } from '../../utils/stays';
import { usePaymentCommands } from '../payments/usePaymentCommands';

/**
 * The driver's commands on a stay, with their questions and toasts, shared by the screens and the
 * notification actions. Each resolves to whether the change was stored.
 */
export function useStayCommands() {
  const { t } = useTranslation();
  const clock = useServerClock();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { confirm } = useDialog();
  const actions = useStayActions();
  const { extendRunningPayment } = usePaymentCommands();

  async function reportWrite(write, successMessage) {
    try {
      await write;
    } catch {
      showToast({ message: t('stays.errors.notSaved'), tone: 'danger' });
      return false;
    }
    showToast({ message: successMessage });
    return true;
  }

  async function extendStayUntil(stay, plannedEndTime) {
    const now = clock.getNow();
    const error = getExtensionError(stay, plannedEndTime, now);
    if (error) {
      showToast({ message: t(`stays.errors.${error}`), tone: 'danger' });
      return false;
    }
    const until = formatTimePhrase('until', plannedEndTime, now);
    const isStored = await reportWrite(
      actions.extendStay(stay.id, plannedEndTime),
      t('stays.toasts.extended', { until }),
    );
    if (isStored) {
      extendRunningPayment(stay, plannedEndTime);
    }
    return isStored;
  }

  function getDepartureMessage(stay) {
    const now = clock.getNow();
    if (isSessionRunning(stay.payment, now)) {
      const until = formatTimePhrase('until', stay.payment.paidUntil, now);
      return isOnline ? t('payments.stay.left') : t('payments.stay.leftOffline', { until });
    }
    if (!isOnline) {
      return t('stays.toasts.leftOffline');
    }
    return stay.shared && !stay.refusal ? t('stays.toasts.leftShared') : t('stays.toasts.left');
  }

  return {
    /** @param {object} stay The argument of `createStay` in useStayActions. */
    startStay(stay) {
      const until = formatTimePhrase('until', stay.plannedEndTime, stay.startTime);
      return reportWrite(actions.createStay(stay), t('stays.toasts.parked', { until }));
    },

    extendStayUntil,

    extendStayBy: (stay, minutes) =>
      extendStayUntil(stay, getExtendedEndTime(stay, minutes, clock.getNow())),

    leaveStay: (stay) => reportWrite(actions.endStay(stay.id), getDepartureMessage(stay)),

    async deleteStay(stay) {
      const isConfirmed = await confirm({
        icon: 'trash-outline',
        title: t('stays.delete.title'),
        message: stay.endedAt ? t('stays.delete.endedMessage') : t('stays.delete.openMessage'),
        confirmLabel: t('common.delete'),
        destructive: true,
      });
      return isConfirmed && reportWrite(actions.deleteStay(stay.id), t('stays.toasts.deleted'));
    },
  };
}
