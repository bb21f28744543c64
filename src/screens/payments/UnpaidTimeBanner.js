import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useDialog } from '../../context/DialogContext';
import { useNow } from '../../hooks/useNow';
import { useIsExtendingPayment } from '../../hooks/usePaymentActions';
import { usePaymentChoices } from '../../hooks/usePaymentChoices';
import { isMaxStayReached, isSessionRunning } from '../../utils/payments';
import { formatTimePhrase, getCarLabel } from '../../utils/stays';
import { STATUS_INTERVAL_MS } from './sessionStatus';
import { usePaymentCommands } from './usePaymentCommands';

/** Warns that a stay's payment did not start, or ends before the stay does. */
export default function UnpaidTimeBanner({ stay, floating }) {
  const { t } = useTranslation();
  const now = useNow(STATUS_INTERVAL_MS);
  const { choose } = useDialog();
  const { dismissWarning } = usePaymentChoices();
  const { payUntilPlannedEnd } = usePaymentCommands();
  const isExtending = useIsExtendingPayment(stay.id);

  if (isExtending) {
    return <Banner icon="card-outline" message={t('payments.extending')} floating={floating} />;
  }

  const { payment } = stay;
  const isRunning = isSessionRunning(payment, now);
  const cause = getCause(stay, now);
  const canPay = cause !== 'maxStay' && cause !== 'expired';
  const title = payment
    ? t('payments.warnings.paidOnly', { until: formatTimePhrase('until', payment.paidUntil, now) })
    : t('payments.warnings.notStartedTitle');
  const message = t(`payments.warnings.causes.${cause}`, { car: getCarLabel(stay, t) });

  async function chooseRemedy() {
    const remedy = await choose({
      title,
      message,
      options: [
        canPay && { value: 'pay', icon: 'card-outline', label: t('payments.title') },
        { value: 'dismiss', icon: 'checkmark', label: t('payments.warnings.dismiss') },
      ].filter(Boolean),
    });
    if (remedy === 'pay') {
      payUntilPlannedEnd(stay);
    } else if (remedy === 'dismiss') {
      dismissWarning(stay);
    }
  }

  // A running session keeps its warning: it is still billed, and only an extension settles it.
  const action = isRunning
    ? canPay && {
        actionLabel: t('payments.warnings.payOn'),
        onAction: () => payUntilPlannedEnd(stay),
      }
    : {
        actionLabel: t(canPay ? 'payments.warnings.pay' : 'payments.warnings.options'),
        onAction: chooseRemedy,
      };

  return (
    <Banner
      tone={isRunning ? 'warning' : 'danger'}
      title={title}
      message={message}
      floating={floating}
      {...action}
    />
  );
}

function getCause({ payment, plannedEndAt }, now) {
  if (payment && isMaxStayReached(payment, now)) {
    return 'maxStay';
  }
  if (Date.parse(plannedEndAt) <= now) {
    return 'expired';
  }
  return isSessionRunning(payment, now) ? 'notExtended' : 'notPaying';
}
