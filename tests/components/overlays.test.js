import '../../src/locales';

import { act, renderHook, screen, userEvent } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import DialogHost from '../../src/components/DialogHost';
import ToastHost from '../../src/components/ToastHost';
import { DialogProvider, useDialog } from '../../src/context/DialogContext';
import { ToastProvider, useToast } from '../../src/context/ToastContext';
import { useAnimation } from '../../src/hooks/useAnimation';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

function Providers({ children }) {
  return (
    <ToastProvider>
      <DialogProvider>
        {children}
        <DialogHost />
        <ToastHost />
      </DialogProvider>
    </ToastProvider>
  );
}

async function renderInProviders(useHook) {
  const { result } = await renderHook(useHook, { wrapper: Providers });
  return result.current;
}

/** Returns the dialog's promise in an object, so that awaiting the opening does not await it. */
async function openDialog(open) {
  let result;
  await act(async () => {
    result = open();
  });
  return { result };
}

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

describe('dialogs', () => {
  const choice = { title: 'Which car?', options: [{ value: 'panda', label: 'Panda' }] };

  test.each([
    ['Delete', true],
    ['Cancel', false],
  ])('pressing %s resolves confirm to %s', async (buttonName, expected) => {
    const { confirm } = await renderInProviders(useDialog);
    const { result } = await openDialog(() => confirm({ title: 'Sure?', confirmLabel: 'Delete' }));

    await pressButton(buttonName);

    expect(await result).toBe(expected);
  });

  test.each([
    ['Panda', 'panda'],
    ['Cancel', null],
  ])('pressing %s resolves choose to %s', async (buttonName, expected) => {
    const { choose } = await renderInProviders(useDialog);
    const { result } = await openDialog(() => choose(choice));

    await pressButton(buttonName);

    expect(await result).toBe(expected);
  });

  test('a second dialog opens after the first has closed', async () => {
    const { confirm, choose } = await renderInProviders(useDialog);
    await openDialog(() => confirm({ title: 'Sure?', confirmLabel: 'Delete' }));
    await openDialog(() => choose(choice));

    await pressButton('Delete');

    expect(screen.getByRole('heading')).toHaveTextContent('Which car?');
  });
});

describe('toasts', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('a success toast gives a haptic', async () => {
    const showToast = await renderInProviders(useToast);

    await act(async () => showToast({ message: 'Parked' }));

    expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  });

  test('a toast is shown for 4 seconds', async () => {
    const showToast = await renderInProviders(useToast);
    await act(async () => showToast({ message: 'Parked' }));

    await act(async () => jest.advanceTimersByTime(3999));
    expect(screen.getByText('Parked')).toBeOnTheScreen();

    await act(async () => jest.advanceTimersByTime(1));
    expect(screen.queryByText('Parked')).not.toBeOnTheScreen();
  });
});

test.each([
  [true, 0],
  [false, 1],
])('with reduced motion %s, an animation starts %d times', async (isReduced, expectedCount) => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(isReduced);
  const animation = { start: jest.fn(), stop: jest.fn() };
  const createAnimation = () => animation;

  await renderHook(() => useAnimation(createAnimation));

  expect(animation.start).toHaveBeenCalledTimes(expectedCount);
});
