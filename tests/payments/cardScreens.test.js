import { screen, waitFor } from '@testing-library/react-native';

import CardFormScreen from '../../src/screens/payments/CardFormScreen';
import CardsScreen from '../../src/screens/payments/CardsScreen';
import { press } from '../stays/appActions';
import { getRequestBodies, setTimeOfDay } from '../stays/records';
import { createRefusal } from '../support/fakeApi';
import { renderScreen } from '../support/renderScreen';
import { submitCardForm } from './actions';
import { VISA } from './records';

beforeEach(() => setTimeOfDay('14:00'));

describe('the card form', () => {
  test('groups the number as it is typed', async () => {
    const { user } = await renderScreen(CardFormScreen);

    await user.type(screen.getByLabelText('Card number'), '424242424');

    expect(screen.getByLabelText('Card number')).toHaveDisplayValue('4242 4242 4');
  });

  test('sends the digits and the full expiry year', async () => {
    const app = await renderScreen(CardFormScreen, { responses: { 'POST /cards': VISA } });

    await submitCardForm(app);

    await screen.findByText('Card saved');
    expect(getRequestBodies(app.requests, 'POST /cards')).toMatchObject([
      { number: '4242424242424242', expiryMonth: 8, expiryYear: 2039, cvc: '123' },
    ]);
  });

  test.each([
    [{ number: '4242424242424241' }, 'Check the card number.'],
    [{ expiry: '0227' }, 'Check the expiry date.'],
    [{ cvc: '12' }, 'Check the code on your card.'],
    [{ number: '378282246310005', cvc: '123' }, 'Check the code on your card.'],
  ])('refuses %j without a request', async (fields, message) => {
    const app = await renderScreen(CardFormScreen);

    await submitCardForm(app, fields);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(getRequestBodies(app.requests, 'POST /cards')).toEqual([]);
  });

  test('keeps what was typed when the bank declines', async () => {
    const responses = { 'POST /cards': createRefusal(402, 'card_declined', 'Declined.') };
    const app = await renderScreen(CardFormScreen, { responses });

    await submitCardForm(app);

    expect(await screen.findByText('Declined.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Expiry')).toHaveDisplayValue('08/39');
  });

  test('cannot be saved offline', async () => {
    await renderScreen(CardFormScreen, { deviceState: { isOnline: false } });

    expect(await screen.findByText('Saving a card needs a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save card' })).toBeDisabled();
  });
});

describe('the card list', () => {
  test('offers to add the first card', async () => {
    const app = await renderScreen(CardsScreen, { responses: { 'GET /cards': { items: [] } } });

    await press(app, 'Add a card');

    expect(app.navigations).toMatchObject([{ name: 'CardForm' }]);
  });

  test('marks an expired card', async () => {
    const items = [{ ...VISA, expiryMonth: 2, expiryYear: 2027 }];
    await renderScreen(CardsScreen, { responses: { 'GET /cards': { items } } });

    expect(await screen.findByText('Expired 02/27')).toBeOnTheScreen();
  });

  test('removes a card after asking', async () => {
    const items = [VISA];
    const responses = {
      'GET /cards': () => ({ items: [...items] }),
      'DELETE /cards/visa': () => items.pop(),
    };
    const app = await renderScreen(CardsScreen, { responses });

    await press(app, 'Remove Visa •••• 4242');
    await press(app, 'Remove');

    await waitFor(() => expect(screen.getByText('No cards yet')).toBeOnTheScreen());
  });

  test('says why a card cannot be removed', async () => {
    const responses = {
      'GET /cards': { items: [VISA] },
      'DELETE /cards/visa': createRefusal(409, 'card_in_use', 'Stop that payment first.'),
    };
    const app = await renderScreen(CardsScreen, { responses });

    await press(app, 'Remove Visa •••• 4242');
    await press(app, 'Remove');

    expect(await screen.findByText('Stop that payment first.')).toBeOnTheScreen();
  });
});
