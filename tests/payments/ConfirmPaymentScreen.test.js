import { screen } from '@testing-library/react-native';

import ConfirmPaymentScreen from '../../src/screens/payments/ConfirmPaymentScreen';
import { press } from '../stays/appActions';
import { getRequestBodies, getTimestamp, setTimeOfDay } from '../stays/records';
import { createRefusal } from '../support/fakeApi';
import { renderScreen } from '../support/renderScreen';
import { buildPaymentResponses, buildSession, buildZone, MASTERCARD, VISA } from './records';

const START_ROUTE = 'POST /stays/stay/payment-sessions';
const TWO_ZONES = [buildZone(), buildZone({ id: 'other', zoneCode: '3', zoneName: 'Centrale' })];

beforeEach(() => setTimeOfDay('14:00'));

function renderConfirmation({ zones, responses } = {}) {
  return renderScreen(ConfirmPaymentScreen, {
    params: { stayId: 'stay' },
    responses: { ...buildPaymentResponses({ zones }), [START_ROUTE]: buildSession(), ...responses },
  });
}

async function getStartRequests(app) {
  await screen.findByText('Payment started');
  return getRequestBodies(app.requests, START_ROUTE);
}

test('shows the plate, the zone, the highest cost and when the payment stops', async () => {
  await renderConfirmation();

  expect(await screen.findByText('Stops by itself at 15:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Plate AB 123 CD')).toBeOnTheScreen();
  expect(screen.getByText('Zone 2 · Porta Venezia')).toBeOnTheScreen();
  expect(screen.getByText('€1.50')).toBeOnTheScreen();
});

test('says when the maximum stay cuts the payment short', async () => {
  const quote = { amountCents: 75, paidUntil: getTimestamp('14:30') };
  await renderConfirmation({ responses: { 'GET /payment-zones/zone/quote': quote } });

  expect(await screen.findByText('The longest stay this zone allows')).toBeOnTheScreen();
});

test('preselects no zone where two meet', async () => {
  await renderConfirmation({ zones: TWO_ZONES });

  expect(await screen.findByRole('button', { name: 'Choose the zone' })).toBeDisabled();
});

test('pays in the chosen zone', async () => {
  const app = await renderConfirmation({ zones: TWO_ZONES });

  await press(app, /^Zone 3/, 'radio');
  await press(app, 'Start paying');

  expect(await getStartRequests(app)).toMatchObject([{ zoneId: 'other' }]);
});

test('preselects the first card that has not expired', async () => {
  const items = [{ ...VISA, expiryYear: 2026 }, MASTERCARD];
  const app = await renderConfirmation({ responses: { 'GET /cards': { items } } });

  await press(app, 'Start paying');

  expect(await getStartRequests(app)).toMatchObject([{ cardId: 'mastercard' }]);
});

test('asks for a card when there is none', async () => {
  const app = await renderConfirmation({ responses: { 'GET /cards': { items: [] } } });

  await press(app, 'Add a card');

  expect(app.navigations).toMatchObject([{ name: 'CardForm' }]);
});

test('repeats a failed start with the same session id', async () => {
  const replies = [createRefusal(503, 'gateway_unavailable', 'No answer.'), buildSession()];
  const app = await renderConfirmation({ responses: { [START_ROUTE]: () => replies.shift() } });
  await press(app, 'Start paying');
  await screen.findByText('No answer.');

  await press(app, 'Start paying');

  const [first, second] = await getStartRequests(app);
  expect(second.id).toBe(first.id);
});

test('says that paying needs a connection', async () => {
  const app = await renderConfirmation();
  await screen.findByRole('button', { name: 'Start paying' });

  await app.setDeviceState({ isOnline: false });

  expect(screen.getByText(/^Paying needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start paying' })).toBeDisabled();
});

test('points to the meter outside every zone', async () => {
  await renderConfirmation({ zones: [] });

  expect(await screen.findByText('Not available here')).toBeOnTheScreen();
});
