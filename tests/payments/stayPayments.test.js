import { screen, waitFor } from '@testing-library/react-native';

import SpaceFigures from '../../src/screens/map/SpaceFigures';
import ConfirmPaymentScreen from '../../src/screens/payments/ConfirmPaymentScreen';
import PayByPhoneSwitch from '../../src/screens/payments/PayByPhoneSwitch';
import { MapPaymentWarnings } from '../../src/screens/payments/PaymentWarnings';
import ActiveStayScreen from '../../src/screens/stays/ActiveStayScreen';
import ParkHereScreen from '../../src/screens/stays/ParkHereScreen';
import { press } from '../stays/appActions';
import { buildStay, getRequestBodies, getTimestamp, setTimeOfDay } from '../stays/records';
import { createRefusal } from '../support/fakeApi';
import { renderScreen } from '../support/renderScreen';
import {
  buildPaymentResponses,
  buildSession,
  buildStoppedSession,
  buildZone,
  MASTERCARD,
  VISA,
} from './records';

const EXTEND_ROUTE = 'POST /stays/stay/payment-sessions/session/extend';
const LONGER_STAY = { plannedEndAt: getTimestamp('15:30') };

beforeEach(() => setTimeOfDay('14:40'));

describe('Park here', () => {
  const renderParkHere = (zones) =>
    renderScreen(ParkHereScreen, { responses: buildPaymentResponses({ zones }) });

  test('offers paying, switched off, with the tariff and the cost', async () => {
    await renderParkHere([buildZone()]);

    expect(await screen.findByText(/Zone 2 · €1.50\/h\sUp to €1.50/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Pay by phone' })).not.toBeChecked();
  });

  test('says until when the zone is free', async () => {
    await renderParkHere([buildZone({ freeUntil: getTimestamp('16:00') })]);

    expect(await screen.findByText(/free until 16:00/)).toBeOnTheScreen();
  });

  test('does not offer paying outside every zone', async () => {
    await renderScreen(() => (
      <PayByPhoneSwitch choice={{ zones: [] }} duration={{ minutes: 60 }} />
    ));

    expect(screen.queryByText('Pay by phone')).toBeNull();
  });
});

describe('Active stay', () => {
  const renderStay = (records, responses) =>
    renderScreen(ActiveStayScreen, {
      params: { stayId: 'stay' },
      responses: { ...buildPaymentResponses(records), ...responses },
    });

  test('offers to start paying later', async () => {
    const app = await renderStay();

    await press(app, /^Pay by phone/);

    expect(app.navigations).toMatchObject([{ name: 'ConfirmPayment', params: { stayId: 'stay' } }]);
  });

  test('shows the running cost', async () => {
    await renderStay({ payment: buildSession() });

    expect(
      await screen.findByRole('button', { name: 'Paying by phone, Zone 2 · €1.50/h, €1.00' }),
    ).toBeOnTheScreen();
  });

  test('extends the payment after the stay', async () => {
    const app = await renderStay(
      { payment: buildSession() },
      { 'POST /stays/stay/extend': buildStay({ ...LONGER_STAY, payment: buildSession() }) },
    );

    await press(app, '+30m');

    await waitFor(() =>
      expect(app.requests.filter(({ route }) => route.startsWith('POST'))).toMatchObject([
        { route: 'POST /stays/stay/extend' },
        { route: EXTEND_ROUTE, body: { paidUntil: getTimestamp('15:30') } },
      ]),
    );
  });

  test('warns when an offline extension outlasts the payment', async () => {
    const app = await renderStay({ payment: buildSession() });
    await screen.findByText('Paying by phone');
    await app.setDeviceState({ isOnline: false });

    await press(app, '+30m');

    expect(await screen.findByText('Paid only until 15:00')).toBeOnTheScreen();
  });

  test('offers another card when paying on is declined', async () => {
    const app = await renderStay(
      { payment: buildSession(), stay: LONGER_STAY },
      {
        'GET /cards': { items: [VISA, MASTERCARD] },
        [EXTEND_ROUTE]: ({ body }) =>
          body.cardId ? buildSession() : createRefusal(402, 'card_declined', 'Declined.'),
      },
    );

    await press(app, 'Extend');
    await press(app, /^Mastercard/);

    await waitFor(() =>
      expect(getRequestBodies(app.requests, EXTEND_ROUTE)[1]?.cardId).toBe('mastercard'),
    );
  });

  test('does not offer to pay beyond the maximum stay', async () => {
    const payment = buildSession({ maxPaidUntil: getTimestamp('15:00') });
    await renderStay({ payment, stay: LONGER_STAY });

    expect(await screen.findByText(/^That’s this zone’s limit/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Extend' })).toBeNull();
  });

  test('offers a new payment after the driver stopped one', async () => {
    const app = await renderStay({ payment: buildStoppedSession() });
    await screen.findByText('Paid only until 14:40');

    await press(app, 'Pay');
    await press(app, 'Pay by phone');

    expect(app.navigations).toMatchObject([{ name: 'ConfirmPayment' }]);
  });

  test('drops the warning once the driver has dealt with it', async () => {
    const app = await renderStay({ payment: buildStoppedSession() });

    await press(app, 'Pay');
    await press(app, 'I’ve dealt with it');

    await waitFor(() => expect(screen.queryByText('Paid only until 14:40')).toBeNull());
  });

  test('warns again when a new payment fails to start after a dismissal', async () => {
    const StayWithConfirmation = (props) => (
      <>
        <ActiveStayScreen {...props} />
        <ConfirmPaymentScreen {...props} />
      </>
    );
    const app = await renderScreen(StayWithConfirmation, {
      params: { stayId: 'stay' },
      responses: buildPaymentResponses({ payment: buildStoppedSession() }),
    });
    await press(app, 'Pay');
    await press(app, 'I’ve dealt with it');
    await waitFor(() => expect(screen.queryByText('Paid only until 14:40')).toBeNull());

    await press(app, 'Start paying');

    expect(await screen.findByText('Paid only until 14:40')).toBeOnTheScreen();
  });

  test('defers the choice of another card until the time picker has closed', async () => {
    const extension = Promise.withResolvers();
    const app = await renderStay(
      { payment: buildSession(), stay: LONGER_STAY },
      { [EXTEND_ROUTE]: () => extension.promise },
    );
    await press(app, 'Extend');
    await press(app, 'Custom');

    extension.resolve(createRefusal(402, 'card_declined', 'Declined.'));
    await waitFor(() => expect(getRequestBodies(app.requests, 'GET /cards')).toHaveLength(1));
    await app.user.clear(screen.getByLabelText('HH:MM'));

    expect(screen.queryByText('Declined.')).toBeNull();

    await press(app, 'Cancel');

    expect(await screen.findByText('Declined.')).toBeOnTheScreen();
  });

  test('warns when the payment runs for a plate that has since been corrected', async () => {
    await renderStay({ payment: buildSession({ plate: 'AB128CD' }) });

    expect(await screen.findByText('Paying for AB 128 CD')).toBeOnTheScreen();
  });

  test('warns about a failed charge', async () => {
    await renderStay({ payment: buildStoppedSession({ state: 'failed' }) });

    expect(await screen.findByText('€1.00 unpaid')).toBeOnTheScreen();
  });
});

test('leaving while the server is unreachable warns that the payment still runs', async () => {
  const StayWithMapWarnings = (props) => (
    <>
      <ActiveStayScreen {...props} />
      <MapPaymentWarnings />
    </>
  );
  const app = await renderScreen(StayWithMapWarnings, {
    params: { stayId: 'stay' },
    responses: buildPaymentResponses({ payment: buildSession() }),
  });

  await press(app, 'I’m leaving');

  expect(await screen.findByText('Payment is still running')).toBeOnTheScreen();
});

test('a space shows the tariff of its zone', async () => {
  const space = { lat: 45.477, lng: 9.2085, otherSeekerCount: 0 };
  const zones = [buildZone({ freeFrom: getTimestamp('19:00') })];

  await renderScreen(() => <SpaceFigures space={space} search={{}} />, {
    responses: buildPaymentResponses({ zones }),
  });

  expect(await screen.findByText('€1.50/h')).toBeOnTheScreen();
  expect(screen.getByText('paid until 19:00')).toBeOnTheScreen();
});
