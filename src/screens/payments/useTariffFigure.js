import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/useNow';
import { usePaymentZones } from '../../hooks/usePaymentZones';
import { formatHourlyRate } from '../../utils/money';
import { formatFreeUntil } from '../../utils/payments';
import { formatTimePhrase } from '../../utils/stays';
import { MINUTE_MS } from '../../utils/time';

/** The StatStrip item with the tariff at `position`, or null where none is known. */
export function useTariffFigure(position) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const zone = usePaymentZones(position).data?.[0];
  if (!zone) {
    return null;
  }
  const paidLabel = zone.freeFrom
    ? t('payments.tariff.paidUntil', { until: formatTimePhrase('until', zone.freeFrom, now) })
    : t('payments.tariff.paidParking');
  return {
    value: formatHourlyRate(zone.ratePerHourCents),
    label: formatFreeUntil(zone, now, t) ?? paidLabel,
  };
}
