import { screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import StoreScreen from '../../src/screens/store/StoreScreen';
import { getPositionAt } from '../map/fixtures';
import { createRefusal } from '../support/fakeApi';
import {
  BUSINESS,
  createCoupon,
  createPage,
  createRedemption,
  findButton,
  renderWithSocket,
} from './fixtures';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const OFFER_NAME = /^Exterior car wash/;

function renderStore({ coupons = [createCoupon()], redemptions = [], responses, ...options } = {}) {
  return renderWithSocket(StoreScreen, {
    account: { creditBalance: 12 },
    responses: {
      'GET /coupons': createPage(coupons),
      'GET /redemptions': createPage(redemptions),
      ...responses,
    },
    ...options,
  });
}

describe('offers', () => {
  test.each([
    [{}, '5 credits'],
    [{ creditCost: 14 }, '14 credits, need 2 more'],
    [{ stock: 3 }, '5 credits, only 3 left'],
    [{ stock: 0 }, '5 credits, sold out'],
  ])('lists %j with its business, distance and "%s"', async (fields, status) => {
    await renderStore({ coupons: [createCoupon(fields)] });

    expect(
      await findButton(`Exterior car wash, Lavaggio Demo · 450 m, ${status}`),
    ).toBeOnTheScreen();
  });

  test('sorts by the distance that it shows', async () => {
    const nearBusiness = { ...BUSINESS, ...getPositionAt(420) };
    const coupons = [createCoupon(), createCoupon({ id: 'near', business: nearBusiness })];
    // Recycled rows keep their order in the tree, so the list is empty until there is a position.
    await renderStore({
      responses: { 'GET /coupons': ({ params }) => createPage(params.lat ? coupons : []) },
    });

    const subtitles = await screen.findAllByText(/^Lavaggio Demo · /);

    expect(subtitles[0]).toHaveTextContent('Lavaggio Demo · 420 m');
  });

  test('opens a pressed offer', async () => {
    const { user, navigations } = await renderStore();

    await user.press(await findButton(OFFER_NAME));

    expect(navigations).toMatchObject([{ name: 'CouponDetail', params: { couponId: 'coupon-1' } }]);
  });

  test('loads a business’s image from the server', async () => {
    const business = { ...BUSINESS, imagePath: '/business-images/1.jpg' };
    await renderStore({ coupons: [createCoupon({ business })] });

    expect(await screen.findByTestId('business-image', { hidden: true })).toHaveProp('source', {
      uri: 'http://127.0.0.1:0/business-images/1.jpg',
    });
  });

  test('searches within the chosen distance', async () => {
    const { user, listRequests } = await renderStore();

    await user.press(await screen.findByRole('radio', { name: '1 km' }));

    await waitFor(() =>
      expect(listRequests('GET /coupons').at(-1).params).toMatchObject({
        lat: 45.477,
        radiusMeters: 1000,
      }),
    );
  });

  test('offers any distance when nothing is nearby', async () => {
    const { user } = await renderStore({
      responses: {
        'GET /coupons': ({ params }) => createPage(params.radiusMeters ? [] : [createCoupon()]),
      },
    });

    await user.press(await findButton('Show any distance'));

    expect(await findButton(OFFER_NAME)).toBeOnTheScreen();
  });

  test('lists offers without distances when location is refused', async () => {
    await renderStore({ deviceState: { locationPermission: 'denied' } });

    expect(await findButton('Exterior car wash, Lavaggio Demo, 5 credits')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('waits for the position before the first search', async () => {
    const { requests } = await renderStore();

    await findButton(OFFER_NAME);

    const firstSearch = requests.find(({ route }) => route === 'GET /coupons');
    expect(firstSearch.params).toMatchObject({ lat: 45.477, radiusMeters: 5000 });
  });

  test('loads the next page at the end of the list', async () => {
    const secondPage = createPage([createCoupon({ id: 'coupon-2', title: 'Interior clean' })]);
    await renderStore({
      responses: {
        'GET /coupons': ({ params }) =>
          params.cursor === 'page-2' ? secondPage : createPage([createCoupon()], 'page-2'),
      },
    });

    expect(await findButton(/^Interior clean/)).toBeOnTheScreen();
  });

  test('renders only the visible part of 2,000 offers', async () => {
    const coupons = Array.from({ length: 2000 }, (_, id) => createCoupon({ id: String(id) }));
    await renderStore({ coupons });

    expect((await screen.findAllByText('Exterior car wash')).length).toBeLessThan(50);
  });

  test('shows a skeleton while loading', async () => {
    await renderStore({ responses: { 'GET /coupons': () => new Promise(() => {}) } });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('loads the offers on Retry after a server error', async () => {
    let response = createRefusal(500, 'internal_error', 'Something went wrong.');
    const { user } = await renderStore({ responses: { 'GET /coupons': () => response } });
    await screen.findByRole('radio', { name: '1 km' });
    await screen.findByText('Something went wrong.');

    response = createPage([createCoupon()]);
    await user.press(await findButton('Retry'));

    expect(await findButton(OFFER_NAME)).toBeOnTheScreen();
  });

  test('keeps the offers, with a notice, when the phone goes offline', async () => {
    const { setDeviceState } = await renderStore();
    await findButton(/450 m/);

    await setDeviceState({ isOnline: false });

    expect(await screen.findByText('Offline · these offers may have changed')).toBeOnTheScreen();
    expect(await findButton(OFFER_NAME)).toBeOnTheScreen();
  });

  test('links to the business form in the app’s language', async () => {
    const { user } = await renderStore();

    await user.press(await screen.findByRole('link', { name: /^Do you run a business/ }));

    expect(Linking.openURL).toHaveBeenCalledWith('http://127.0.0.1:0/business?lang=en');
  });
});

describe('my coupons', () => {
  async function renderMyCoupons(redemptions) {
    const rendered = await renderStore({ redemptions });
    await rendered.user.press(screen.getByRole('tab', { name: 'My coupons' }));
    return rendered;
  }

  test('lists usable codes before newer used ones', async () => {
    await renderMyCoupons([
      createRedemption({ id: 'used', code: 'AAAAAA', state: 'used' }),
      createRedemption({ id: 'issued', code: 'BBBBBB' }),
    ]);

    const codes = await screen.findAllByText(/^[AB]{6}$/);

    expect(codes.map(({ props }) => props.children)).toEqual(['BBBBBB', 'AAAAAA']);
  });

  test('opens a pressed coupon', async () => {
    const { user, navigations } = await renderMyCoupons([createRedemption()]);

    await user.press(await findButton('Exterior car wash, Lavaggio Demo, Ready to use'));

    expect(navigations).toMatchObject([
      { name: 'Redemption', params: { redemptionId: 'redemption-1' } },
    ]);
  });

  test('leads to the offers when there is no coupon', async () => {
    const { user } = await renderMyCoupons([]);

    await user.press(await findButton('Browse offers'));

    expect(screen.getByRole('tab', { name: 'Offers' })).toBeSelected();
  });
});
