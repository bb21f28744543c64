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
  const addId = (key, id) => updateIds(key, (ids) => [...new Set([...ids, id])]);
  const removeId = (key, id) => updateIds(key, (ids) => ids.filter((other) => other !== id));

  return {
    /** From now on the stay is unpaid until a session starts, even if the app is killed first. */
    requestPayment: ({ id, payment }) =>
      payment ? removeId('dismissedSessionIds', payment.id) : addId('requestedStayIds', id),

    dismissWarning: ({ id, payment }) =>
      payment ? addId('dismissedSessionIds', payment.id) : removeId('requestedStayIds', id),

    needsWarning: (stay) =>
      stay.payment
        ? hasUnpaidTime(stay) &&
          stay.payment.state !== 'failed' &&
          !choices.dismissedSessionIds.includes(stay.payment.id)
        : choices.requestedStayIds.includes(stay.id),
  };
}
