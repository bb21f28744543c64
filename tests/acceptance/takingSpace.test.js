import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { createAccount, createStay, endStay } from '../support/server';

const FREE_MARKER = { name: /^Free now, / };

async function shareFreeSpace() {
  const sharer = await createAccount();
  const { spaceId } = await endStay(sharer, await createStay(sharer));
  return { sharer, spaceId };
}

async function getLedger({ api }) {
  const { data } = await api.get('/credit-entries');
  return data.items.map(({ reason, amount }) => ({ reason, amount }));
}

async function pressButton(app, name) {
  await app.user.press(await screen.findByRole('button', { name }));
}

test('acceptance check 4: taking a space closes it and gives the sharer 2 credits', async () => {
  const { sharer, spaceId } = await shareFreeSpace();
  const app = await renderApp({ account: await createAccount() });

  await pressButton(app, FREE_MARKER.name);
  await pressButton(app, 'I took it');

  expect(await screen.findByRole('heading', { name: 'The space is yours' })).toBeOnTheScreen();
  expect(await getLedger(sharer)).toEqual([
    { reason: 'taken_bonus', amount: 2 },
    { reason: 'share', amount: 1 },
  ]);
  const { api } = await createAccount();
  await expect(api.post(`/spaces/${spaceId}/take`, {})).rejects.toMatchObject({
    response: { data: { code: 'space_taken' } },
  });
});

test('acceptance check 5: taking one’s own space is refused and earns nothing', async () => {
  const { sharer } = await shareFreeSpace();
  const app = await renderApp({ account: sharer });

  await pressButton(app, /^Your space: Free now, /);
  await pressButton(app, 'I took it');

  expect(await screen.findByText(/^This is your own space/)).toBeOnTheScreen();
  expect(await getLedger(sharer)).toEqual([{ reason: 'share', amount: 1 }]);
});

test('a space taken while the server was unreachable leaves the map on reconnection', async () => {
  const { spaceId } = await shareFreeSpace();
  const app = await renderApp({ account: await createAccount() });
  await screen.findByRole('button', FREE_MARKER);

  app.setServerReachable(false);
  await (await createAccount()).api.post(`/spaces/${spaceId}/take`, {});
  app.setServerReachable(true);

  await waitFor(() => expect(screen.queryByRole('button', FREE_MARKER)).toBeNull());
});

test('with location refused, the map reopens on the chosen city', async () => {
  const app = await renderApp({
    account: await createAccount(),
    deviceState: { locationPermission: 'denied' },
  });
  await pressButton(app, 'Another city');
  await app.user.type(await screen.findByLabelText('Search for a city'), 'milan');
  await pressButton(app, 'Milano');
  await screen.findByTestId('map');

  await app.restart();

  expect(await screen.findByTestId('map')).toHaveProp('initialCenter', { lat: 45.464, lng: 9.19 });
});
