import { formatCardLabel } from './cards';
import { formatHourlyRate, formatMoney } from './money';
import { formatPlate } from './plates';
import { formatTimePhrase } from './stays';
import { formatDateTime, formatDuration } from './time';

// A longer code is a database key or a name, not what the street sign shows.
const MAX_SIGN_CODE_LENGTH = 4;

/** A cached session still has the state `running` after `paidUntil`, when it has stopped. */
export function isSessionRunning(session, now) {
  return session?.state === 'running' && Date.parse(session.paidUntil) > now;
}

/** @returns {'running' | 'pending' | 'failed' | 'paid' | 'free'} */
export function getSessionStatus(session, now) {
  if (session.state === 'failed') {
    return 'failed';
  }
  if (isSessionRunning(session, now)) {
    return 'running';
  }
  if (session.state === 'running' || session.chargePending) {
    return 'pending';
  }
  return session.amountCents > 0 ? 'paid' : 'free';
}

/** Whether the stay is planned to outlast its payment. */
export function hasUnpaidTime({ payment, plannedEndAt }) {
  return Boolean(payment) && Date.parse(payment.paidUntil) < Date.parse(plannedEndAt);
}

/** A session keeps the plate of its start, so correcting the car's plate leaves the car unpaid. */
export function isPayingForOtherPlate({ payment, car }) {
  return payment?.state === 'running' && Boolean(car) && car.plate !== payment.plate;
}

export function isMaxStayReached({ paidUntil, maxPaidUntil }, now) {
  return Boolean(maxPaidUntil) && Math.max(Date.parse(paidUntil), now) >= Date.parse(maxPaidUntil);
}

/** "Zone 2", or the name of a zone that has no short code. Takes a zone or a session. */
export function getZoneLabel({ zoneCode, zoneName }, t) {
  return zoneCode && zoneCode.length <= MAX_SIGN_CODE_LENGTH
    ? t('payments.zone', { code: zoneCode })
    : zoneName;
}

/** "Zone 2 · Porta Venezia" */
export function getZoneTitle(zone, t) {
  const label = getZoneLabel(zone, t);
  return [zone.zoneCode, label].includes(zone.zoneName) ? label : `${label} · ${zone.zoneName}`;
}

/** "Mon–Sat 08:00–19:00 · holidays free · max 2 h" */
export function formatTariffRules({ paidHours, holidaysFree, maxStayMinutes }, t) {
  const formatRule = ({ firstWeekday, lastWeekday, timeRanges }) => {
    const days = [...new Set([firstWeekday, lastWeekday])].map((day) =>
      t(`payments.weekdays.${day}`),
    );
    return `${days.join('–')} ${timeRanges.map(({ start, end }) => `${start}–${end}`).join(', ')}`;
  };
  return [
    ...(paidHours.length > 0 ? paidHours.map(formatRule) : [t('payments.tariff.always')]),
    holidaysFree && t('payments.tariff.holidaysFree'),
    maxStayMinutes && t('payments.tariff.maxStay', { duration: formatDuration(maxStayMinutes) }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "free until 08:00", or null during paid hours. */
export function formatFreeUntil({ freeUntil }, now, t) {
  return (
    freeUntil &&
    t('payments.tariff.freeUntil', { until: formatTimePhrase('until', freeUntil, now) })
  );
}

/** "Zone 2 · €1.50/h · free until 08:00", or the lowest rate of several zones. */
export function formatZoneOffer(zones, now, t) {
  if (zones.length > 1) {
    const rate = formatHourlyRate(Math.min(...zones.map((zone) => zone.ratePerHourCents)));
    return t('payments.offer.severalZones', { zoneCount: zones.length, rate });
  }
  const [zone] = zones;
  return [
    getZoneLabel(zone, t),
    formatHourlyRate(zone.ratePerHourCents),
    formatFreeUntil(zone, now, t),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The facts of a stopped session, as `{ label, value }`. */
export function getReceiptLines(session, t) {
  return Object.entries({
    city: session.cityName,
    zone: getZoneTitle(session, t),
    from: formatDateTime(session.startedAt),
    to: formatDateTime(session.paidUntil),
    paidTime: formatDuration(session.paidMinutes),
    rate: formatHourlyRate(session.ratePerHourCents),
    commission: formatMoney(0),
    card: formatCardLabel(session.cardBrand, session.cardLastFour),
  }).map(([key, value]) => ({ label: t(`payments.receipt.lines.${key}`), value }));
}

export function formatReceiptText(session, t) {
  const lines = [
    { label: t('payments.receipt.plate'), value: formatPlate(session.plate) },
    ...getReceiptLines(session, t),
    { label: t('payments.receipt.amount'), value: formatMoney(session.amountCents) },
    { label: t('payments.receipt.reference'), value: session.id },
  ];
  return [
    t('payments.receipt.heading'),
    ...lines.map(({ label, value }) => `${label}: ${value}`),
  ].join('\n');
}
