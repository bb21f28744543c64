import { fireEvent, screen } from '@testing-library/react-native';

import { press } from '../stays/appActions';

export async function submitCardForm(
  app,
  { number = '4242424242424242', expiry = '0839', cvc = '123' } = {},
) {
  await fireEvent.changeText(await screen.findByLabelText('Card number'), number);
  await fireEvent.changeText(screen.getByLabelText('Expiry'), expiry);
  await fireEvent.changeText(screen.getByLabelText('Security code'), cvc);
  await press(app, 'Save card');
}
