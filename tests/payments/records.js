import { buildResponses, buildStay, getTimestamp } from '../stays/records';

export const VISA = {
  id: 'visa',
  brand: 'Visa',
  lastFour: '4242',
  expiryMonth: 8,
  expiryYear: 2029,
};
export const MASTERCARD = { ...VISA, id: 'mastercard', brand: 'Mastercard', lastFour: '4444' };

const ZONE_FIELDS = {
  zoneCode: '2',
  zoneName: 'Porta Venezia',
  cityName: 'Milano',
  ratePerHourCents: 150,
  tariff: { paidHours: [], holidaysFree: false, maxStayMinutes: null },
};

export function buildZone(fields) {
  return { id: 'zone', ...ZONE_FIELDS, freeUntil: null, freeFrom: null, ...fields };
}

/** A session of `buildStay`'s stay that runs from 14:00 to 15:00, as it is at 14:40. */
export function buildSession(fields) {
  return {
    id: 'session',
    stayId: 'stay',
    plate: 'AB123CD',
    zoneId: 'zone',
    ...ZONE_FIELDS,
    cardId: 'visa',
    cardBrand: 'Visa',
    cardLastFour: '4242',
    state: 'running',
    chargePending: false,
    startedAt: getTimestamp('14:00'),
    stoppedAt: null,
    paidUntil: getTimestamp('15:00'),
    maxPaidUntil: null,
    paidMinutes: 40,
    amountCents: 100,
    ...fields,
  };
}

export function buildStoppedSession(fields) {
  const stoppedAt = getTimestamp('14:40');
  return buildSession({ state: 'stopped', stoppedAt, paidUntil: stoppedAt, ...fields });
}

/** The fake API's answers for a driver with one card, parked in one zone. */
export function buildPaymentResponses({ payment = null, zones = [buildZone()], stay } = {}) {
  return {
    ...buildResponses({ stays: [buildStay({ payment, ...stay })] }),
    'GET /cards': { items: [VISA] },
    'GET /payment-zones': { items: zones },
    'GET /payment-zones/zone/quote': ({ params }) => ({
      amountCents: 150,
      paidUntil: params.endAt,
    }),
    'GET /payment-sessions': { items: payment?.state === 'failed' ? [payment] : [] },
    'GET /payment-sessions/session': payment,
  };
}
