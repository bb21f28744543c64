import * as v from 'valibot';

import { hasUnpaidTime } from '../utils/payments';
import { useStoredValue } from './useStoredValue';

const MAX_STORED_ID_COUNT = 40;

const PAYMENT_CHOICES_RECORD = {
  name: 'paymentChoices',
  schema: v.object({
    requestedStayIds: v.array(v.string()),
    dismissedSessionIds: v.array(v.string()),
  }),
  defaultValue: { requestedStayIds: [], dismissedSessionIds: [] },
};

/** What the driver has said about paying for each stay, which decides whether to warn. */
export function usePaymentChoices() {
  const [choices, setChoices] = useStoredValue(PAYMENT_CHOICES_RECORD);

  const updateIds = (key, getIds) =>
    setChoices((current) => ({
      ...current,
      [key]: getIds(current[key]).slice(-MAX_STORED_ID_COUNT),
    }));

  return {
    /** From now on the stay is unpaid until a session starts, even if the app is killed first. */
    requestPayment: (stayId) =>
      updateIds('requestedStayIds', (ids) => (ids.includes(stayId) ? ids : [...ids, stayId])),

    dismissWarning: ({ id, payment }) =>
      payment
        ? updateIds('dismissedSessionIds', (ids) => [...ids, payment.id])
        : updateIds('requestedStayIds', (ids) => ids.filter((stayId) => stayId !== id)),

    needsWarning: (stay) =>
      stay.payment
        ? hasUnpaidTime(stay) &&
          stay.payment.state !== 'failed' &&
          !choices.dismissedSessionIds.includes(stay.payment.id)
        : choices.requestedStayIds.includes(stay.id),
  };
}
