import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { formatHourlyRate, formatMoney } from '../../utils/money';
import { formatTariffRules, getZoneTitle } from '../../utils/payments';
import { formatTimePhrase } from '../../utils/stays';

/** @param {object} props `zone` is a zone or a session. */
export function ZoneRow({ zone, ...rowProps }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="map-outline"
      title={getZoneTitle(zone, t)}
      subtitle={`${zone.cityName} · ${formatTariffRules(zone.tariff, t)}`}
      value={formatHourlyRate(zone.ratePerHourCents)}
      {...rowProps}
    />
  );
}

export function CommissionRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="heart-outline"
      title={t('payments.receipt.lines.commission')}
      value={formatMoney(0)}
    />
  );
}

export function AutomaticStopRow({ paidUntil, isMaxStay, now }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="time-outline"
      tone={isMaxStay ? 'warning' : 'primary'}
      title={t('payments.stopsAt', { at: formatTimePhrase('at', paidUntil, now) })}
      subtitle={t(isMaxStay ? 'payments.stopsAtMaxStay' : 'payments.stopsAtHint')}
    />
  );
}
