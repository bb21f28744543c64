import { screen } from '@testing-library/react-native';

import PaymentScreen from '../../src/screens/payments/PaymentScreen';
import ReceiptsScreen from '../../src/screens/payments/ReceiptsScreen';
import { press } from '../stays/appActions';
import { getRequestBodies, setTimeOfDay } from '../stays/records';
import { renderScreen } from '../support/renderScreen';
import {
  buildPaymentResponses,
  buildSession,
  buildStoppedSession,
  MASTERCARD,
  VISA,
} from './records';

beforeEach(() => setTimeOfDay('14:40'));

function renderPayment(payment, responses) {
  return renderScreen(PaymentScreen, {
    params: { sessionId: 'session' },
    responses: { ...buildPaymentResponses({ payment }), ...responses },
  });
}

test('shows the running cost, the zero commission and the automatic stop', async () => {
  await renderPayment(buildSession());

  expect(await screen.findByText('Running · 40 min')).toBeOnTheScreen();
  expect(screen.getByText('€1.00')).toBeOnTheScreen();
  expect(screen.getByText('€0.00')).toBeOnTheScreen();
  expect(screen.getByText('Stops by itself at 15:00')).toBeOnTheScreen();
});

test('warns when the session pays for a plate that the car no longer has', async () => {
  await renderPayment(buildSession({ plate: 'ZZ999ZZ' }));

  expect(await screen.findByText('Paying for ZZ 999 ZZ')).toBeOnTheScreen();
});

test('fetches the cost again when a minute completes', async () => {
  let session = buildSession();
  await renderPayment(session, { 'GET /payment-sessions/session': () => session });
  await screen.findByText('€1.00');

  session = buildSession({ paidMinutes: 41, amountCents: 103 });
  setTimeOfDay('14:41:01');

  expect(await screen.findByRole('button', { name: 'Stop and pay €1.03' })).toBeOnTheScreen();
});

test('says that the payment still runs when stopping fails', async () => {
  const app = await renderPayment(buildSession());

  await press(app, 'Stop and pay €1.00');

  expect(await screen.findByText('Still running')).toBeOnTheScreen();
});

test('cannot stop offline', async () => {
  const app = await renderPayment(buildSession());
  await screen.findByText('€1.00');

  await app.setDeviceState({ isOnline: false });

  expect(screen.getByRole('button', { name: 'Stop paying' })).toBeDisabled();
});

test('does not show a stored session as running after paidUntil', async () => {
  setTimeOfDay('15:01');

  await renderPayment(buildSession());

  expect(await screen.findByText(/^Your payment has stopped by itself/)).toBeOnTheScreen();
});

test('shares a receipt with the plate, the zone, the times and the amount', async () => {
  const app = await renderPayment(buildStoppedSession());

  await press(app, 'Share receipt');

  expect(app.device.getState().sharedItems[0].message.split('\n')).toEqual([
    'Cedo parking receipt',
    'Plate: AB 123 CD',
    'City: Milano',
    'Zone: Zone 2 · Porta Venezia',
    'From: 10 Mar 2027, 14:00',
    'To: 10 Mar 2027, 14:40',
    'Time charged: 40\u00A0min',
    'Tariff: €1.50/h',
    'Commission: €0.00',
    'Card: Visa •••• 4242',
    'Amount paid: €1.00',
    'Reference: session',
  ]);
});

test('offers to pay again while the car is still parked', async () => {
  await renderPayment(buildStoppedSession());

  expect(await screen.findByRole('button', { name: 'Start paying again' })).toBeOnTheScreen();
});

test('offers no receipt to share while the charge is unconfirmed', async () => {
  await renderPayment(buildStoppedSession({ chargePending: true }));

  expect(await screen.findByText('Confirming the charge')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share receipt' })).toBeNull();
});

test('retries a failed charge with the chosen card', async () => {
  let session = buildStoppedSession({ state: 'failed' });
  const app = await renderPayment(session, {
    'GET /cards': { items: [VISA, MASTERCARD] },
    'GET /payment-sessions/session': () => session,
    'POST /payment-sessions/session/retry': () => (session = buildStoppedSession()),
  });

  await press(app, 'Pay €1.00');
  await press(app, /^Mastercard/);

  await screen.findByText('Paid');
  expect(getRequestBodies(app.requests, 'POST /payment-sessions/session/retry')).toEqual([
    { cardId: 'mastercard' },
  ]);
});

describe('the receipt list', () => {
  const renderReceipts = (items) =>
    renderScreen(ReceiptsScreen, {
      responses: { 'GET /payment-sessions': { items, nextCursor: null } },
    });

  test('opens a receipt', async () => {
    const app = await renderReceipts([buildStoppedSession()]);

    await press(app, 'Milano · Zone 2, AB 123 CD · 14:00–14:40, €1.00');

    expect(app.navigations).toMatchObject([{ name: 'Payment', params: { sessionId: 'session' } }]);
  });

  test('marks a failed charge', async () => {
    await renderReceipts([buildStoppedSession({ state: 'failed' })]);

    expect(await screen.findByText('AB 123 CD · Unpaid')).toBeOnTheScreen();
  });

  test('explains an empty list', async () => {
    await renderReceipts([]);

    expect(await screen.findByText('No receipts yet')).toBeOnTheScreen();
  });
});
