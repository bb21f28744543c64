import { act, render, screen, userEvent } from '@testing-library/react-native';

import { Button, OptionGroup, SwitchRow } from '../../src/components';

const user = userEvent.setup();

describe('Button', () => {
  test('ignores presses while the promise from onPress is pending', async () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    await render(<Button title="Save" onPress={onPress} />);

    await user.press(screen.getByRole('button', { name: 'Save' }));
    await user.press(screen.getByRole('button', { name: 'Save', busy: true }));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('is enabled again once the promise from onPress has settled', async () => {
    const { promise, resolve } = Promise.withResolvers();
    await render(<Button title="Save" onPress={() => promise} />);
    await user.press(screen.getByRole('button', { name: 'Save' }));

    await act(async () => resolve());

    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });
});

describe('OptionGroup', () => {
  const options = [
    { value: 30, label: '+30m' },
    { value: 60, label: '+1h' },
  ];

  test('checks only the option that has the value', async () => {
    await render(<OptionGroup options={options} value={60} onChange={jest.fn()} />);

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('+1h');
  });

  test('reports the value of the pressed option', async () => {
    const onChange = jest.fn();
    await render(<OptionGroup options={options} value={60} onChange={onChange} />);

    await user.press(screen.getByRole('radio', { name: '+30m' }));

    expect(onChange).toHaveBeenCalledWith(30);
  });
});

test('SwitchRow is one switch that reports the opposite value when pressed', async () => {
  const onValueChange = jest.fn();
  await render(<SwitchRow title="Share" value onValueChange={onValueChange} />);

  await user.press(screen.getByRole('switch', { checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});
