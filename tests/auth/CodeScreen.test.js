import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import CodeScreen from '../../src/screens/auth/CodeScreen';
import { createRefusal } from '../support/fakeApi';
import { renderScreen } from '../support/renderScreen';

const EMAIL = 'driver@example.com';

function renderCode({ response = () => new Promise(() => {}), inviteCode = '' } = {}) {
  return renderScreen(CodeScreen, {
    account: null,
    params: { email: EMAIL, inviteCode },
    responses: { 'POST /auth/verify': response, 'POST /auth/request-code': {} },
  });
}

const getCodeField = () => screen.getByLabelText('Sign-in code');
const getBodies = (requests) => requests.map(({ body }) => body);

test('verifies a pasted code once, without its spaces and with its leading zero', async () => {
  const { user, requests } = await renderCode();

  await user.paste(getCodeField(), ' 012 345 ');

  await waitFor(() => expect(getBodies(requests)).toEqual([{ email: EMAIL, code: '012345' }]));
});

test('verifies once when autofill enters the code digit by digit and then again', async () => {
  const { requests } = await renderCode();

  for (const text of ['0', '01', '012', '0123', '01234', '012345', '', '012345']) {
    await fireEvent.changeText(getCodeField(), text);
  }

  await screen.findByRole('button', { name: 'Continue', busy: true });
  expect(requests).toHaveLength(1);
});

test('explains a wrong code and clears the field', async () => {
  const { user } = await renderCode({
    response: createRefusal(400, 'invalid_code', 'Wrong code.'),
  });

  await user.paste(getCodeField(), '111111');

  expect(await screen.findByText('Wrong code.')).toBeOnTheScreen();
  expect(getCodeField()).toHaveDisplayValue('');
});

test('keeps the code when the server fails', async () => {
  const { user } = await renderCode({ response: createRefusal(503, 'unavailable', 'Try later.') });

  await user.paste(getCodeField(), '111111');

  await screen.findByRole('alert');
  expect(getCodeField()).toHaveDisplayValue('111111');
});

test('requests a new code for the same address', async () => {
  const { user, requests } = await renderCode();

  await user.press(screen.getByRole('button', { name: 'Send a new code' }));

  await screen.findByText('We sent you a new code.');
  expect(requests).toMatchObject([{ route: 'POST /auth/request-code', body: { email: EMAIL } }]);
});

describe('a refused invitation code', () => {
  async function renderRefusal(code) {
    const view = await renderCode({
      inviteCode: 'ZZZZZZZZ',
      response: createRefusal(400, code, 'The reason.'),
    });
    await view.user.paste(getCodeField(), '012345');
    await screen.findByText('The reason.');
    return view;
  }

  test('is corrected with the same sign-in code', async () => {
    const { user, requests } = await renderRefusal('invite_code_unknown');

    await user.paste(screen.getByLabelText('Invitation code'), 'ab12cd34');
    await user.press(screen.getByRole('button', { name: 'Use this invitation code' }));

    await waitFor(() =>
      expect(getBodies(requests)[1]).toEqual({
        email: EMAIL,
        code: '012345',
        inviteCode: 'AB12CD34',
      }),
    );
  });

  test('is removed with the same sign-in code', async () => {
    const { user, requests } = await renderRefusal('invite_code_limit');

    await user.press(screen.getByRole('button', { name: 'Continue without an invitation' }));

    await waitFor(() => expect(getBodies(requests)[1]).toEqual({ email: EMAIL, code: '012345' }));
  });

  test('cannot be corrected for an existing account', async () => {
    await renderRefusal('invite_code_existing_account');

    expect(screen.queryByLabelText('Invitation code')).not.toBeOnTheScreen();
  });
});
