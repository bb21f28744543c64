import { screen } from '@testing-library/react-native';

import { press } from '../stays/appActions';
import { getLatestCode } from './server';

/** Signs in from the Welcome screen, with the code that the server mails. */
export async function signIn(app, { email, inviteCode }) {
  await app.user.paste(await screen.findByLabelText('E-mail address'), email);
  if (inviteCode) {
    await press(app, 'I have an invitation code');
    await app.user.paste(screen.getByLabelText('Invitation code'), inviteCode);
  }
  await press(app, 'Send me a code');
  const codeField = await screen.findByLabelText('Sign-in code');
  await app.user.paste(codeField, await getLatestCode(email));
}
