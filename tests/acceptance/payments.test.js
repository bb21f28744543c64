import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { submitCardForm } from '../payments/actions';
import { press, waitForReminders } from '../stays/appActions';
import { renderApp } from '../support/renderApp';
import { createAccount, createCar } from '../support/server';

const ACCEPTED_CARD = '4242424242424242';
const DECLINED_CARD = '4000000000000002';
const CAPTURE_DECLINED_CARD = '4000000000000341';

/** Parks for an hour in the demo zone at €1.50/h, adds the card, and presses "Start paying". */
async function parkAndPay(number) {
  const account = await createAccount();
  await createCar(account);
  const app = await renderApp({ account });
  await press(app, 'Park here');
  await press(app, 'Pay by phone', 'switch');
  await press(app, /^Park until/);
  await press(app, 'Add a card');
  await submitCardForm(app, { number });
  await press(app, 'Start paying');
  return { app, account };
}

async function startRunningPayment(number = ACCEPTED_CARD) {
  const result = await parkAndPay(number);
  await screen.findByText('Running · 0 min');
  return result;
}

async function getServerSessions({ api }) {
  return (await api.get('/payment-sessions')).data.items;
}

test('acceptance check 8: stopping after 40 minutes at €1.50/h charges €1.00', async () => {
  const { app, account } = await startRunningPayment();
  const [{ startedAt }] = await getServerSessions(account);

  await app.advanceClock(Math.ceil((Date.parse(startedAt) - Date.now()) / 1000) + 40 * 60 + 1);
  await press(app, 'Stop and pay €1.00');

  expect(await screen.findByText('Paid')).toBeOnTheScreen();
  expect(await getServerSessions(account)).toMatchObject([
    { state: 'stopped', amountCents: 100, chargePending: false },
  ]);
});

test('the card number is nowhere in the phone’s storage', async () => {
  const { app } = await startRunningPayment();

  const keys = await AsyncStorage.getAllKeys();
  const values = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
  const dump = JSON.stringify([keys, values, app.device.getState()]);

  expect(dump).toContain('cardLastFour');
  expect(dump).not.toMatch(/4242 ?4242/);
});

test('a payment that did not start leaves a warning on the map after a restart', async () => {
  const { app } = await parkAndPay(DECLINED_CARD);
  await screen.findByText('Your bank declined this card. Try another.');

  await app.restart();

  expect(await screen.findByText('Payment hasn’t started')).toBeOnTheScreen();
});

test('a declined automatic charge is shown on the map until another card pays it', async () => {
  const { app, account } = await startRunningPayment(CAPTURE_DECLINED_CARD);
  await app.restart();
  await app.advanceClock(61 * 60);

  await press(app, 'Pay');
  await press(app, /^Pay €1\.\d\d$/);
  await press(app, 'Add a card');
  await submitCardForm(app);
  await press(app, /^Pay €1\.\d\d$/);
  await press(app, /^Visa •••• 4242/);
  await screen.findByText('Paid');
  await press(app, 'Back');

  await waitFor(() => expect(screen.queryByText(/unpaid$/)).toBeNull());
  expect(await getServerSessions(account)).toMatchObject([{ state: 'stopped' }]);
});

test('an offline extension is reminded by paidUntil until the driver pays on', async () => {
  const { app } = await startRunningPayment();
  await press(app, 'Back');
  await app.setOnline(false);

  await press(app, '+30m');
  const reminders = await waitForReminders(app, 5);
  await app.setOnline(true);
  await press(app, 'Extend');

  expect(reminders.map(({ title }) => title)).toContain('Your payment has stopped');
  await waitForReminders(app, 3);
});

test('"+30 min" on a reminder extends the payment from a cold start', async () => {
  const { app, account } = await startRunningPayment();
  const [reminder] = await waitForReminders(app, 3);
  const [{ paidUntil }] = await getServerSessions(account);

  await app.restart(() => app.device.respondToNotification(reminder, 'extend'));

  await waitFor(
    async () => {
      const [session] = await getServerSessions(account);
      expect(Date.parse(session.paidUntil) - Date.parse(paidUntil)).toBe(30 * 60_000);
    },
    { interval: 200 },
  );
});

test('leaving offline says that the payment runs until the phone reconnects', async () => {
  const { app, account } = await startRunningPayment();
  await press(app, 'Back');
  await app.setOnline(false);

  await press(app, 'I’m leaving');

  expect(await screen.findByText('Payment is still running')).toBeOnTheScreen();
  await app.setOnline(true);
  await waitFor(async () => expect((await getServerSessions(account))[0].state).toBe('stopped'), {
    interval: 200,
  });
});
