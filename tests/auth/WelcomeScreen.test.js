import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';

import SlowRequestBanner from '../../src/screens/auth/SlowRequestBanner';
import WelcomeScreen from '../../src/screens/auth/WelcomeScreen';
import { createRefusal } from '../support/fakeApi';
import { renderScreen } from '../support/renderScreen';

function renderWelcome({ response = {}, params } = {}) {
  return renderScreen(WelcomeScreen, {
    account: null,
    params,
    responses: { 'POST /auth/request-code': response },
  });
}

async function submitEmail(user, email) {
  await user.paste(screen.getByLabelText('E-mail address'), email);
  await user.press(screen.getByRole('button', { name: 'Send me a code' }));
}

test('opens the code screen with the normalized address and invitation code', async () => {
  const { user, navigations } = await renderWelcome();
  await user.press(screen.getByRole('button', { name: 'I have an invitation code' }));
  await user.paste(screen.getByLabelText('Invitation code'), 'ab12-cd 34');

  await submitEmail(user, ' Driver@Example.com ');

  await waitFor(() =>
    expect(navigations).toMatchObject([
      { name: 'Code', params: { email: 'driver@example.com', inviteCode: 'AB12CD34' } },
    ]),
  );
});

test('rejects a malformed address without a request', async () => {
  const { user, requests } = await renderWelcome();

  await submitEmail(user, 'driver@example');

  expect(await screen.findByText('That doesn’t look like an e-mail address.')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('rejects an invitation code of the wrong length', async () => {
  const { user } = await renderWelcome({ params: { inviteCode: 'AB12' } });

  await submitEmail(user, 'driver@example.com');

  expect(await screen.findByText('An invitation code has 8 letters and digits.')).toBeOnTheScreen();
});

test('shows the reason when the server refuses to send a code', async () => {
  const { user } = await renderWelcome({
    response: createRefusal(429, 'too_many_requests', 'Try again in 5 minutes.'),
  });

  await submitEmail(user, 'driver@example.com');

  expect(await screen.findByText('Try again in 5 minutes.')).toBeOnTheScreen();
});

describe('a slow request', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('offers no retry before 10 seconds', async () => {
    await render(<SlowRequestBanner onRetry={jest.fn()} />);

    await act(async () => jest.advanceTimersByTime(9999));

    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });

  test('is sent again by the retry that appears after 10 seconds', async () => {
    const { requests } = await renderWelcome({ response: () => new Promise(() => {}) });
    const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
    await submitEmail(user, 'driver@example.com');
    await screen.findByRole('button', { name: 'Send me a code', busy: true });

    await act(async () => jest.advanceTimersByTime(10_000));
    await user.press(screen.getByRole('button', { name: 'Retry' }));

    await waitFor(() => expect(requests).toHaveLength(2));
  });
});
