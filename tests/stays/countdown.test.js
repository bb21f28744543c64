import { focusManager } from '@tanstack/react-query';
import { act, cleanup, render, screen } from '@testing-library/react-native';

import { createServerClock } from '../../src/api/serverClock';
import ListRow from '../../src/components/ListRow';
import StayCountdown from '../../src/components/StayCountdown';
import { ApiProvider } from '../../src/context/ApiContext';
import ActiveStayScreen from '../../src/screens/stays/ActiveStayScreen';
import { renderScreen } from '../support/renderScreen';
import { buildResponses, buildStay, getTime, getTimestamp } from './records';

jest.mock('../../src/components/ListRow', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../../src/components/ListRow').default),
}));

beforeEach(() => jest.useFakeTimers({ now: getTime('14:18') }));

afterEach(async () => {
  await cleanup();
  focusManager.setFocused(true);
  jest.useRealTimers();
});

function renderCountdown({ plannedEndAt = getTimestamp('15:00'), offsetMs = 0 } = {}) {
  return render(
    <ApiProvider clock={createServerClock(offsetMs)}>
      <StayCountdown plannedEndAt={plannedEndAt} />
    </ApiProvider>,
  );
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const setForeground = (isForeground) => act(async () => focusManager.setFocused(isForeground));

test('ticks each second', async () => {
  await renderCountdown();

  await advanceTime(3000);

  expect(screen.getByRole('timer')).toHaveTextContent('41:57');
});

test('follows the clock of the server when that of the phone is 10 minutes slow', async () => {
  await renderCountdown({ offsetMs: 600_000 });

  expect(screen.getByRole('timer')).toHaveTextContent('32:00');
});

test('counts real time across the start of daylight saving', async () => {
  jest.setSystemTime(new Date('2027-03-28T01:45:00+01:00'));

  await renderCountdown({ plannedEndAt: '2027-03-28T03:15:00+02:00' });

  expect(screen.getByRole('timer')).toHaveTextContent('30:00');
});

test('has no timer in the background', async () => {
  await renderCountdown();

  await setForeground(false);
  await advanceTime(0);

  expect(jest.getTimerCount()).toBe(0);
});

test('is right at once on returning from the background', async () => {
  await renderCountdown();
  await setForeground(false);
  jest.setSystemTime(getTime('14:55'));

  await setForeground(true);

  expect(screen.getByRole('timer')).toHaveTextContent('05:00');
});

test('a tick on the stay screen re-renders the countdown and no row', async () => {
  await renderScreen(ActiveStayScreen, {
    params: { stayId: 'stay' },
    responses: buildResponses({ stays: [buildStay()] }),
  });
  await screen.findByText('You’re at your car');
  await advanceTime(2000);
  const digits = screen.getByRole('timer');
  const getDigits = () => digits.children.map(({ children }) => children[0]).join('');
  const digitsBefore = getDigits();
  ListRow.mockClear();

  await advanceTime(5000);

  expect(getDigits()).not.toBe(digitsBefore);
  expect(ListRow).toHaveBeenCalledTimes(0);
});
