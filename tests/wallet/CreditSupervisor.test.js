import { screen } from '@testing-library/react-native';

import CreditSupervisor from '../../src/screens/wallet/CreditSupervisor';
import { renderWithSocket } from '../store/fixtures';
import { createEntry } from './fixtures';

async function receiveEntry(fields, shareCreditsToday = 1) {
  const { receiveEvent } = await renderWithSocket(CreditSupervisor);
  const entry = createEntry(fields);
  await receiveEvent('credits_changed', { entry, creditBalance: 20, shareCreditsToday });
}

test.each([
  [{ reason: 'share', amount: 1 }, '+1 credit · You shared a space'],
  [{ reason: 'taken_bonus', amount: 2 }, '+2 credits · Someone took your space'],
])('announces %j as "%s"', async (fields, message) => {
  await receiveEntry(fields);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('announces the daily limit with the last share credit', async () => {
  await receiveEntry({ reason: 'share' }, 10);

  expect(await screen.findByText('+1 credit · Today’s limit reached')).toBeOnTheScreen();
});

test('does not announce a debit', async () => {
  await receiveEntry({ reason: 'redeem', amount: -5 });

  expect(screen.queryByText(/credits/)).toBeNull();
});
