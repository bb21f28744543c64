import { create } from 'axios';

import { openSessionStore } from '../src/offline/sessionStore';

// Created before the preview intercepts axios, so that it works while the fake phone is offline.
const devApi = create();

/** The code in the newest mail that the dev server has sent to `email`, or null. */
export async function getSignInCode(apiUrl, email) {
  const { data } = await devApi.get(`${apiUrl}/dev/emails`, { params: { email } });
  return data.items[0]?.text.match(/\b\d{6}\b/)?.[0] ?? null;
}

/** Signs in without the screens, and leaves the session in the phone's storage. */
export async function storeSession({ apiUrl, device, email }) {
  const store = await openSessionStore({ apiUrl, device });
  await store.requestCode(email);
  await store.signIn({ email, code: await getSignInCode(apiUrl, email) });
  const { token, user } = store.getSession();
  await store.close();
  return { token, user };
}
