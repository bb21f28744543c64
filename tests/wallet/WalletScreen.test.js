import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import WalletScreen from '../../src/screens/wallet/WalletScreen';
import { createPage, findButton } from '../store/fixtures';
import { renderScreen } from '../support/renderScreen';
import { createEntry } from './fixtures';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

function renderWallet({ entries = [], response = createPage(entries), ...options } = {}) {
  return renderScreen(WalletScreen, { responses: { 'GET /credit-entries': response }, ...options });
}

test('shows the balance and today’s progress', async () => {
  await renderWallet({ account: { creditBalance: 12, shareCreditsToday: 2 } });

  expect(screen.getByLabelText('Your credits: 12')).toBeOnTheScreen();
  expect(screen.getByText('2 of 10 share credits today')).toBeOnTheScreen();
});

test('says when the daily limit is reached', async () => {
  await renderWallet({ account: { shareCreditsToday: 10 } });

  expect(screen.getByText(/^You’ve earned all 10 of today’s share credits/)).toBeOnTheScreen();
});

test('groups the ledger by day', async () => {
  await renderWallet({
    entries: [
      createEntry({ id: '3', createdAt: '2020-03-02T09:00:00Z' }),
      createEntry({ id: '2', createdAt: '2020-03-01T23:30:00Z' }),
      createEntry({ id: '1', createdAt: '2020-03-01T22:30:00Z' }),
    ],
  });

  const headings = await screen.findAllByRole('heading', { name: /March/ });

  expect(headings.map(({ props }) => props.children)).toEqual(['2 March 2020', '1 March 2020']);
});

test('names the coupon of a debit', async () => {
  await renderWallet({
    entries: [createEntry({ reason: 'redeem', amount: -3, description: 'Coffee and brioche' })],
  });

  expect(await screen.findByText('Coffee and brioche')).toBeOnTheScreen();
  expect(screen.getByText('−3')).toBeOnTheScreen();
});

test('loads the next page at the end of the ledger', async () => {
  const secondPage = createPage([createEntry({ id: 'older', reason: 'invite', amount: 5 })]);
  await renderWallet({
    response: ({ params }) =>
      params.cursor === 'page-2' ? secondPage : createPage([createEntry()], 'page-2'),
  });

  expect(await screen.findByText('Invitation bonus')).toBeOnTheScreen();
});

test('renders only the visible part of 10,000 entries', async () => {
  const entries = Array.from({ length: 10_000 }, (_, id) => createEntry({ id: String(id) }));
  await renderWallet({ entries });

  expect((await screen.findAllByText('You shared a space')).length).toBeLessThan(50);
});

test('explains how to earn credits when the ledger is empty', async () => {
  const { user, navigations } = await renderWallet();

  await user.press(await findButton('Park and share'));

  expect(navigations).toMatchObject([{ name: 'ParkHere' }]);
});

test('shows the balance offline, with no stored ledger', async () => {
  await renderScreen(WalletScreen, {
    account: { creditBalance: 12 },
    deviceState: { isOnline: false },
  });

  expect(await screen.findByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Your credits: 12')).toBeOnTheScreen();
});

test('copies the invitation code', async () => {
  const { user } = await renderWallet();

  await user.press(await findButton('Copy invitation code A B 1 2 C D 3 4'));

  expect(await screen.findByText('Code copied')).toBeOnTheScreen();
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('AB12CD34');
});

test('shares the invitation code with its link', async () => {
  const { user, device } = await renderWallet();

  await user.press(await findButton('Share'));

  expect(JSON.stringify(device.getState().sharedItems)).toMatch(
    /my code AB12CD34 .*cedo:\/\/invite\/AB12CD34/,
  );
});
